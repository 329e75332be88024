import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { faded } from '@/constants/theme';

/** A rounded square, tinted with the colour of the icon that it holds. */
export function Tile({ colour, size = 42, children }: PropsWithChildren<{ colour: string; size?: number }>) {
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.31,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: faded(colour, 0.14),
      }}
    >
      {children}
    </View>
  );
}
