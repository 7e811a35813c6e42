import type { StoreApi } from 'zustand';

import type { AppDependencies } from '@app-types/dependencies';

import { createImportStore, type ImportState } from './importStore';
import { createOpenStyleStore, type OpenStyleState } from './openStyleStore';
import { createOverlayStore, type OverlayState } from './overlayStore';
import { createSettingsStore, type SettingsState } from './settingsStore';
import { createStyleListStore, type StyleListState } from './styleListStore';

export interface AppStores {
  readonly settingsStore: StoreApi<SettingsState>;
  readonly styleListStore: StoreApi<StyleListState>;
  readonly openStyleStore: StoreApi<OpenStyleState>;
  readonly importStore: StoreApi<ImportState>;
  readonly overlayStore: StoreApi<OverlayState>;
}

/** Rejects when the database cannot be opened, migrated or read. */
export async function openAppStores(
  dependencies: Pick<AppDependencies, 'openRepositories' | 'createId' | 'getCurrentDate'>,
): Promise<AppStores> {
  const { styles, settings } = await dependencies.openRepositories();
  const openStyleStore = createOpenStyleStore(styles, dependencies);
  return {
    settingsStore: createSettingsStore(settings),
    styleListStore: createStyleListStore(styles, openStyleStore, dependencies),
    openStyleStore,
    importStore: createImportStore(),
    overlayStore: createOverlayStore(),
  };
}
