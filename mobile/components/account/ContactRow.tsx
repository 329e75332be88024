import { contactLink, type Operator } from '@machiakari/core/api/account';
import { Linking } from 'react-native';
import { MenuRow } from '@/components/ui/MenuRow';
import { meWords } from '@/constants/i18n/me';
import { useShowToast } from '@/context/ToastContext';
import { useWords } from '@/hooks/use-words';

export function ContactRow({ operator: { name, contact } }: { operator: Operator }) {
  const words = useWords(meWords);
  const showToast = useShowToast();
  const link = contactLink(contact);
  const open = (url: string) =>
    Linking.openURL(url).catch(() => showToast({ text: words.cannotOpen(contact) }));
  return (
    <MenuRow
      icon="mail-outline"
      label={words.contact}
      detail={`${name}\n${contact}`}
      onPress={link ? () => void open(link) : undefined}
    />
  );
}
