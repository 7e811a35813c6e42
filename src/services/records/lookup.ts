import type { Piece, Point, StyleTree } from '@app-types/style';
import { sumBy } from '@utils/arrays';
import { memoizeByIdentity } from '@utils/memoize';

export interface LocatedPoint {
  readonly piece: Piece;
  readonly point: Point;
}

export function findPiece(tree: StyleTree, pieceId: string): Piece | undefined {
  return tree.pieces.find((piece) => piece.id === pieceId);
}

/** The index of an outline point, or -1. */
export function findPointIndex(piece: Piece, pointId: string): number {
  return piece.points.findIndex((point) => point.id === pointId);
}

/** The outline points, then the marking points. Each needs a rule and has a unique name. */
export const listPiecePoints = memoizeByIdentity((piece: Piece): readonly Point[] => [
  ...piece.points,
  ...piece.markings.flatMap((marking) => marking.points),
]);

export const listPointsWithoutRule = memoizeByIdentity((piece: Piece): readonly Point[] =>
  listPiecePoints(piece).filter((point) => !point.rule),
);

/** Finds an outline point or a marking point in any piece. */
export function findPoint(tree: StyleTree, pointId: string): LocatedPoint | undefined {
  for (const piece of tree.pieces) {
    const point = listPiecePoints(piece).find(({ id }) => id === pointId);
    if (point) return { piece, point };
  }
  return undefined;
}

export function countCurvePoints(piece: Piece): number {
  return sumBy(listPiecePoints(piece), (point) => point.edgeToNext.curvePoints.length);
}
