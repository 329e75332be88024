import { memo } from 'react';
import { View } from 'react-native';
import { PostGlyph } from '@/components/art/PostGlyph';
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
      <View aria-hidden style={[styles.target, look.selected && styles.halo]}>
        <Shape look={look} />
      </View>
    );
  },
  (before, after) => JSON.stringify(before.look) === JSON.stringify(after.look),
);

const sheets = themed((theme) => ({
  target: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
  halo: { padding: 5, borderRadius: 32, backgroundColor: faded(theme.brand, 0.75) },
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
