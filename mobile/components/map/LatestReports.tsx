import type { IncidentFilter } from '@machiakari/core/api/incident-filter';
import type { Incident } from '@machiakari/core/api/incidents';
import { briefDay } from '@machiakari/core/dates-in-words';
import { StyleSheet, View } from 'react-native';
import { useIncidentPages } from '@/hooks/use-incidents';
import { useLanguage } from '@/hooks/use-words';
import { Headline } from './Headline';

const SHOWN = 2;

const prefectureOf = ({ prefecture, placeEn }: Incident) => ({
  ja: prefecture,
  en: placeEn.split(', ').at(-1),
});

/** The national view has only counts, so its newest reports float over the continent, where they hide nothing. */
export function LatestReports({ filter }: { filter: IncidentFilter }) {
  const language = useLanguage();
  const { items = [] } = useIncidentPages(filter, { keepPrevious: true });
  const dated = items.filter(({ timePrecision }) => timePrecision !== 'year');
  return (
    <View style={styles.continent}>
      {dated.slice(0, SHOWN).map((incident) => (
        <Headline
          key={incident.id}
          incident={incident}
          caption={`${briefDay(incident.datedAt, language)} · ${prefectureOf(incident)[language]}`}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ continent: { width: '60%', pointerEvents: 'box-none' } });
