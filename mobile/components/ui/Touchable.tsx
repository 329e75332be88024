import { selectionAsync } from 'expo-haptics';
import { Platform, Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  onPress?: () => void;
  /** A light tick, for a choice that takes effect at once. */
  haptic?: boolean;
}

/** A button without a look of its own, except that it shows when it is pressed or disabled. */
export function Touchable({ style, onPress, haptic, role = 'button', ...rest }: Props) {
  function press() {
    if (haptic && Platform.OS !== 'web') void selectionAsync();
    onPress?.();
  }

  // A browser presses only buttons with the space bar, but people expect it of checkboxes and the like too.
  const spaceBar = Platform.OS === 'web' &&
    role !== 'button' &&
    role !== 'link' && {
      onKeyDown(event: { key: string; preventDefault(): void }) {
        if (event.key !== ' ' || rest.disabled) return;
        event.preventDefault();
        press();
      },
    };

  return (
    <Pressable
      role={role}
      onPress={press}
      style={({ pressed }) => [style, pressed && { opacity: 0.65 }, rest.disabled && { opacity: 0.45 }]}
      {...spaceBar}
      {...rest}
    />
  );
}
