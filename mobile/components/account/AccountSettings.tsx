import { useState } from 'react';
import { Question } from '@/components/ui/Dialog';
import { MenuGroup, MenuRow } from '@/components/ui/MenuRow';
import { Section } from '@/components/ui/Section';
import { settingsWords } from '@/constants/i18n/settings';
import { useAccountCopy } from '@/hooks/use-account-copy';
import { useSignOut } from '@/hooks/use-sign-out';
import { useWords } from '@/hooks/use-words';
import { ErasureQuestion } from './ErasureQuestion';

export function AccountSettings({ memberId }: { memberId: string }) {
  const words = useWords(settingsWords);
  const [asking, setAsking] = useState<'sign-out' | 'erase' | null>(null);
  const copy = useAccountCopy();
  const signOut = useSignOut();
  const close = () => setAsking(null);

  return (
    <Section title={words.account}>
      <MenuGroup>
        <MenuRow
          icon="file-download"
          label={words.copy.label}
          detail={copy.isPending ? words.preparing : words.copy.detail}
          disabled={copy.isPending}
          onPress={copy.offer}
        />
        <MenuRow icon="logout" label={words.signOut.label} onPress={() => setAsking('sign-out')} />
        <MenuRow
          destructive
          icon="delete-forever"
          label={words.erase.label}
          onPress={() => setAsking('erase')}
        />
      </MenuGroup>
      {asking === 'sign-out' && (
        <Question
          title={words.signOut.title}
          body={words.signOut.body}
          confirm={{ label: words.signOut.label, onPress: () => signOut.mutate() }}
          busy={signOut.isPending}
          error={signOut.error}
          onClose={close}
        />
      )}
      {asking === 'erase' && <ErasureQuestion memberId={memberId} onClose={close} />}
    </Section>
  );
}
