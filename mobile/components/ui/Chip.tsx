import type { ReactNode } from 'react';
import { View } from 'react-native';
import { TOUCH_TARGET } from '@/constants/metrics';
import { themed, useStyles } from '@/hooks/use-theme';
import type { Action } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props extends Action {
  /** Given, the chip is a toggle; left out, it is a button. */
  selected?: boolean;
  /** Drawn before the label, in place of `icon`. */
  leading?: ReactNode;
}

/** Looks 36 high inside a target of 44, so rows of chips need no vertical gap. */
export function Chip({ label, onPress, icon, leading, selected }: Props) {
  const styles = useStyles(sheets);
  const tone = selected ? 'onBrand' : 'text';
  const mark = icon ?? (selected ? 'check' : undefined);
  return (
    <Touchable
      haptic
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      aria-label={label}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        {leading ?? (mark && <Icon name={mark} size={18} tone={tone} />)}
        <Text kind="secondary" bold={selected} tone={tone} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const sheets = themed((theme) => ({
  target: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    paddingVertical: 4,
    justifyContent: 'center',
  },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 12,
    borderRadius: 18,
    borderWidth: 1,
    borderColor: theme.hairline,
    backgroundColor: theme.card,
  },
  selected: { backgroundColor: theme.brand, borderColor: theme.brand },
  label: { flexShrink: 1 },
}));
