import { BlurView } from 'expo-blur';
import { Platform, StyleSheet, View, type ViewProps } from 'react-native';
import { faded } from '@/constants/theme';
import { themed, useStyles, useTheme } from '@/hooks/use-theme';

const BLURS = Platform.OS === 'ios';

/** A capsule that floats over the map or a list: frosted on iOS, nearly opaque elsewhere. */
export function Frosted({ radius = 24, style, children, ...rest }: ViewProps & { radius?: number }) {
  const styles = useStyles(sheets);
  const theme = useTheme();
  return (
    <View style={[styles.capsule, { borderRadius: radius }, style]} {...rest}>
      {BLURS && (
        <BlurView intensity={60} tint={theme.name} style={[styles.blur, { borderRadius: radius }]}>
          <View style={styles.wash} />
        </BlurView>
      )}
      {children}
    </View>
  );
}

const sheets = themed((theme) => ({
  capsule: {
    borderWidth: 1,
    borderColor: theme.hairline,
    backgroundColor: faded(theme.card, BLURS ? 0 : 0.97),
    boxShadow: theme.floatingShadow,
  },
  blur: { ...StyleSheet.absoluteFillObject, overflow: 'hidden' },
  wash: { flex: 1, backgroundColor: faded(theme.card, 0.72) },
}));
