import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { themed, useStyles } from '@/hooks/use-theme';

interface Props {
  label: string;
  value: string;
  onPress: () => void;
}

/** Looks like a `Field`, and opens a dialog in which its value is chosen. */
export function ChoiceField({ label, value, onPress }: Props) {
  const styles = useStyles(sheets);
  return (
    <View style={styles.field}>
      <Text aria-hidden kind="secondary" tone="text" bold>
        {label}
      </Text>
      <Touchable aria-label={`${label}: ${value}`} onPress={onPress} style={styles.box}>
        <Text numberOfLines={2} style={styles.value}>
          {value}
        </Text>
        <Icon name="expand-more" tone="secondaryText" />
      </Touchable>
    </View>
  );
}

const sheets = themed((theme) => ({
  field: { gap: 6 },
  box: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 12,
    paddingRight: 6,
    backgroundColor: theme.card,
    borderColor: theme.outline,
    borderWidth: 1,
    borderRadius: 10,
  },
  value: { flex: 1 },
}));
