import type { Incident } from '@machiakari/core/api/incidents';
import { dayAndTime, fullDay } from '@machiakari/core/dates-in-words';
import { occurredInWords } from '@machiakari/core/incident-in-words';
import { jstDay, jstDayStart } from '@machiakari/core/time';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { incidentDetailWords } from '@/constants/i18n/incident-detail';
import { themed, useStyles } from '@/hooks/use-theme';
import { useLanguage, useWords } from '@/hooks/use-words';

function Step({ label, time, last }: { label: string; time: string; last?: boolean }) {
  const styles = useStyles(sheets);
  const afterTheDay = useLanguage() === 'ja' ? ' ' : ', ';
  return (
    <View accessible style={styles.step}>
      <View style={styles.track}>
        <View style={styles.stop} />
        <Text kind="caption" bold>
          {label}
        </Text>
        {!last && <View style={styles.line} />}
      </View>
      <Text kind="secondary" tone="text">
        {time.replace(afterTheDay, '\n')}
      </Text>
    </View>
  );
}

/** From when it happened to when it became known, with the reminder that the two may lie days apart. */
export function IncidentDates({ incident }: { incident: Incident }) {
  const styles = useStyles(sheets);
  const words = useWords(incidentDetailWords);
  const language = useLanguage();
  const { publishedAt, publishedKnown } = incident;
  // A publication date without a time is stored as midnight.
  const timed = publishedKnown && Date.parse(publishedAt) > jstDayStart(jstDay(publishedAt)).getTime();
  return (
    <Card>
      <View style={styles.steps}>
        <Step label={words.occurred} time={occurredInWords(incident, language) ?? words.notStated} />
        <Step
          last
          label={publishedKnown ? words.published : words.addedOn}
          time={(timed ? dayAndTime : fullDay)(publishedAt, language)}
        />
      </View>
      <Text kind="caption">{words.disclaimer}</Text>
    </Card>
  );
}

const sheets = themed((theme) => ({
  steps: { flexDirection: 'row', gap: 8 },
  step: { flex: 1, gap: 2 },
  track: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  stop: { width: 10, height: 10, borderRadius: 5, backgroundColor: theme.brand },
  line: { flex: 1, height: 2, borderRadius: 1, backgroundColor: theme.hairline },
}));
