import { DECISION_REASON_LENGTH, reasonSchema, type Decision } from '@machiakari/core/api/moderation';
import { visibleLength } from '@machiakari/core/text';
import { useState } from 'react';
import { Question } from '@/components/ui/Dialog';
import { Field } from '@/components/ui/Field';
import { MenuGroup, MenuRow } from '@/components/ui/MenuRow';
import { moderatorWords } from '@/constants/i18n/moderators';
import { useCheckedText } from '@/hooks/use-checked-text';
import { usePostChange } from '@/hooks/use-post-change';
import { useWords } from '@/hooks/use-words';
import { sendDecision } from '@/services/moderators';

/** A decision that a moderator is about to take, on a post as they saw it or on a suspension. */
export interface Motion {
  action: Decision['action'];
  subject: { id: string; updatedAt?: string };
}

interface Props extends Motion {
  onClose: () => void;
  onDone?: () => void;
}

export function DecisionQuestion({ action, subject: { id, updatedAt }, onClose, onDone = onClose }: Props) {
  const words = useWords(moderatorWords);
  const { label, done, ...question } = words.actions[action];
  const reason = useCheckedText(reasonSchema);
  const [hidePosts, setHidePosts] = useState(false);
  const { run, ...progress } = usePostChange({
    send: (http, given: string) => sendDecision(http, action, id, { reason: given, updatedAt, hidePosts }),
    done,
    onDone,
  });
  return (
    <Question
      {...question}
      {...progress}
      destructive={action === 'hide' || action === 'suspend'}
      confirm={{ label, onPress: () => reason.submit(run) }}
      onClose={onClose}
    >
      <Field
        label={words.reason}
        value={reason.text}
        error={reason.problem}
        hint={action === 'lift' ? undefined : words.reasonHint}
        counter={{ length: visibleLength(reason.text.trim()), most: DECISION_REASON_LENGTH }}
        onChangeText={reason.edit}
      />
      {action === 'suspend' && (
        <MenuGroup>
          <MenuRow
            label={words.hideAll}
            control={{ role: 'checkbox', checked: hidePosts }}
            onPress={() => setHidePosts(!hidePosts)}
          />
        </MenuGroup>
      )}
    </Question>
  );
}
