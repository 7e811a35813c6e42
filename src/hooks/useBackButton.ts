import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

import { useLayer } from './useOverlay';

/** Handles Android's back button, in place of navigation, while the component's layer is active. */
export function useBackButton(onBack: () => void, isEnabled = true): void {
  const { isActive } = useLayer();
  const handleBack = useEffectEvent((): boolean => {
    if (!isActive()) return false;
    onBack();
    return true;
  });

  useEffect(() => {
    if (!isEnabled) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBack());
    return () => subscription.remove();
  }, [isEnabled]);
}
