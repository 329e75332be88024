import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { TOUCH_TARGET } from '@/constants/metrics';
import { useTheme } from '@/hooks/use-theme';

const OUTLINE = 'M22 42C19 36.5 6.5 29 6.5 17.5a15.5 15.5 0 0 1 31 0C37.5 29 25 36.5 22 42Z';
const HEAD = 35;

/** Its tip, at the middle of its lower edge, is the spot. */
export function Teardrop({ fill, ring, children }: PropsWithChildren<{ fill: string; ring: string }>) {
  const { onBrand } = useTheme();
  return (
    <View>
      <Svg width={TOUCH_TARGET} height={TOUCH_TARGET} viewBox="0 0 44 44" strokeLinejoin="round">
        <Path d={OUTLINE} fill="none" stroke={onBrand} strokeOpacity={0.2} strokeWidth={4} />
        <Path d={OUTLINE} fill={fill} stroke={ring} strokeWidth={2.2} />
      </Svg>
      <View style={styles.head}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  head: {
    position: 'absolute',
    width: TOUCH_TARGET,
    height: HEAD,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
