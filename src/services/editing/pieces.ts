import type { Position } from '@app-types/geometry';
import type { CreateId, Piece, Point, StyleTree } from '@app-types/style';
import { computeBounds, getBoundsCorners } from '@services/geometry/bounds';
import { transformMovement } from '@services/grading/movement';
import { createPoint } from '@services/records/factories';
import { createUniqueName, formatLetterName } from '@services/validation/names';
import { insertItem, upsertRecord } from '@utils/arrays';
import { removeRoundingError } from '@utils/numbers';

import { copyPiece } from './copies';
import { removeDependentRecords } from './dependentRecords';
import { mapPiecePoints } from './treeUpdates';

export function savePiece(tree: StyleTree, piece: Piece): StyleTree {
  return { ...tree, pieces: upsertRecord(tree.pieces, piece) };
}

export function deletePiece(tree: StyleTree, piece: Piece): StyleTree {
  const pointIds = piece.points.map((point) => point.id);
  return {
    ...removeDependentRecords(tree, pointIds),
    pieces: tree.pieces.filter(({ id }) => id !== piece.id),
  };
}

/** The copy follows the original in the list. */
export function duplicatePiece(tree: StyleTree, piece: Piece, createId: CreateId): StyleTree {
  const name = createUniqueName(
    piece.name,
    tree.pieces.map((other) => other.name),
  );
  const index = tree.pieces.findIndex(({ id }) => id === piece.id);
  return {
    ...tree,
    pieces: insertItem(tree.pieces, index + 1, { ...copyPiece(piece, () => createId()), name }),
  };
}

/** The corners A to D, clockwise from the origin. */
export function createRectanglePoints(
  widthMm: number,
  heightMm: number,
  createId: CreateId,
): Point[] {
  const corners = getBoundsCorners({ minXMm: 0, minYMm: 0, maxXMm: widthMm, maxYMm: heightMm });
  return corners.map((corner, index) =>
    createPoint({ id: createId(), name: formatLetterName(index), ...corner }),
  );
}

/**
 * Applies a linear `transform`, such as a flip or a quarter turn, to the geometry and the rules.
 * The top left of the points' bounds stays where it is.
 */
export function transformPiece(piece: Piece, transform: (vector: Position) => Position): Piece {
  const oldBounds = computeBounds(piece.points);
  const newBounds = computeBounds(piece.points.map(transform));

  function transformPosition<Item extends Position>(item: Item): Item {
    const { xMm, yMm } = transform(item);
    return {
      ...item,
      xMm: removeRoundingError(xMm + oldBounds.minXMm - newBounds.minXMm),
      yMm: removeRoundingError(yMm + oldBounds.minYMm - newBounds.minYMm),
    };
  }

  const { grainline } = piece;
  return {
    ...mapPiecePoints(piece, (point) => ({
      ...transformPosition(point),
      rule: point.rule && { ...point.rule, ...transformMovement(point.rule, transform) },
      edgeToNext: {
        ...point.edgeToNext,
        curvePoints: point.edgeToNext.curvePoints.map(transformPosition),
      },
    })),
    grainline: grainline && {
      start: transformPosition(grainline.start),
      end: transformPosition(grainline.end),
    },
  };
}
