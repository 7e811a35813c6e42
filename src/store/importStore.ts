import { createStore, type StoreApi } from 'zustand';

import type { PickedFile } from '@app-types/files';

/** Passes the picked files to the import screen, since route parameters must be serializable. */
export interface ImportState {
  readonly pickedFiles: readonly PickedFile[];
  setPickedFiles(pickedFiles: readonly PickedFile[]): void;
}

export function createImportStore(): StoreApi<ImportState> {
  return createStore((set) => ({
    pickedFiles: [],
    setPickedFiles: (pickedFiles) => set({ pickedFiles }),
  }));
}
