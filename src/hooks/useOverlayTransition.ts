import { useLayoutEffect } from 'react';
import {
  Easing,
  type SharedValue,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import { durationsMs } from '@theme/theme';

import { useLayer } from './useOverlay';

/**
 * A value that animates from 0 to 1 when the overlay opens, and back when it closes. Reanimated
 * skips the animation under the system's reduce-motion setting.
 */
export function useOverlayTransition(enterDelayMs = 0): SharedValue<number> {
  const { isClosing } = useLayer();
  const visibility = useSharedValue(0);

  useLayoutEffect(() => {
    const timing = { duration: durationsMs.overlay, easing: Easing.out(Easing.cubic) };
    visibility.set(
      isClosing ? withTiming(0, timing) : withDelay(enterDelayMs, withTiming(1, timing)),
    );
  }, [visibility, isClosing, enterDelayMs]);
  return visibility;
}
