import type { Watch } from '@machiakari/core/api/watches';
import { searchOf } from '@machiakari/core/rules/watches';
import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { IncidentCard } from '@/components/incidents/IncidentCard';
import { ResultsMap } from '@/components/search/ResultsMap';
import { Notice } from '@/components/ui/Notice';
import { RoundButton } from '@/components/ui/RoundButton';
import { RowList } from '@/components/ui/RowList';
import { Screen } from '@/components/ui/Screen';
import { Segments } from '@/components/ui/Segments';
import { mapWords } from '@/constants/i18n/map';
import { searchWords } from '@/constants/i18n/search';
import { watchWords } from '@/constants/i18n/watches';
import { COLUMN, GUTTER } from '@/constants/metrics';
import { useBottomClearance } from '@/hooks/use-bottom-clearance';
import { useOpenPage } from '@/hooks/use-open-page';
import { useWatchResults } from '@/hooks/use-watch-results';
import { useLanguage, useWords } from '@/hooks/use-words';
import { areaInWords } from '@/utils/watch-area';

export function WatchResults({ watch }: { watch: Watch }) {
  const words = useWords(watchWords);
  const { view: viewLabel, map } = useWords(searchWords);
  const { list, silenceIsNotSafety } = useWords(mapWords);
  const language = useLanguage();
  const openPage = useOpenPage();
  const clearance = useBottomClearance();
  const [view, setView] = useState('list');
  const { rows, unseenIds, arrivedCount } = useWatchResults(watch);
  const filter = searchOf(watch);

  const views = Object.entries({ list, map }).map(([value, label]) => ({ value, label }));
  const showArrivals = { label: words.show, onPress: () => void rows.refresh() };
  return (
    <Screen
      title={watch.name}
      summary={areaInWords(watch, language)}
      actions={[{ icon: 'edit', label: words.edit, onPress: () => router.push(`/watch/${watch.id}/edit`) }]}
    >
      <View style={styles.tools}>
        <View style={styles.rest}>
          <Segments label={viewLabel} options={views} value={view} onChange={setView} />
        </View>
        <RoundButton
          icon="bar-chart"
          label={words.statistics}
          onPress={() => openPage('/statistics', filter)}
        />
      </View>
      {view === 'map' ? (
        <View style={[styles.map, { paddingBottom: clearance + GUTTER }]}>
          <ResultsMap filter={filter} />
        </View>
      ) : (
        <RowList
          rows={rows}
          keyOf={({ id }) => id}
          groupOf={
            unseenIds.size > 0 ? ({ id }) => (unseenIds.has(id) ? words.unseen : words.earlier) : undefined
          }
          renderRow={(incident) => (
            <IncidentCard
              incident={incident}
              from={filter}
              unreadLabel={unseenIds.has(incident.id) ? words.unseen : undefined}
            />
          )}
          header={
            arrivedCount > 0 && (
              <Notice icon="notifications-none" text={words.arrived(arrivedCount)} action={showArrivals} />
            )
          }
          empty={{
            icon: 'radar',
            title: words.noResults,
            body: silenceIsNotSafety,
            action: {
              label: words.sources,
              onPress: () => router.push(`/sources?lat=${filter.lat}&lng=${filter.lng}`),
            },
          }}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  tools: {
    ...COLUMN,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: GUTTER,
    paddingVertical: 4,
  },
  rest: { flex: 1 },
  map: { ...COLUMN, flex: 1, paddingHorizontal: GUTTER, paddingTop: 6 },
});
