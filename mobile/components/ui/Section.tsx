import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { themed, useStyles } from '@/hooks/use-theme';
import { Text } from './Text';

const SECOND_LEVEL = { 'aria-level': 2 };

/** A part of a screen, under a title that the amber bar marks. */
export function Section({ title, children }: PropsWithChildren<{ title: string }>) {
  const styles = useStyles(sheets);
  return (
    <View style={styles.section}>
      <View style={styles.head}>
        <View style={styles.bar} />
        <Text kind="section" role="heading" {...SECOND_LEVEL} style={styles.title}>
          {title}
        </Text>
      </View>
      {children}
    </View>
  );
}

const sheets = themed((theme) => ({
  section: { gap: 10, marginTop: 6 },
  head: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  bar: { width: 3, height: 18, borderRadius: 2, backgroundColor: theme.brand },
  title: { flex: 1 },
}));
