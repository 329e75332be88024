import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';

/** Chips that wrap, under a label or under a `head` that stands for it. */
export function ChipGroup({ label, head, children }: PropsWithChildren<{ label: string; head?: ReactNode }>) {
  return (
    <View role="group" aria-label={label}>
      {head ?? (
        <Text kind="secondary" tone="text" bold style={styles.label}>
          {label}
        </Text>
      )}
      <View style={styles.chips}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { marginBottom: 2 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});
