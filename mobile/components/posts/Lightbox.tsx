import { Image } from 'expo-image';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Cover } from '@/components/ui/Cover';
import { RoundButton } from '@/components/ui/RoundButton';
import { commonWords } from '@/constants/i18n/common';
import { postWords } from '@/constants/i18n/posts';
import { GUTTER } from '@/constants/metrics';
import { THEMES } from '@/constants/theme';
import { usePhotoProps } from '@/hooks/use-photo-props';
import { useWords } from '@/hooks/use-words';
import type { AnyPhoto } from '@/types/posts';

/** The photo on the whole screen. It follows a pinch and a drag, and settles again when it is let go. */
export function Lightbox({ photo, onClose }: { photo: AnyPhoto; onClose: () => void }) {
  const words = useWords(postWords);
  const { close } = useWords(commonWords);
  const { top } = useSafeAreaInsets();
  const scale = useSharedValue(1);
  const x = useSharedValue(0);
  const y = useSharedValue(0);
  const held = useAnimatedStyle(() => ({
    transform: [{ translateX: x.value }, { translateY: y.value }, { scale: scale.value }],
  }));

  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onUpdate((event) => scale.set(Math.max(1, event.scale)))
    .onEnd(() => scale.set(withTiming(1)));
  const drag = Gesture.Pan()
    .runOnJS(true)
    .averageTouches(true)
    .onUpdate(({ translationX, translationY }) => {
      x.set(translationX);
      y.set(translationY);
    })
    .onEnd(() => [x, y].forEach((offset) => offset.set(withTiming(0))));

  return (
    <Cover label={words.photo} onClose={onClose}>
      <StatusBar style="light" />
      {/* On Android a cover is a window of its own, which the app's root for gestures does not reach. */}
      <GestureHandlerRootView style={styles.room}>
        <GestureDetector gesture={Gesture.Simultaneous(pinch, drag)}>
          <Animated.View style={[StyleSheet.absoluteFill, held]}>
            <Image
              {...usePhotoProps(photo)}
              accessible
              accessibilityLabel={words.photo}
              contentFit="contain"
              style={StyleSheet.absoluteFill}
            />
          </Animated.View>
        </GestureDetector>
        <View style={[styles.exit, { top: top + GUTTER }]}>
          <RoundButton floating icon="close" label={close} onPress={onClose} />
        </View>
      </GestureHandlerRootView>
    </Cover>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1, overflow: 'hidden', backgroundColor: THEMES.dark.page },
  exit: { position: 'absolute', right: GUTTER },
});
