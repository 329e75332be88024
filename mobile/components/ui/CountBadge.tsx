import { View, type StyleProp, type ViewStyle } from 'react-native';
import { themed, useStyles } from '@/hooks/use-theme';
import { Text } from './Text';

/** The red count. It is not drawn at zero, and the control around it says the number to screen readers. */
export function CountBadge({ count, style }: { count: number; style?: StyleProp<ViewStyle> }) {
  const styles = useStyles(sheets);
  if (count <= 0) return null;
  return (
    <View aria-hidden style={[styles.badge, style]}>
      <Text kind="caption" bold fixedSize tone="onFill" numberOfLines={1}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

const sheets = themed((theme) => ({
  badge: {
    minWidth: 20,
    height: 20,
    paddingHorizontal: 5,
    borderRadius: 10,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: theme.badge,
  },
}));
