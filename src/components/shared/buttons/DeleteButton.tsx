import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { useApplyEdit } from '@hooks/useApplyEdit';
import { useLayer, useOpenOverlay } from '@hooks/useOverlay';
import type { StyleEdit } from '@store/openStyleStore';

import Button from './Button';
import ConfirmationDialog from '../overlays/ConfirmationDialog';

interface Props {
  label: string;
  question: string;
  /** Says what goes with the record. */
  consequence: string;
  confirmLabel?: string;
  edit: StyleEdit;
}

/** Asks, then applies the deletion and closes the sheet that the button is in. */
export default function DeleteButton({
  label,
  question,
  consequence,
  confirmLabel = 'Delete',
  edit,
}: Props): ReactElement {
  const openOverlay = useOpenOverlay();
  const applyEdit = useApplyEdit();
  const { closeLayer } = useLayer();

  function deleteRecord(): void {
    if (applyEdit(edit)) closeLayer();
  }
  function confirmDeletion(): void {
    openOverlay(
      <ConfirmationDialog
        title={question}
        message={consequence}
        confirmLabel={confirmLabel}
        onConfirm={deleteRecord}
      />,
    );
  }
  return (
    <Button label={label} icon={Trash} variant="dangerTinted" isCompact onPress={confirmDeletion} />
  );
}
