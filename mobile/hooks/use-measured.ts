import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

interface Size {
  width: number;
  height: number;
}

/** A view's size, and the `onLayout` that measures it. The estimate serves for the first frame. */
export function useMeasured(estimate: Size): [Size, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size>();
  function measure({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // In a browser, a screen behind another has no size.
    if (layout.width > 0) setSize({ width: Math.round(layout.width), height: Math.round(layout.height) });
  }
  return [size ?? { width: estimate.width, height: estimate.height }, measure];
}
