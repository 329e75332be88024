import { RoundButton } from '@/components/ui/RoundButton';
import { mapWords } from '@/constants/i18n/map';
import { ZOOM } from '@/constants/map';
import { useWords } from '@/hooks/use-words';
import type { MapSurfaceProps } from '@/types/map';
import { viewpointAt } from '@/utils/viewpoint';

export function ZoomButtons({ viewpoint, onMove }: Pick<MapSurfaceProps, 'viewpoint' | 'onMove'>) {
  const words = useWords(mapWords);
  const { zoom } = viewpoint;
  return (
    <>
      <RoundButton
        floating
        icon="add"
        label={words.zoomIn}
        disabled={zoom >= ZOOM.closest}
        onPress={() => onMove(viewpointAt(viewpoint, zoom + 1))}
      />
      <RoundButton
        floating
        icon="remove"
        label={words.zoomOut}
        disabled={zoom <= ZOOM.widest}
        onPress={() => onMove(viewpointAt(viewpoint, zoom - 1))}
      />
    </>
  );
}
