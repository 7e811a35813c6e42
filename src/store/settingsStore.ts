import { createStore, type StoreApi } from 'zustand';

import type { SettingsRepository } from '@app-types/repositories';
import type { LengthUnit, Settings } from '@app-types/settings';

const DEFAULT_SETTINGS: Settings = { unit: 'mm' };

export interface SettingsState extends Settings {
  saveUnit(unit: LengthUnit): void;
}

export function createSettingsStore(repository: SettingsRepository): StoreApi<SettingsState> {
  return createStore((set) => ({
    ...(repository.loadSettings() ?? DEFAULT_SETTINGS),

    saveUnit(unit) {
      repository.saveSettings({ unit });
      set({ unit });
    },
  }));
}
