import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { ScreenSize } from '@app-types/viewport';

/** A view's size, null before its first layout, and the `onLayout` handler that measures it. */
export function useMeasuredSize(): [ScreenSize | null, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<ScreenSize | null>(null);

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    const isHidden = width === 0 || height === 0;
    if (!isHidden && (width !== size?.width || height !== size.height)) setSize({ width, height });
  }
  return [size, handleLayout];
}
