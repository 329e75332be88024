import { memo } from 'react';
import { View } from 'react-native';
import { PostGlyph } from '@/components/art/PostGlyph';
import { Text } from '@/components/ui/Text';
import { withCommas } from '@/constants/i18n/define';
import { TOUCH_TARGET } from '@/constants/metrics';
import { faded } from '@/constants/theme';
import { themed, useStyles, useTheme } from '@/hooks/use-theme';
import type { PinLook } from '@/types/map';
import { CountPin } from './CountPin';
import { IncidentPin } from './IncidentPin';
import { Teardrop } from './Teardrop';

/** How a surface places a pin: by its lower edge or by its middle, and above which others. */
export function pinPlacement(look: PinLook): { onTip: boolean; layer: number } {
  const exact = look.kind === 'incident' && look.precision === 'point' && look.count === 1;
  const onTip = exact || look.kind === 'post' || look.kind === 'chosen';
  if (look.selected) return { onTip, layer: 3 };
  if (look.kind === 'dot') return { onTip, layer: 0 };
  // A pin on its tip reaches up to its neighbour, and must not hide that one's number.
  return { onTip, layer: onTip ? 1 : 2 };
}

function Shape({ look }: { look: PinLook }) {
  const styles = useStyles(sheets);
  const theme = useTheme();
  switch (look.kind) {
    case 'incident':
      return <IncidentPin {...look} />;
    case 'count':
      return <CountPin {...look} />;
    case 'post':
      return (
        <Teardrop fill={theme.card} ring={theme.brandText}>
          <PostGlyph type={look.type} size={19} color={theme.brandText} />
        </Teardrop>
      );
    case 'chosen':
      return (
        <Teardrop fill={theme.brand} ring={theme.onFill}>
          <View style={styles.eye} />
        </Teardrop>
      );
    case 'dot':
      return <View style={styles.dot} />;
  }
}

/** What both maps draw for a mark. Every pan brings new objects, so it compares what they say. */
export const Pin = memo(
  function Pin({ look }: { look: PinLook }) {
    const styles = useStyles(sheets);
    return (
      <View aria-hidden style={!!look.others && styles.withOthers}>
        <View style={[styles.target, look.selected && styles.halo]}>
          <Shape look={look} />
        </View>
        {!!look.others && (
          <View style={styles.others}>
            <Text kind="caption" bold fixedSize tone="onBrand">{`+${withCommas(look.others)}`}</Text>
          </View>
        )}
      </View>
    );
  },
  (before, after) => JSON.stringify(before.look) === JSON.stringify(after.look),
);

const sheets = themed((theme) => ({
  target: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
  halo: { padding: 5, borderRadius: 32, backgroundColor: faded(theme.brand, 0.75) },
  // Android cuts off whatever leaves a marker's box, so the box widens, on both sides to keep its middle.
  withOthers: { paddingHorizontal: 11 },
  others: {
    position: 'absolute',
    top: 0,
    left: 0,
    paddingHorizontal: 3,
    borderRadius: 10,
    borderWidth: 1,
    borderColor: theme.onFill,
    backgroundColor: theme.brand,
  },
  eye: { width: 11, height: 11, borderRadius: 6, backgroundColor: theme.onBrand },
  dot: {
    width: 18,
    height: 18,
    borderRadius: 9,
    borderWidth: 3,
    borderColor: theme.onFill,
    backgroundColor: theme.brandText,
  },
}));
