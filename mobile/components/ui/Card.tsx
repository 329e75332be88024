import { View, type ViewProps } from 'react-native';
import { themed, useStyles } from '@/hooks/use-theme';

/** `flush` leaves the padding to the rows inside. */
export function Card({ flush, style, ...rest }: ViewProps & { flush?: boolean }) {
  const styles = useStyles(sheets);
  return <View style={[styles.card, !flush && styles.padded, style]} {...rest} />;
}

const sheets = themed((theme) => ({
  card: {
    borderRadius: 16,
    borderWidth: 1,
    borderColor: theme.hairline,
    backgroundColor: theme.card,
    overflow: 'hidden',
  },
  padded: { padding: 14, gap: 10 },
}));
