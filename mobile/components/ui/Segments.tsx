import { View } from 'react-native';
import { TOUCH_TARGET } from '@/constants/metrics';
import { themed, useStyles } from '@/hooks/use-theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TOO_SHORT_TO_WRAP = 3;

interface Props<Value> {
  label: string;
  options: readonly { value: Value; label: string; spokenLabel?: string }[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  /** Without a ground of its own, for use inside `Frosted`. */
  bare?: boolean;
}

/** One choice out of a few, side by side. */
export function Segments<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  bare,
}: Props<Value>) {
  const styles = useStyles(sheets);
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, !bare && styles.ground]}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            haptic
            role="radio"
            aria-checked={chosen}
            aria-label={option.spokenLabel}
            onPress={() => onChange(option.value)}
            style={[styles.target, option.label.length > TOO_SHORT_TO_WRAP && styles.wrapping]}
          >
            <View style={[styles.segment, chosen && styles.chosen]}>
              <Text kind="secondary" centred bold={chosen} tone={chosen ? 'onBrand' : 'text'}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const sheets = themed((theme) => ({
  track: { flexDirection: 'row', borderRadius: 24 },
  ground: { backgroundColor: theme.inset, borderWidth: 1, borderColor: theme.hairline },
  target: { flexGrow: 1, minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, padding: 3 },
  wrapping: { flexShrink: 1 },
  segment: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: 9, borderRadius: 20 },
  chosen: { backgroundColor: theme.brand },
}));
