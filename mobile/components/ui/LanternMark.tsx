import { lanternSvg } from '@machiakari/core/lantern';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';

const BARE = lanternSvg();
const ON_DISC = lanternSvg({ groundRadius: 50, scale: 0.68 });

/** The mark on its own amber disc, or `bare` where the ground is amber already. */
export function LanternMark({ size, bare }: { size: number; bare?: boolean }) {
  return (
    <View aria-hidden>
      <SvgXml xml={bare ? BARE : ON_DISC} width={size} height={size} />
    </View>
  );
}
