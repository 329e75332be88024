import { queryString } from '@machiakari/core/query-string';
import { router, type Href } from 'expo-router';
import { commonWords } from '@/constants/i18n/common';
import { useParts } from '@/context/PartsContext';
import { useSession } from '@/context/SessionContext';
import { useShowToast } from '@/context/ToastContext';
import { useWords } from './use-words';

/** Opens a member's screen. A guest gets there by way of Sign-in; the web version points to the phone app. */
export function useOpenAsMember(): (href: Href & string) => void {
  const parts = useParts();
  const { member } = useSession();
  const showToast = useShowToast();
  const words = useWords(commonWords);
  return (href) => {
    if (!parts.member) showToast({ text: words.phoneOnly.body });
    else router.push(member ? href : `/sign-in?${queryString({ next: href })}`);
  };
}
