import type { CreateId, Piece } from '@app-types/style';
import { useApplyEdit } from '@hooks/useApplyEdit';
import { updatePiece } from '@services/editing/treeUpdates';

/** `useApplyEdit` for an edit of one piece. */
export function useEditPiece(
  pieceId: string,
): (edit: (piece: Piece, createId: CreateId) => Piece) => boolean {
  const applyEdit = useApplyEdit();
  return (edit) =>
    applyEdit((tree, createId) => updatePiece(tree, pieceId, (piece) => edit(piece, createId)));
}
