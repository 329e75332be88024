import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { sourceWords } from '@/constants/i18n/sources';
import { editorWords } from '@/constants/i18n/watch-editor';
import { watchWords } from '@/constants/i18n/watches';
import { openSources } from '@/hooks/use-empty-area';
import { useWatchCoverage } from '@/hooks/use-watch-coverage';
import { useWords } from '@/hooks/use-words';
import { draftCentre, type WatchDraft } from '@/utils/watch-draft';

const MOST_NAMED = 5;

/** Says which of a watch's categories no source reports at its centre, so that its silence is not taken for safety. */
export function CoverageNotice({ draft }: { draft: WatchDraft }) {
  const words = useWords(editorWords).coverage;
  const { list, caution } = useWords(sourceWords);
  const { sources } = useWords(watchWords);
  const coverage = useWatchCoverage(draft);
  const centre = draftCentre(draft);
  const action = { label: sources, onPress: () => openSources(centre) };
  if (!coverage) return centre && <Notice text={caution} action={action} />;

  const { heard, silent } = coverage;
  if (silent.length === 0) return <Notice icon="check-circle-outline" text={words.whole} action={action} />;
  const named = (names: string[]) => list(names.slice(0, MOST_NAMED), names.length - MOST_NAMED);
  const text = heard.length > 0 ? words.part(named(silent), named(heard)) : words.none;
  return <Notice icon="visibility-off" text={text} action={action} />;
}

/** The gist of a wide gap, for beside Save, which can be pressed without scrolling to the notice. */
export function CoverageGap({ draft }: { draft: WatchDraft }) {
  const words = useWords(editorWords).coverage;
  const coverage = useWatchCoverage(draft);
  if (!coverage?.mostlySilent) return null;
  const { heard, silent } = coverage;
  return (
    <Text kind="secondary" tone="destructive" centred>
      {heard.length > 0 ? words.gap(silent.length, silent.length + heard.length) : words.wholeGap}
    </Text>
  );
}
