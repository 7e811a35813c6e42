import isEqual from 'fast-deep-equal';

import type { Piece } from '@app-types/style';
import ConfirmationDialog from '@components/shared/overlays/ConfirmationDialog';
import { useOpenOverlay } from '@hooks/useOverlay';
import { reorderPoint } from '@services/editing/points';
import { STRAIGHT_EDGE } from '@services/records/factories';
import { formatCount } from '@utils/text';

import { useEditPiece } from './useEditPiece';

function countStraightSeams({ points }: Piece): number {
  return points.filter((point) => isEqual(point.edgeToNext, STRAIGHT_EDGE)).length;
}

/** Returns a function that moves an outline point in the order, and asks first if that resets an edge. */
export function useReorderPoint(piece: Piece): (fromIndex: number, toIndex: number) => void {
  const editPiece = useEditPiece(piece.id);
  const openOverlay = useOpenOverlay();

  return (fromIndex, toIndex) => {
    const reorderedPiece = reorderPoint(piece, fromIndex, toIndex);
    const resetEdgeCount = countStraightSeams(reorderedPiece) - countStraightSeams(piece);
    function saveOrder(): void {
      editPiece(() => reorderedPiece);
    }
    if (resetEdgeCount === 0) {
      saveOrder();
      return;
    }
    openOverlay(
      <ConfirmationDialog
        title={`Reorder ${piece.points[fromIndex].name}?`}
        message={`${formatCount(resetEdgeCount, 'edge')} will join other points, and lose any curve, hem, fold or allowance.`}
        confirmLabel="Reorder"
        onConfirm={saveOrder}
      />,
    );
  };
}
