import { LIMITS } from '@machiakari/core/limits';
import { StyleSheet, View } from 'react-native';
import { Segments } from '@/components/ui/Segments';
import { Text } from '@/components/ui/Text';
import { searchWords } from '@/constants/i18n/search';
import { useWords } from '@/hooks/use-words';

const STEPS_KM: number[] = [LIMITS.radiusKm.least, 1, 2, 3, 5, LIMITS.radiusKm.most];

/** One tap for each usual radius. Any other, as from a link, takes the place of the step nearest to it. */
export function RadiusPicker({ value, onChange }: { value: number; onChange: (radiusKm: number) => void }) {
  const words = useWords(searchWords);
  const [nearest] = [...STEPS_KM].sort((a, b) => Math.abs(a - value) - Math.abs(b - value));
  const options = STEPS_KM.map((km) => (km === nearest ? value : km)).map((km) => ({
    value: km,
    label: String(km),
    spokenLabel: `${km} km`,
  }));
  return (
    <View style={styles.field}>
      <Text kind="secondary" tone="text" bold>
        {`${words.radius} ${value} km`}
      </Text>
      <Segments label={words.radius} options={options} value={value} onChange={onChange} />
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 } });
