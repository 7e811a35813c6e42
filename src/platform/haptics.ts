import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

import type { Haptics } from '@app-types/dependencies';

export const haptics: Haptics = {
  playLightImpact() {
    impactAsync(ImpactFeedbackStyle.Light).catch(console.warn);
  },
};
