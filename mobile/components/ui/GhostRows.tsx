import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { commonWords } from '@/constants/i18n/common';
import { themed, useStyles } from '@/hooks/use-theme';
import { useWords } from '@/hooks/use-words';
import { Card } from './Card';

/** The skeleton of a list, shaped like `StripedRow`. */
export function GhostRows({ count = 5 }: { count?: number }) {
  const styles = useStyles(sheets);
  const { loading } = useWords(commonWords);
  const opacity = useSharedValue(1);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.value }));
  useEffect(() => opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true)), [opacity]);

  return (
    <Animated.View accessible role="progressbar" aria-label={loading} style={[styles.rows, pulse]}>
      {Array.from({ length: count }, (_, row) => (
        <Card key={row} style={styles.row}>
          <View style={styles.tile} />
          <View style={styles.lines}>
            <View style={[styles.line, { width: row % 2 ? '55%' : '75%' }]} />
            <View style={[styles.line, { width: '40%' }]} />
          </View>
        </Card>
      ))}
    </Animated.View>
  );
}

const sheets = themed((theme) => ({
  rows: { gap: 10 },
  row: { flexDirection: 'row', alignItems: 'center' },
  tile: { width: 42, height: 42, borderRadius: 13, backgroundColor: theme.hairline },
  lines: { flex: 1, gap: 9 },
  line: { height: 11, borderRadius: 6, backgroundColor: theme.hairline },
}));
