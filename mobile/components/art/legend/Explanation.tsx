import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';

/** A sample of something on the map, beside what it means. */
export function Explanation({
  name,
  meaning,
  children,
}: PropsWithChildren<{ name: string; meaning: string }>) {
  return (
    <View accessible style={styles.row}>
      <View style={styles.sample}>{children}</View>
      <View style={styles.words}>
        <Text bold>{name}</Text>
        <Text kind="secondary">{meaning}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  sample: { minWidth: 80, alignItems: 'center' },
  words: { flex: 1 },
});
