import { useSyncExternalStore } from 'react';
import { Keyboard, KeyboardAvoidingView, Platform, type ViewProps } from 'react-native';

function watchKeyboard(listener: () => void) {
  const watches = [
    Keyboard.addListener('keyboardDidShow', listener),
    Keyboard.addListener('keyboardDidHide', listener),
  ];
  return () => watches.forEach((watch) => watch.remove());
}

// Edge to edge, Android reports a closed keyboard to be as high as both system bars, which would leave a gap.
const mayCover = () => Platform.OS !== 'android' || Keyboard.isVisible();

/** A view that fills the window, and keeps its content clear of the keyboard. */
export function AboveKeyboard(props: ViewProps) {
  const enabled = useSyncExternalStore(watchKeyboard, mayCover);
  return <KeyboardAvoidingView behavior="padding" enabled={enabled} {...props} />;
}
