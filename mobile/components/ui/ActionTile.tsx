import { themed, useStyles } from '@/hooks/use-theme';
import { Icon } from './Icon';
import type { IconAction } from './RoundButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** One of the equal actions in a sheet's row. Given `lit`, it is a toggle. */
export function ActionTile({ icon, label, onPress, lit }: IconAction & { lit?: boolean }) {
  const styles = useStyles(sheets);
  return (
    <Touchable
      haptic={lit !== undefined}
      aria-label={label}
      onPress={onPress}
      style={[styles.tile, lit && styles.lit]}
    >
      <Icon name={icon} tone={lit ? 'onBrand' : 'brandText'} />
      <Text kind="caption" bold centred tone={lit ? 'onBrand' : 'text'}>
        {label}
      </Text>
    </Touchable>
  );
}

const sheets = themed((theme) => ({
  tile: {
    flex: 1,
    minHeight: 58,
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 2,
    paddingVertical: 8,
    borderRadius: 14,
    borderWidth: 1,
    borderColor: theme.hairline,
    backgroundColor: theme.card,
  },
  lit: { borderColor: theme.brand, backgroundColor: theme.brand },
}));
