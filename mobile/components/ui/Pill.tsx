import { View } from 'react-native';
import { faded } from '@/constants/theme';
import { themed, useStyles, useTheme } from '@/hooks/use-theme';
import { Text, type Tone } from './Text';

/** A short status. It cannot be pressed. */
export function Pill({ label, tone = 'secondaryText' }: { label: string; tone?: Tone }) {
  const styles = useStyles(sheets);
  const colour = useTheme()[tone];
  return (
    <View style={[styles.pill, { backgroundColor: faded(colour, 0.07), borderColor: faded(colour, 0.35) }]}>
      <Text kind="caption" bold tone={tone}>
        {label}
      </Text>
    </View>
  );
}

const sheets = themed(() => ({
  pill: { maxWidth: '100%', paddingHorizontal: 8, paddingVertical: 1, borderRadius: 12, borderWidth: 1 },
}));
