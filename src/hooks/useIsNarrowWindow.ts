import { useWindowDimensions } from 'react-native';

import { useTextScale } from './useTextScale';

const MIN_REGULAR_WIDTH = 360;

/** True on a small phone, and on a larger one whose text size leaves as little room. */
export function useIsNarrowWindow(): boolean {
  return useWindowDimensions().width / useTextScale() < MIN_REGULAR_WIDTH;
}
