import isEqual from 'fast-deep-equal';

import type { Piece } from '@app-types/style';
import { showNotice } from '@components/shared/feedback/toasts';
import { reorderPoint } from '@services/editing/points';
import { STRAIGHT_EDGE } from '@services/records/factories';

import { useEditPiece } from './useEditPiece';

function countStraightSeams({ points }: Piece): number {
  return points.filter((point) => isEqual(point.edgeToNext, STRAIGHT_EDGE)).length;
}

/** Returns a function that moves an outline point in the order, and says so if that reset an edge. */
export function useReorderPoint(piece: Piece): (fromIndex: number, toIndex: number) => void {
  const editPiece = useEditPiece(piece.id);
  return (fromIndex, toIndex) => {
    const reorderedPiece = reorderPoint(piece, fromIndex, toIndex);
    const isSaved = editPiece(() => reorderedPiece);
    if (isSaved && countStraightSeams(reorderedPiece) > countStraightSeams(piece)) {
      showNotice('Edges that now join other points became straight seams. Undo brings them back.');
    }
  };
}
