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
  const baseFraction = (sizes.findIndex(({ step }) => step === BASE_STEP) + 0.5) / sizes.length;
  const viewWidth = viewSize?.width ?? Infinity;
  // A base size that is well in view already leaves the list at its start.
  const offset =
    baseFraction * contentWidth > 0.6 * viewWidth ? baseFraction * contentWidth - viewWidth / 2 : 0;

  const applyOffset = useEffectEvent(scrollToOffset);
  useEffect(() => {
    if (offset > 0) applyOffset(offset);
  }, [offset]);

  return { onLayout, onContentSizeChange: (width) => setContentWidth(width) };
}
