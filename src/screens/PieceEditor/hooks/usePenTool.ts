import { useState, type RefObject } from 'react';

import type { Position } from '@app-types/geometry';
import type { Viewport } from '@app-types/viewport';
import type { CanvasHandle } from '@components/pattern/ZoomableCanvas';
import { useAppContext } from '@hooks/useAppContext';
import { useUnit } from '@hooks/useUnit';
import { MIN_OUTLINE_POINT_COUNT } from '@services/audit/outlineCheck';
import { insertPoint } from '@services/editing/points';
import { snapPosition } from '@services/editing/snapping';
import { computeDistanceMm, ORIGIN } from '@services/geometry/vectors';
import { createPoint } from '@services/records/factories';
import { findPointIndex, listPiecePoints } from '@services/records/lookup';
import { proposePointName } from '@services/validation/names';
import { findTouchedItem } from '@services/viewport/hitTesting';

import { useEditPiece } from './useEditPiece';
import type { SelectionProps } from '../selection';

interface PenTool {
  /** True while the pen is chosen, and while the piece has no point. */
  readonly isDrawing: boolean;
  togglePen(): void;
  handlePenTap(touch: Position, viewport: Viewport): void;
}

/** With the pen, only a tap this close to a point selects it, so that dart legs can be placed. */
const PEN_SELECTION_PIXELS = 9;

/** Adds a point after the selected one at each tap, until a tap on the first point ends the outline. */
export function usePenTool(
  { piece, selectedPoint, onSelectPoint }: SelectionProps,
  canvasRef: RefObject<CanvasHandle | null>,
): PenTool {
  const { createId } = useAppContext().dependencies;
  const unit = useUnit();
  const editPiece = useEditPiece(piece.id);
  const [isPenChosen, setIsPenChosen] = useState(false);
  const isDrawing = isPenChosen || piece.points.length === 0;

  function addPointAt(touch: Position, { center, pixelsPerMm }: Viewport): void {
    const { position } = snapPosition(touch, [...piece.points, ORIGIN], pixelsPerMm, unit);
    const point = createPoint({
      id: createId(),
      name: proposePointName(listPiecePoints(piece).map(({ name }) => name)),
      ...position,
    });
    const previousId =
      selectedPoint && findPointIndex(piece, selectedPoint.id) !== -1
        ? selectedPoint.id
        : undefined;
    if (!editPiece((storedPiece) => insertPoint(storedPiece, point, previousId))) return;
    // A fixed camera keeps the paper still while the outline grows.
    canvasRef.current?.setCamera({ center, pixelsPerMm });
    setIsPenChosen(true);
    onSelectPoint(point.id);
  }

  function finishOutline(): void {
    setIsPenChosen(false);
    onSelectPoint(undefined);
    canvasRef.current?.setCamera(null);
  }

  function handlePenTap(touch: Position, viewport: Viewport): void {
    const { points } = piece;
    const point = findTouchedItem(points, touch, viewport);
    if (!point || computeDistanceMm(point, touch) * viewport.pixelsPerMm > PEN_SELECTION_PIXELS) {
      addPointAt(touch, viewport);
      return;
    }
    const canFinish = points.length >= MIN_OUTLINE_POINT_COUNT && selectedPoint === points.at(-1);
    if (canFinish && point === points[0]) finishOutline();
    else onSelectPoint(point.id);
  }

  return { isDrawing, togglePen: () => setIsPenChosen(!isDrawing), handlePenTap };
}
