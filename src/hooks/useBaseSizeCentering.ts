import { useEffect, useEffectEvent, useState } from 'react';
import type { ScrollViewProps } from 'react-native';

import type { Size } from '@app-types/style';
import { BASE_STEP } from '@services/grading/steps';

import { useMeasuredSize } from './useMeasuredSize';

/** Returns the props that make a sideways list of `sizes` start with the base size in its middle. */
export function useBaseSizeCentering(
  sizes: readonly Size[],
  scrollToOffset: (offset: number) => void,
): Pick<ScrollViewProps, 'onLayout' | 'onContentSizeChange'> {
  const [viewSize, onLayout] = useMeasuredSize();
  const [contentWidth, setContentWidth] = useState(0);
  const sizeWidth = contentWidth / sizes.length;
  const baseIndex = sizes.findIndex(({ step }) => step === BASE_STEP);
  const leadingCount = Math.floor((viewSize?.width ?? Infinity) / sizeWidth / 2);
  const offset = Math.max(0, baseIndex - leadingCount) * sizeWidth;

  const applyOffset = useEffectEvent(scrollToOffset);
  useEffect(() => {
    if (offset > 0) applyOffset(offset);
  }, [offset]);

  return { onLayout, onContentSizeChange: (width) => setContentWidth(width) };
}
