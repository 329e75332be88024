import { needsPhoto } from '@machiakari/core/rules/posts';
import { Button } from '@/components/ui/Button';
import { DiscardQuestion } from '@/components/ui/DiscardQuestion';
import { MenuGroup, MenuRow } from '@/components/ui/MenuRow';
import { FailureNotice, Notice } from '@/components/ui/Notice';
import { ScrollBody } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { commonWords } from '@/constants/i18n/common';
import { composerWords } from '@/constants/i18n/composer';
import { useLeaveGuard } from '@/hooks/use-leave-guard';
import { usePhotoPicking } from '@/hooks/use-photo-picking';
import { usePostDraft, type Opening } from '@/hooks/use-post-draft';
import { usePostSubmission } from '@/hooks/use-post-submission';
import { useWords } from '@/hooks/use-words';
import { goBack } from '@/utils/go-back';
import { reviewDraft } from '@/utils/post-draft';
import { showOnMap } from '@/utils/show-on-map';
import { NoteStep } from './NoteStep';
import { PhotoStep } from './PhotoStep';
import { ResumedNotice } from './ResumedNotice';
import { SpotStep } from './SpotStep';
import { SuspensionNotice } from './SuspensionNotice';
import { TypeStep } from './TypeStep';

export function ComposerForm({ opening }: { opening: Opening }) {
  const words = useWords(composerWords);
  const common = useWords(commonWords);
  const { original } = opening;
  const { draft, touched, resumed, unkept, enter, discard } = usePostDraft(opening);
  const { lacking, content } = reviewDraft(draft);
  // What was confirmed of the earlier photo says nothing of this one.
  const picking = usePhotoPicking((jpeg) =>
    enter({ photo: { jpeg }, ...(original && { confirmed: false }) }),
  );

  // A new post's draft waits for the next visit. An edit that is left behind would look as if it had been saved.
  const guard = useLeaveGuard(touched && (!!original || unkept));
  const asking = guard.asking && {
    ...guard.asking,
    leave() {
      discard();
      guard.asking?.leave();
    },
  };

  const submission = usePostSubmission(original, (id) => {
    guard.allowLeaving();
    if (!original && content) showOnMap({ ...content, id });
    else goBack();
  });

  const remark = content
    ? submission.delayed && words.willQueue
    : words.stillNeeded(lacking.map((field) => words.parts[field]));
  const footer = (
    <>
      <FailureNotice error={submission.error} />
      {!!remark && (
        <Text kind="secondary" centred>
          {remark}
        </Text>
      )}
      <Button
        label={submission.queues ? words.submit : common.save}
        disabled={!content || picking.busy}
        busy={submission.busy}
        onPress={() => content && submission.run({ ...content, photo: draft.photo })}
      />
    </>
  );

  return (
    <ScrollBody footer={footer}>
      <SuspensionNotice />
      {unkept && <Notice warning text={words.cannotKeep} />}
      {resumed && <ResumedNotice onDiscard={discard} />}
      <Notice text={words.purpose} />
      <TypeStep chosen={draft.type} onChange={(type) => enter({ type })} />
      <PhotoStep
        photo={draft.photo}
        optional={!!draft.type && !needsPhoto(draft.type)}
        picking={picking}
        onRemove={() => enter({ photo: null })}
      />
      <SpotStep spot={draft.spot} onChange={(spot) => enter({ spot })} />
      <NoteStep note={draft.note} fits={!lacking.includes('note')} onChange={(note) => enter({ note })} />
      <MenuGroup>
        <MenuRow
          label={words.confirmation}
          control={{ role: 'checkbox', checked: draft.confirmed }}
          onPress={() => enter({ confirmed: !draft.confirmed })}
        />
      </MenuGroup>
      <DiscardQuestion guard={{ ...guard, asking }} />
    </ScrollBody>
  );
}
