import type { Bounds, Position } from '@app-types/geometry';
import type { LineKind } from '@app-types/grading';
import type { Piece } from '@app-types/style';
import { getHeightMm, getWidthMm, mergeBounds, translateBounds } from '@services/geometry/bounds';
import { findMinimumBy } from '@utils/arrays';
import { mapAsTask, type Task } from '@utils/task';

import { computePieceBounds } from './pieceDrawing';

export const PIECE_GAP_MM = 20;
/** Leaves room for a name under each piece. */
export const ROW_GAP_MM = 80;

export interface PiecePlacement {
  readonly piece: Piece;
  /** From the piece's coordinates to the nest's. It is the same for all sizes. */
  readonly translation: Position;
  /** In nest coordinates, over all sizes. */
  readonly bounds: Bounds;
}

export interface NestLayout {
  readonly placements: readonly PiecePlacement[];
  readonly bounds: Bounds;
}

/**
 * Lays out the pieces that have points side by side; the first keeps its own coordinates. Given the
 * `aspectRatio` (width over height) of a viewport, it wraps them into the rows that fill it best.
 */
export function* layOutNest(
  pieces: readonly Piece[],
  steps: readonly number[],
  lineKind: LineKind,
  aspectRatio?: number,
): Task<NestLayout> {
  const items = yield* mapAsTask(
    pieces.filter((piece) => piece.points.length > 0),
    (piece) => ({ piece, bounds: computePieceBounds(piece, steps, lineKind) }),
  );
  const singleRow = arrangeInRows(items, items.length);
  if (aspectRatio === undefined) return singleRow;

  const candidates = items.map((_, index) => arrangeInRows(items, index + 1));
  const bestLayout = findMinimumBy(candidates, ({ bounds }) =>
    Math.max(getWidthMm(bounds), getHeightMm(bounds) * aspectRatio),
  );
  return bestLayout ?? singleRow;
}

function arrangeInRows(
  items: readonly Pick<PiecePlacement, 'piece' | 'bounds'>[],
  columnCount: number,
): NestLayout {
  const leftMm = items[0]?.bounds.minXMm ?? 0;
  let nextRowTopMm = items[0]?.bounds.minYMm ?? 0;
  let xMm = leftMm;
  let yMm = nextRowTopMm;

  const placements = items.map(({ piece, bounds: pieceBounds }, index) => {
    if (index % columnCount === 0) {
      xMm = leftMm;
      yMm = nextRowTopMm;
    }
    const translation = { xMm: xMm - pieceBounds.minXMm, yMm: yMm - pieceBounds.minYMm };
    const bounds = translateBounds(pieceBounds, translation);
    xMm = bounds.maxXMm + PIECE_GAP_MM;
    nextRowTopMm = Math.max(nextRowTopMm, bounds.maxYMm + ROW_GAP_MM);
    return { piece, translation, bounds };
  });
  return { placements, bounds: mergeBounds(placements.map((placement) => placement.bounds)) };
}
