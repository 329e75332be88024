import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { MapFrame } from '@/types/map';
import { useBottomClearance } from './use-bottom-clearance';
import { useMeasured } from './use-measured';
import { SIDE_WIDTH, useSideBySide } from './use-side-by-side';

const GAP = 8;
const USUAL_HEAD = { width: 0, height: 137 };
const NO_FOOT = { width: 0, height: 0 };

/** On a map this wide the introduction lies over the Pacific, and takes no room from Japan. */
const FOOT_OVER_SEA_WIDTH = 850;

/** The Map's size and the room that its controls leave, with where those start and the `onLayout` of each part. */
export function useMapFrame() {
  const { width, height } = useWindowDimensions();
  const side = useSideBySide() ? SIDE_WIDTH : 0;
  const [size, measureMap] = useMeasured({ width: width - side, height });
  const [head, measureHead] = useMeasured(USUAL_HEAD);
  const [foot, measureFoot] = useMeasured(NO_FOOT);
  const top = useSafeAreaInsets().top + GAP;
  const bottom = useBottomClearance() + GAP;
  const covering = size.width < FOOT_OVER_SEA_WIDTH ? foot.height : 0;
  const frame: MapFrame = { ...size, top: top + head.height, bottom: bottom + covering };
  return { frame, top, bottom, measureMap, measureHead, measureFoot };
}
