import { useCallback } from 'react';

import { attemptSave } from '@components/shared/feedback/toasts';
import type { StyleEdit } from '@store/openStyleStore';

import { useAppContext } from './useAppContext';

/** Returns a function that stores one undoable edit. On failure it shows why and returns false. */
export function useApplyEdit(): (edit: StyleEdit) => boolean {
  const { openStyleStore } = useAppContext();
  return useCallback(
    (edit) => attemptSave(() => openStyleStore.getState().applyEdit(edit)),
    [openStyleStore],
  );
}
