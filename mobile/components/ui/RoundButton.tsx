import { TOUCH_TARGET } from '@/constants/metrics';
import { themed, useStyles } from '@/hooks/use-theme';
import type { Action } from './Button';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export type IconAction = Required<Action> & { disabled?: boolean };

/** `floating` is the larger, shadowed kind that stands on a map. */
export function RoundButton({ icon, label, floating, ...rest }: IconAction & { floating?: boolean }) {
  const styles = useStyles(sheets);
  return (
    <Touchable aria-label={label} style={[styles.button, floating && styles.floating]} {...rest}>
      <Icon name={icon} />
    </Touchable>
  );
}

const sheets = themed((theme) => ({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: 24,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: theme.card,
    borderWidth: 1,
    borderColor: theme.hairline,
  },
  floating: { width: 48, height: 48, boxShadow: theme.floatingShadow },
}));
