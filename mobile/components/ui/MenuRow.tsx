import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { themed, useStyles, useTheme } from '@/hooks/use-theme';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Tile } from './Tile';
import { Touchable } from './Touchable';

const MARKS = {
  checkbox: ['check-box-outline-blank', 'check-box'],
  radio: ['radio-button-unchecked', 'radio-button-checked'],
  switch: ['toggle-off', 'toggle-on'],
} as const;

interface Props {
  label: string;
  detail?: string;
  icon?: IconName;
  /** Without it, the row only informs. */
  onPress?: () => void;
  /** Makes the row a checkbox, radio button or switch. */
  control?: { role: keyof typeof MARKS; checked: boolean };
  trailing?: ReactNode;
  destructive?: boolean;
  disabled?: boolean;
}

export function MenuRow({ label, detail, icon, onPress, control, trailing, destructive, disabled }: Props) {
  const styles = useStyles(sheets);
  const theme = useTheme();
  const accent = destructive ? 'destructive' : 'brandText';
  const content = (
    <>
      {icon && (
        <Tile size={36} colour={theme[accent]}>
          <Icon name={icon} size={20} tone={accent} />
        </Tile>
      )}
      <View style={styles.words}>
        <Text tone={destructive ? 'destructive' : 'text'}>{label}</Text>
        {!!detail && <Text kind="secondary">{detail}</Text>}
      </View>
      {trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;

  return (
    <Touchable
      role={control?.role}
      aria-checked={control?.checked}
      haptic={!!control}
      disabled={disabled}
      onPress={onPress}
      style={styles.row}
    >
      {content}
      {control ? (
        <Icon
          name={MARKS[control.role][control.checked ? 1 : 0]}
          size={control.role === 'switch' ? 44 : 26}
          tone={control.checked ? 'brandText' : 'secondaryText'}
        />
      ) : (
        <Icon name="chevron-right" tone="secondaryText" />
      )}
    </Touchable>
  );
}

/** Rows on one card, with hairlines between them. With `choiceOf`, they are the radio buttons of that choice. */
export function MenuGroup({ choiceOf, children }: PropsWithChildren<{ choiceOf?: string }>) {
  const styles = useStyles(sheets);
  return (
    <Card flush role={choiceOf ? 'radiogroup' : undefined} aria-label={choiceOf}>
      <View style={styles.rows}>
        {Children.map(children, (row) => row && <View style={styles.divided}>{row}</View>)}
      </View>
    </Card>
  );
}

const sheets = themed((theme) => ({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 9,
  },
  words: { flex: 1, gap: 1 },
  // The first row's line slips under the card's own edge.
  rows: { marginTop: -1 },
  divided: { borderTopWidth: 1, borderTopColor: theme.hairline },
}));
