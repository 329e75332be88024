import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { commonWords } from '@/constants/i18n/common';
import { GUTTER } from '@/constants/metrics';
import { useKeyboardHold } from '@/hooks/use-keyboard-hold';
import { usePageTitle } from '@/hooks/use-page-title';
import { themed, useStyles } from '@/hooks/use-theme';
import { useWords } from '@/hooks/use-words';
import { goBack } from '@/utils/go-back';
import { RoundButton } from './RoundButton';
import { Text } from './Text';

const RESTING_SHARE = 0.62;
const DECISIVE_DRAG = 60;
const GLIDE = { duration: 220 };

interface Props {
  title: string;
  summary?: string;
  leading?: ReactNode;
}

/**
 * The body of a `transparentModal` route. It rests over the lower part of the screen beneath; a drag on its head
 * raises or closes it.
 */
export function Sheet({ title, summary, leading, children }: PropsWithChildren<Props>) {
  const styles = useStyles(sheets);
  const words = useWords(commonWords);
  const screen = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const [raised, setRaised] = useState(false);
  const dialog = useKeyboardHold(goBack);
  usePageTitle(title);

  const tallest = screen.height - top - 24;
  const settled = raised ? tallest : Math.min(tallest, Math.max(420, screen.height * RESTING_SHARE));
  const height = useSharedValue(0);
  const sized = useAnimatedStyle(() => ({ height: height.value }));
  useEffect(() => height.set(withTiming(settled, GLIDE)), [height, settled]);

  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY([-8, 8])
    .onUpdate(({ translationY }) => height.set(Math.min(tallest, settled - translationY)))
    .onEnd(({ translationY }) => {
      if (translationY > DECISIVE_DRAG && !raised) return goBack();
      height.set(withTiming(settled, GLIDE));
      if (Math.abs(translationY) > DECISIVE_DRAG) setRaised(translationY < 0);
    });

  return (
    <View style={styles.stage}>
      <Pressable aria-hidden tabIndex={-1} onPress={goBack} style={styles.scrim} />
      <Animated.View style={[styles.sheet, sized]}>
        <View
          ref={dialog}
          role="dialog"
          aria-modal
          aria-label={title}
          tabIndex={-1}
          onAccessibilityEscape={goBack}
          style={styles.dialog}
        >
          <GestureDetector gesture={drag}>
            <View collapsable={false}>
              <View style={styles.handle} />
              <View style={styles.head}>
                {leading}
                <View style={styles.words}>
                  <Text kind="sheetTitle" role="heading" numberOfLines={3}>
                    {title}
                  </Text>
                  {!!summary && <Text kind="secondary">{summary}</Text>}
                </View>
                <RoundButton icon="close" label={words.close} onPress={goBack} />
              </View>
            </View>
          </GestureDetector>
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.body, { paddingBottom: bottom + GUTTER }]}
          >
            {children}
          </ScrollView>
        </View>
      </Animated.View>
    </View>
  );
}

const sheets = themed((theme) => ({
  stage: { flex: 1, justifyContent: 'flex-end' },
  scrim: { ...StyleSheet.absoluteFillObject, opacity: 0.4, backgroundColor: theme.scrim },
  sheet: {
    width: '100%',
    maxWidth: 560,
    alignSelf: 'center',
    borderTopLeftRadius: 24,
    borderTopRightRadius: 24,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: theme.hairline,
    overflow: 'hidden',
    backgroundColor: theme.page,
    boxShadow: theme.floatingShadow,
  },
  dialog: { flex: 1, outlineWidth: 0, outlineStyle: 'solid' },
  handle: {
    width: 40,
    height: 4,
    borderRadius: 2,
    marginTop: 8,
    alignSelf: 'center',
    backgroundColor: theme.outline,
  },
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: GUTTER,
    paddingVertical: 10,
  },
  words: { flex: 1 },
  body: { flexGrow: 1, gap: 14, paddingHorizontal: GUTTER, paddingTop: 4 },
}));
