import type { Position } from '@app-types/geometry';
import type { CurvePoint, Edge, Piece, Point } from '@app-types/style';
import { findNearestSegment } from '@services/geometry/polygons';
import { getCyclicItem, insertItem, replaceItem } from '@utils/arrays';

export function replaceCurvePoints(point: Point, curvePoints: readonly CurvePoint[]): Point {
  return { ...point, edgeToNext: { ...point.edgeToNext, curvePoints } };
}

export function updateEdge(piece: Piece, edgeIndex: number, fields: Partial<Edge>): Piece {
  const point = piece.points[edgeIndex];
  return {
    ...piece,
    points: replaceItem(piece.points, edgeIndex, {
      ...point,
      edgeToNext: { ...point.edgeToNext, ...fields },
    }),
  };
}

/** The number of the edge's curve points that come before `position` along the edge. */
export function countCurvePointsBefore(
  points: readonly Point[],
  edgeIndex: number,
  position: Position,
): number {
  const start = points[edgeIndex];
  const knots = [start, ...start.edgeToNext.curvePoints, getCyclicItem(points, edgeIndex + 1)];
  return findNearestSegment(position, knots, false).segmentIndex;
}

/** The edge's curve points with one more at `position`, in its order along the edge. */
export function insertCurvePoint(
  piece: Piece,
  edgeIndex: number,
  position: Position,
): CurvePoint[] {
  const { curvePoints } = piece.points[edgeIndex].edgeToNext;
  return insertItem(
    curvePoints,
    countCurvePointsBefore(piece.points, edgeIndex, position),
    position,
  );
}
