import { draftCentre, type WatchDraft } from '@/utils/watch-draft';
import { useCategoryChoices } from './use-categories';
import { useCoverage } from './use-coverage';

/** The names of a watch's categories, by whether a current source reports them at its centre. Undefined until known. */
export function useWatchCoverage(draft: WatchDraft) {
  const centre = draftCentre(draft);
  const { coverage } = useCoverage(centre);
  const choices = useCategoryChoices();
  if (!centre || !coverage) return undefined;

  const current = coverage.categories.filter(({ cover }) => cover === 'current').map(({ code }) => code);
  // In the draft's order, since a starting point names first what matters most to it.
  const chosen = draft.categories.flatMap((wanted) => choices.filter(({ code }) => code === wanted));
  const watched = draft.categories.length > 0 ? chosen : choices;
  const namesOf = (covered: boolean) =>
    watched.filter(({ code }) => current.includes(code) === covered).map(({ label }) => label);
  const [heard, silent] = [namesOf(true), namesOf(false)];
  return { heard, silent, mostlySilent: silent.length > heard.length };
}
