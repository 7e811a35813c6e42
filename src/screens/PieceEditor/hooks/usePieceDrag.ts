import { useRef, useState } from 'react';

import type { Position } from '@app-types/geometry';
import type { Piece } from '@app-types/style';
import type { Viewport } from '@app-types/viewport';
import type { CanvasDragHandler } from '@components/pattern/useCanvasGestures';
import { useAppContext } from '@hooks/useAppContext';
import { useUnit } from '@hooks/useUnit';
import { type DragTarget, findDragTarget } from '@services/editing/dragging';
import { type SnappedPosition, snapPosition } from '@services/editing/snapping';
import { addVectors, subtractVectors } from '@services/geometry/vectors';
import { listPiecePoints } from '@services/records/lookup';
import { getTouchRadiusMm } from '@services/viewport/hitTesting';

import { useEditPiece } from './useEditPiece';

/** A drag in progress. Nothing is stored until it ends, so a whole drag is one undo step. */
export interface ActiveDrag extends SnappedPosition {
  readonly target: DragTarget;
  readonly piece: Piece;
}

export function usePieceDrag(
  piece: Piece,
  onSelectPoint: (pointId: string | undefined) => void,
): [ActiveDrag | null, CanvasDragHandler] {
  const { haptics } = useAppContext().dependencies;
  const unit = useUnit();
  const editPiece = useEditPiece(piece.id);
  const touchDownRef = useRef<{ target: DragTarget; touch: Position } | null>(null);
  const [activeDrag, setActiveDrag] = useState<ActiveDrag | null>(null);

  function computeDrag(touch: Position, { pixelsPerMm }: Viewport): ActiveDrag | null {
    if (!touchDownRef.current) return null;
    const { target, touch: firstTouch } = touchDownRef.current;
    const grainlineEnds = piece.grainline ? [piece.grainline.start, piece.grainline.end] : [];
    const anchors = target.isAligning ? [...listPiecePoints(piece), ...grainlineEnds] : [];
    const snapped = snapPosition(
      addVectors(target.position, subtractVectors(touch, firstTouch)),
      anchors,
      pixelsPerMm,
      unit,
    );
    return { ...snapped, target, piece: target.moveTo(snapped.position) };
  }

  const dragHandler: CanvasDragHandler = {
    prepareDrag(touch, viewport) {
      const target = findDragTarget(piece, touch, getTouchRadiusMm(viewport));
      touchDownRef.current = target ? { target, touch } : null;
      return target !== undefined;
    },
    updateDrag(touch, viewport) {
      const drag = computeDrag(touch, viewport);
      setActiveDrag(drag);
      onSelectPoint(drag?.target.pointId);
    },
    finishDrag(touch, viewport) {
      const drag = touch && computeDrag(touch, viewport);
      setActiveDrag(null);
      if (drag && editPiece(() => drag.piece)) haptics.playLightImpact();
    },
  };
  return [activeDrag, dragHandler];
}
