import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import { TOUCH_TARGET } from '@/constants/metrics';
import { themed, useStyles, useTheme } from '@/hooks/use-theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TONES = {
  primary: 'onBrand',
  secondary: 'text',
  destructive: 'destructive',
  link: 'brandText',
} as const;

export interface Action {
  label: string;
  onPress: () => void;
  icon?: IconName;
}

interface Props extends Action {
  kind?: keyof typeof TONES;
  disabled?: boolean;
  busy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({ label, onPress, icon, kind = 'primary', disabled, busy, style }: Props) {
  const styles = useStyles(sheets);
  const theme = useTheme();
  const tone = TONES[kind];
  return (
    <Touchable
      onPress={onPress}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[styles.button, styles[kind], style]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={theme[tone]} />
      ) : (
        icon && <Icon name={icon} size={20} tone={tone} />
      )}
      <Text bold centred tone={tone} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const sheets = themed((theme) => ({
  button: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 18,
    paddingVertical: 8,
    borderRadius: 14,
  },
  label: { flexShrink: 1 },
  primary: { backgroundColor: theme.brand },
  secondary: { backgroundColor: theme.card, borderWidth: 1, borderColor: theme.outline },
  destructive: { backgroundColor: theme.card, borderWidth: 1, borderColor: theme.destructive },
  link: { minHeight: TOUCH_TARGET, paddingHorizontal: 8, paddingVertical: 0 },
}));
