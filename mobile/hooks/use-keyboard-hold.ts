import { useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';
import { Platform, type View } from 'react-native';

/** In a browser, keeps the keyboard's focus inside the returned view while its route is in front; Escape leaves. */
export function useKeyboardHold(onEscape: () => void) {
  const view = useRef<View>(null);

  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'web') return;
      const held = view.current as unknown as HTMLElement;
      const opener = document.activeElement as HTMLElement | null;
      // A dialog opened from this view lies outside it, and holds the focus in its turn.
      const covered = () => Array.from(document.querySelectorAll('[aria-modal="true"]')).at(-1) !== held;
      const listening = new AbortController();
      const options = { signal: listening.signal };

      document.addEventListener(
        'keydown',
        ({ key }) => key === 'Escape' && !covered() && onEscape(),
        options,
      );
      document.addEventListener(
        'keyup',
        ({ key }) => key === 'Tab' && !covered() && !held.contains(document.activeElement) && held.focus(),
        options,
      );
      held.focus({ preventScroll: true });
      return () => {
        listening.abort();
        opener?.focus({ preventScroll: true });
      };
    }, [onEscape]),
  );
  return view;
}
