import { OBJECTIONS, type Objection } from '@machiakari/core/api/posts';
import { useState } from 'react';
import { Question } from '@/components/ui/Dialog';
import { MenuGroup, MenuRow } from '@/components/ui/MenuRow';
import { postDetailWords } from '@/constants/i18n/post-detail';
import { postWords } from '@/constants/i18n/posts';
import { usePostChange } from '@/hooks/use-post-change';
import { useWords } from '@/hooks/use-words';
import { sendFlag } from '@/services/posts';
import type { PostQuestionProps } from '@/types/posts';

export function ObjectionQuestion({ post, onClose, onDone }: PostQuestionProps) {
  const { report, flagging } = useWords(postDetailWords);
  const { objections } = useWords(postWords);
  const [chosen, choose] = useState<Objection>();
  const { run, ...progress } = usePostChange({
    send: (http, reason: Objection) => sendFlag(http, post.id, reason),
    done: flagging.done,
    onDone,
  });
  const confirm = { label: flagging.confirm, disabled: !chosen, onPress: () => chosen && run(chosen) };
  return (
    <Question title={report} body={flagging.body} {...progress} confirm={confirm} onClose={onClose}>
      <MenuGroup choiceOf={flagging.choice}>
        {OBJECTIONS.map((reason) => (
          <MenuRow
            key={reason}
            label={objections[reason]}
            control={{ role: 'radio', checked: reason === chosen }}
            onPress={() => choose(reason)}
          />
        ))}
      </MenuGroup>
    </Question>
  );
}
