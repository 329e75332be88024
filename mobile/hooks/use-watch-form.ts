import { issueText } from '@machiakari/core/api/common';
import { newWatchSchema, watchRefusals } from '@machiakari/core/api/watches';
import { LIMITS } from '@machiakari/core/limits';
import { router } from 'expo-router';
import { useState } from 'react';
import { editorWords } from '@/constants/i18n/watch-editor';
import { useShowToast } from '@/context/ToastContext';
import { goBack } from '@/utils/go-back';
import type { WatchDraft } from '@/utils/watch-draft';
import { useLeaveGuard } from './use-leave-guard';
import { useWatchChanges } from './use-watch-changes';
import { useWatches } from './use-watches';
import { useLanguage, useWords } from './use-words';

export interface DraftEditing {
  draft: WatchDraft;
  change: (changed: Partial<WatchDraft>) => void;
}

const toWatches = () => router.dismissTo('/watches');

/** The Watch Editor's state. Without an `id` it makes a new watch. */
export function useWatchForm(initial: WatchDraft, id: string | undefined) {
  const words = useWords(editorWords);
  const language = useLanguage();
  const showToast = useShowToast();
  const { saving, deleting } = useWatchChanges();
  const { items: watches = [] } = useWatches();
  const full = !id && saving.isIdle && watches.length >= LIMITS.watches;
  const [untouched] = useState(() => JSON.stringify(initial));
  const [draft, setDraft] = useState(initial);
  const [tried, setTried] = useState(false);
  const guard = useLeaveGuard(JSON.stringify(draft) !== untouched);

  const checked = newWatchSchema.safeParse(draft);
  const issues = (tried && checked.error?.issues) || [];
  const nameIssue = issues.find(({ path }) => path[0] === 'name');
  const lacksCentre = issues.some(({ path }) => path[0] === 'centerLat' || path[0] === 'centerLng');

  const thenLeave = (text: string, leave: () => void) => ({
    onSuccess() {
      guard.allowLeaving();
      showToast({ text });
      leave();
    },
  });

  const editing: DraftEditing = {
    draft,
    change: (changed) => setDraft((before) => ({ ...before, ...changed })),
  };
  return {
    editing,
    guard,
    saving,
    deleting,
    problems: {
      limit: full && watchRefusals.tooMany().text[language],
      name: nameIssue && issueText(nameIssue, language),
      centre: lacksCentre ? words.centreNeeded : undefined,
    },
    save() {
      setTried(true);
      if (checked.success)
        saving.mutate({ id, watch: checked.data }, thenLeave(words.saved, id ? goBack : toWatches));
    },
    remove: id ? () => deleting.mutate(id, thenLeave(words.deleted, toWatches)) : undefined,
  };
}
