import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { withCommas } from '@/constants/i18n/define';
import { faded, THEMES } from '@/constants/theme';
import { themed, useStyles } from '@/hooks/use-theme';

/** By the number of digits: the size, and how much brown lies over the amber. */
const TIERS = [
  { size: 28, depth: 0 },
  { size: 33, depth: 0.18 },
  { size: 38, depth: 0.4 },
];
const DEEPEST = { size: 38, depth: 1 };

/** Pins that are too close to draw apart. The count is never shortened. */
export function CountPin({ count, postsOnly = false }: { count: number; postsOnly?: boolean }) {
  const styles = useStyles(sheets);
  const { size, depth } = TIERS[String(count).length - 1] ?? DEEPEST;
  const onShade = depth === DEEPEST.depth ? 'onFill' : 'onBrand';
  return (
    <View style={[styles.bubble, postsOnly && styles.outlined, { minWidth: size, height: size }]}>
      <View style={[styles.shade, !postsOnly && { backgroundColor: faded(THEMES.light.brandText, depth) }]}>
        <Text kind="caption" bold fixedSize numberOfLines={1} tone={postsOnly ? 'brandText' : onShade}>
          {withCommas(count)}
        </Text>
      </View>
    </View>
  );
}

const sheets = themed((theme) => ({
  bubble: { borderRadius: 22, borderWidth: 2, borderColor: theme.onFill, backgroundColor: theme.brand },
  outlined: { borderColor: theme.brandText, backgroundColor: theme.card },
  shade: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 3,
    borderRadius: 20,
  },
}));
