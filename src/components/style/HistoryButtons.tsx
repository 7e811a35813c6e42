import Redo2 from 'lucide-react-native/icons/redo-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import IconButton from '@components/shared/buttons/IconButton';
import { attemptSave } from '@components/shared/feedback/toasts';
import { useAppContext } from '@hooks/useAppContext';

/** Redo takes room only while there is something to redo, and appears without moving Undo. */
export default function HistoryButtons(): ReactElement {
  const { openStyleStore } = useAppContext();
  const { undoEdit, redoEdit } = openStyleStore.getState();
  const canUndo = useStore(openStyleStore, (state) => state.undoStack.length > 0);
  const canRedo = useStore(openStyleStore, (state) => state.redoStack.length > 0);
  return (
    <>
      {canRedo && <IconButton icon={Redo2} label="Redo" onPress={() => attemptSave(redoEdit)} />}
      <IconButton
        icon={Undo2}
        label="Undo"
        disabled={!canUndo}
        onPress={() => attemptSave(undoEdit)}
      />
    </>
  );
}
