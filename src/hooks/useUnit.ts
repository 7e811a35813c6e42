import { useStore } from 'zustand';

import type { LengthUnit } from '@app-types/settings';

import { useAppContext } from './useAppContext';

export function useUnit(): LengthUnit {
  return useStore(useAppContext().settingsStore, (state) => state.unit);
}
