import { useRef } from 'react';

import type { PickedFile } from '@app-types/files';
import { showFailure } from '@components/shared/feedback/toasts';

import { useAppContext } from './useAppContext';

/** Returns a function that opens the system file picker. `onPick` runs unless the user cancels. */
export function usePickFiles(): (onPick: (files: readonly PickedFile[]) => void) => Promise<void> {
  const { dependencies } = useAppContext();
  const isPickingRef = useRef(false);

  return async (onPick) => {
    if (isPickingRef.current) return;
    isPickingRef.current = true;
    try {
      const files = await dependencies.files.pickFiles();
      if (files.length > 0) onPick(files);
    } catch (error) {
      showFailure(error, 'Could not open the file');
    } finally {
      isPickingRef.current = false;
    }
  };
}
