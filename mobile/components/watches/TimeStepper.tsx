import { StyleSheet, View } from 'react-native';
import { RoundButton } from '@/components/ui/RoundButton';
import { Text } from '@/components/ui/Text';
import { quietHoursWords } from '@/constants/i18n/quiet-hours';
import { useWords } from '@/hooks/use-words';

const HALF_HOUR_MS = 1_800_000;

interface Props {
  label: string;
  /** As HH:MM. */
  time: string;
  onChange: (time: string) => void;
}

export function TimeStepper({ label, time, onChange }: Props) {
  const words = useWords(quietHoursWords);
  const step = (ms: number) =>
    onChange(new Date(Date.parse(`2000-01-01T${time}:00Z`) + ms).toISOString().slice(11, 16));
  return (
    <View style={styles.row}>
      <Text bold style={styles.label}>
        {label}
      </Text>
      <View style={styles.row}>
        <RoundButton icon="remove" label={words.earlier(label)} onPress={() => step(-HALF_HOUR_MS)} />
        <Text kind="sheetTitle" centred aria-live="polite" style={styles.time}>
          {time}
        </Text>
        <RoundButton icon="add" label={words.later(label)} onPress={() => step(HALF_HOUR_MS)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  label: { flexGrow: 1 },
  time: { minWidth: 100 },
});
