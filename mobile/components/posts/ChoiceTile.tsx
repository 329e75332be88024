import type { PropsWithChildren } from 'react';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { themed, useStyles } from '@/hooks/use-theme';

interface Props {
  label: string;
  onPress: () => void;
  /** Given, the tile is a radio button. */
  chosen?: boolean;
}

/** A picture over a label. Two stand side by side in a row that wraps. */
export function ChoiceTile({ label, onPress, chosen, children }: PropsWithChildren<Props>) {
  const styles = useStyles(sheets);
  const isRadio = chosen !== undefined;
  return (
    <Touchable
      haptic={isRadio}
      role={isRadio ? 'radio' : 'button'}
      aria-checked={chosen}
      onPress={onPress}
      style={[styles.tile, !isRadio && styles.inviting, chosen && styles.chosen]}
    >
      {children}
      <Text kind="secondary" bold centred tone={chosen ? 'onBrand' : 'text'}>
        {label}
      </Text>
    </Touchable>
  );
}

const sheets = themed((theme) => ({
  tile: {
    flexBasis: '40%',
    flexGrow: 1,
    minHeight: 88,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    padding: 8,
    borderRadius: 16,
    borderWidth: 1,
    borderColor: theme.hairline,
    backgroundColor: theme.card,
  },
  inviting: { borderStyle: 'dashed', borderColor: theme.outline },
  chosen: { borderColor: theme.brandText, backgroundColor: theme.brand },
}));
