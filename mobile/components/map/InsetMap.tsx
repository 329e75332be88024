import type { PropsWithChildren } from 'react';
import { View, type ViewProps } from 'react-native';
import { useParts } from '@/context/PartsContext';
import { themed, useStyles } from '@/hooks/use-theme';
import type { MapSurfaceProps } from '@/types/map';
import { ZoomButtons } from './ZoomButtons';

type Props = MapSurfaceProps & Pick<ViewProps, 'style' | 'onLayout'>;

/** A map on a card within a screen. Its children float over its head. */
export function InsetMap({ style, onLayout, children, ...surface }: PropsWithChildren<Props>) {
  const styles = useStyles(sheets);
  const { MapSurface } = useParts();
  return (
    <View onLayout={onLayout} style={[styles.card, style]}>
      <View style={styles.head}>{children}</View>
      <View style={styles.zoom}>
        <ZoomButtons viewpoint={surface.viewpoint} onMove={surface.onMove} />
      </View>
      <MapSurface {...surface} />
    </View>
  );
}

const sheets = themed((theme) => ({
  card: {
    borderRadius: 16,
    borderWidth: 1,
    borderColor: theme.hairline,
    overflow: 'hidden',
    backgroundColor: theme.inset,
  },
  head: { position: 'absolute', zIndex: 1, top: 8, left: 8, right: 8, pointerEvents: 'box-none' },
  zoom: { position: 'absolute', zIndex: 1, right: 8, bottom: 8, gap: 6 },
}));
