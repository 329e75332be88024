import type { Watch } from '@machiakari/core/api/watches';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { MembersOnly } from '@/components/shell/MembersOnly';
import { GhostRows } from '@/components/ui/GhostRows';
import { FailurePrompt, Prompt } from '@/components/ui/Prompt';
import { Screen, ScrollBody } from '@/components/ui/Screen';
import { commonWords } from '@/constants/i18n/common';
import { watchWords } from '@/constants/i18n/watches';
import { useWatches } from '@/hooks/use-watches';
import { useWords } from '@/hooks/use-words';

interface Props {
  children: (watch: Watch) => ReactElement;
}

function Loader({ title, children }: Props & { title: string }) {
  const words = useWords(watchWords);
  const { id } = useLocalSearchParams();
  const { items, error, refresh } = useWatches();
  const watch = items?.find((one) => one.id === id);
  if (watch) return children(watch);

  const waiting = error ? <FailurePrompt error={error} onRetry={() => void refresh()} /> : <GhostRows />;
  const toWatches = { label: words.toWatches, onPress: () => router.dismissTo('/watches') };
  return (
    <Screen title={title}>
      <ScrollBody>
        {items ? <Prompt icon="radar" title={words.gone} action={toWatches} /> : waiting}
      </ScrollBody>
    </Screen>
  );
}

/** Draws a screen about the watch that the route names, or else the reason why it cannot. */
export function WithWatch({ children }: Props) {
  const title = useWords(commonWords).tabs.watches;
  return (
    <MembersOnly title={title} invitation={useWords(watchWords).invitation}>
      <Loader title={title}>{children}</Loader>
    </MembersOnly>
  );
}
