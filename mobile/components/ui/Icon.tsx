import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { View } from 'react-native';
import { useTheme } from '@/hooks/use-theme';
import type { Tone } from './Text';

export type IconName = keyof typeof MaterialIcons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
  colour?: string;
}

/** Decoration only: the control around it carries the label. */
export function Icon({ name, size = 22, tone = 'text', colour }: Props) {
  const theme = useTheme();
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <MaterialIcons name={name} size={size} color={colour ?? theme[tone]} />
    </View>
  );
}
