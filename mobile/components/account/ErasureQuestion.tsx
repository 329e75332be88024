import { useState } from 'react';
import { Question } from '@/components/ui/Dialog';
import { MenuGroup, MenuRow } from '@/components/ui/MenuRow';
import { settingsWords } from '@/constants/i18n/settings';
import { useAccountErasure } from '@/hooks/use-account-erasure';
import { useWords } from '@/hooks/use-words';

export function ErasureQuestion({ memberId, onClose }: { memberId: string; onClose: () => void }) {
  const words = useWords(settingsWords).erase;
  const [understood, setUnderstood] = useState(false);
  const erasure = useAccountErasure(memberId);
  return (
    <Question
      destructive
      title={words.title}
      body={words.body}
      confirm={{ label: words.confirm, disabled: !understood, onPress: () => erasure.mutate() }}
      busy={erasure.isPending}
      error={erasure.error}
      onClose={onClose}
    >
      <MenuGroup>
        <MenuRow
          label={words.understood}
          control={{ role: 'checkbox', checked: understood }}
          onPress={() => setUnderstood(!understood)}
        />
      </MenuGroup>
    </Question>
  );
}
