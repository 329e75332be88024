import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IncidentCard } from '@/components/incidents/IncidentCard';
import { RowList } from '@/components/ui/RowList';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { mapWords } from '@/constants/i18n/map';
import { searchWords } from '@/constants/i18n/search';
import { GUTTER } from '@/constants/metrics';
import { useEmptyArea } from '@/hooks/use-empty-area';
import { useIncidentPages, useIncidentTotal } from '@/hooks/use-incidents';
import { useOpenPage } from '@/hooks/use-open-page';
import { useSearch } from '@/hooks/use-search';
import { SIDE_WIDTH, useSideBySide } from '@/hooks/use-side-by-side';
import { useWords } from '@/hooks/use-words';
import { ALL_DATES } from '@/utils/view-address';
import { ResultsMap } from './ResultsMap';
import { SearchFooter } from './SearchFooter';
import { SearchForm } from './SearchForm';

export function SearchScreen() {
  const words = useWords(searchWords);
  const { search: title, statistics, reportCount } = useWords(mapWords);
  const { top, bottom } = useSafeAreaInsets();
  const wide = useSideBySide();
  const openPage = useOpenPage();
  const search = useSearch();
  const { filter, centre, circle, placeName } = search;
  const rows = useIncidentPages(filter);
  const total = useIncidentTotal(filter);
  const empty = useEmptyArea(filter, centre, () => search.change(ALL_DATES));

  const summary = [
    total !== undefined && reportCount(total),
    centre || filter.area ? placeName : words.nationwide,
    circle && `${circle.radiusKm} km`,
  ];
  return (
    <View style={styles.panes}>
      <View style={wide ? styles.side : styles.whole}>
        <Screen
          title={title}
          summary={summary.filter(Boolean).join(' · ')}
          actions={[{ icon: 'bar-chart', label: statistics, onPress: () => openPage('/statistics', filter) }]}
        >
          {search.onMap && !wide ? (
            <View style={styles.mapAlone}>
              <ResultsMap filter={filter} near={centre} whenEmpty={total === 0 ? empty.action : undefined} />
            </View>
          ) : (
            <RowList
              rows={rows}
              keyOf={({ id }) => id}
              renderRow={(incident) => <IncidentCard incident={incident} from={circle} />}
              empty={empty}
              header={
                <>
                  <SearchForm search={search} />
                  <Section title={words.results} />
                </>
              }
            />
          )}
          <SearchFooter search={search} />
        </Screen>
      </View>
      {wide && (
        <View style={[styles.mapBeside, { marginTop: top, marginBottom: bottom }]}>
          <ResultsMap filter={filter} near={centre} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  side: { width: SIDE_WIDTH },
  whole: { flex: 1 },
  mapAlone: { flex: 1, paddingHorizontal: GUTTER, paddingTop: 6, paddingBottom: 10 },
  mapBeside: { flex: 1, padding: 10, paddingLeft: 0 },
});
