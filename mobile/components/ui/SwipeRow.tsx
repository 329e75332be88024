import { useEffect, useRef, useState, type PropsWithChildren } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { themed, useStyles } from '@/hooks/use-theme';
import type { Action } from './Button';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const ACTION_WIDTH = 72;
const OPEN_OFFSET = -(ACTION_WIDTH + 8);
const SLACK = 12;
const FULL_SWIPE = -180;

/**
 * A swipe to the left reveals the action, and a long one carries it out. The action is always there for a keyboard
 * or a screen reader.
 */
export function SwipeRow({ action, children }: PropsWithChildren<{ action: Required<Action> }>) {
  const styles = useStyles(sheets);
  const [open, setOpen] = useState(false);
  const [dragging, setDragging] = useState(false);
  const offset = useSharedValue(0);
  const slid = useAnimatedStyle(() => ({ transform: [{ translateX: offset.value }] }));

  // In a browser, the release that ends a drag also clicks the row.
  const frame = useRef<View>(null);
  useEffect(() => {
    if (Platform.OS !== 'web') return;
    const element = frame.current as unknown as HTMLElement;
    const listening = new AbortController();
    const options = { capture: true, signal: listening.signal };
    let pressedAt = 0;
    element.addEventListener('pointerdown', ({ clientX }) => (pressedAt = clientX), options);
    element.addEventListener(
      'click',
      (click) => click.detail > 0 && Math.abs(click.clientX - pressedAt) > SLACK && click.stopPropagation(),
      options,
    );
    return () => listening.abort();
  }, []);

  function settle(opened: boolean) {
    setOpen(opened);
    offset.set(withTiming(opened ? OPEN_OFFSET : 0, { duration: 160 }));
  }

  const rest = open ? OPEN_OFFSET : 0;
  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SLACK, SLACK])
    .failOffsetY([-SLACK, SLACK])
    .onStart(() => setDragging(true))
    .onUpdate(({ translationX }) => offset.set(Math.min(0, rest + translationX)))
    .onEnd(({ translationX }, finished) => {
      const reached = finished ? rest + translationX : rest;
      setDragging(false);
      settle(reached < OPEN_OFFSET / 2 && reached > FULL_SWIPE);
      if (reached <= FULL_SWIPE) action.onPress();
    });

  return (
    <View ref={frame}>
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <Animated.View style={[styles.row, slid]}>
          {children}
          {open && (
            <View
              onStartShouldSetResponder={() => true}
              onResponderRelease={() => dragging || settle(false)}
              style={StyleSheet.absoluteFill}
            />
          )}
        </Animated.View>
      </GestureDetector>
      <Touchable
        aria-label={action.label}
        onPress={action.onPress}
        onFocus={() => settle(true)}
        onBlur={() => settle(false)}
        style={[styles.action, (open || dragging) && styles.revealed]}
      >
        {(open || dragging) && <Icon name={action.icon} size={26} tone="onFill" />}
      </Touchable>
    </View>
  );
}

const sheets = themed((theme) => ({
  row: { zIndex: 1 },
  action: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: ACTION_WIDTH,
    borderRadius: 16,
    alignItems: 'center',
    justifyContent: 'center',
  },
  revealed: { backgroundColor: theme.badge },
}));
