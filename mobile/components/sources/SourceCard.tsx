import type { Source, SourceState } from '@machiakari/core/api/sources';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Pill } from '@/components/ui/Pill';
import { Text, type Tone } from '@/components/ui/Text';
import { Tile } from '@/components/ui/Tile';
import { sourceWords } from '@/constants/i18n/sources';
import { useParts } from '@/context/PartsContext';
import { useTheme } from '@/hooks/use-theme';
import { useLanguage, useWords } from '@/hooks/use-words';
import { SourceFacts } from './SourceFacts';

const ICONS: Record<Source['kind'], IconName> = {
  feed: 'sensors',
  yearly: 'calendar-month',
  imported: 'inventory-2',
};

const TONES: Record<SourceState, Tone> = {
  current: 'good',
  stale: 'brandText',
  failing: 'destructive',
  waiting: 'secondaryText',
  past: 'secondaryText',
};

export function SourceCard({ source }: { source: Source }) {
  const words = useWords(sourceWords);
  const language = useLanguage();
  const { openPage, reportError } = useParts();
  const { name, kind, state, area, rhythm, url } = source;
  const tone = TONES[state];
  const colour = useTheme()[tone];
  return (
    <Card role="group" aria-label={name[language]} style={styles.card}>
      <View style={[styles.stripe, { backgroundColor: colour }]} />
      <View style={styles.head}>
        <Tile colour={colour}>
          <Icon name={ICONS[kind]} tone={tone} />
        </Tile>
        <View style={styles.words}>
          <Text bold>{name[language]}</Text>
          <Text kind="secondary">{`${area[language]} · ${words.kinds[kind]}`}</Text>
          <View style={styles.state}>
            <Pill label={words.states[state]} tone={tone} />
          </View>
        </View>
      </View>
      {state === 'stale' || state === 'failing' ? (
        <Notice icon="warning-amber" text={words.troubles[state]} />
      ) : (
        rhythm && (
          <Text kind="secondary" tone="text">
            {rhythm[language]}
          </Text>
        )
      )}
      <SourceFacts source={source} />
      {!!url && (
        <Button
          kind="link"
          icon="open-in-new"
          label={words.openPage}
          onPress={() => void openPage(url).catch(reportError)}
          style={styles.link}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingLeft: 16 },
  stripe: { position: 'absolute', left: 0, top: 0, bottom: 0, width: 4 },
  head: { flexDirection: 'row', gap: 10 },
  words: { flex: 1, gap: 2 },
  state: { flexDirection: 'row', marginTop: 3 },
  link: { alignSelf: 'flex-start', marginLeft: -8, marginVertical: -8 },
});
