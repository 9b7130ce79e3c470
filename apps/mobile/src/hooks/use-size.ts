import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { Size } from '@salon/core/drawing/geometry';

/** A view's size, and the `onLayout` that measures it. A covered screen keeps its last size. */
export function useSize(): [Size | null, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size | null>(null);
  return [
    size,
    ({ nativeEvent: { layout } }) => {
      if (layout.width > 0 && layout.height > 0)
        setSize({ width: layout.width, height: layout.height });
    },
  ];
}
