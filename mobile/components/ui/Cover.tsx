import { useEffect, type PropsWithChildren } from 'react';
import { Keyboard, Modal, Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

interface Props {
  label: string;
  /** For Android's Back, Escape in a browser, and VoiceOver's scrub. */
  onClose: () => void;
}

/**
 * Lies over every route for as long as it is mounted. On iOS it is no `Modal`, because UIKit drops a presentation
 * or dismissal that begins during another, as when a dialog closes together with the sheet beneath it.
 */
export function Cover({ label, onClose, children }: PropsWithChildren<Props>) {
  useEffect(() => {
    if (Platform.OS === 'ios') Keyboard.dismiss();
  }, []);

  if (Platform.OS !== 'ios') {
    return (
      <Modal
        transparent
        statusBarTranslucent
        navigationBarTranslucent
        aria-label={label}
        onRequestClose={onClose}
      >
        {children}
      </Modal>
    );
  }
  return (
    <FullWindowOverlay>
      <View
        collapsable={false}
        aria-label={label}
        onAccessibilityEscape={onClose}
        style={StyleSheet.absoluteFill}
      >
        {children}
      </View>
    </FullWindowOverlay>
  );
}
