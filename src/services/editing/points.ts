import type { Position } from '@app-types/geometry';
import type { Edge, Notch, Piece, Point, StyleTree } from '@app-types/style';
import { createSimilarityTransform } from '@services/geometry/similarity';
import { STRAIGHT_EDGE } from '@services/records/factories';
import { getCyclicItem, insertItem, removeItem } from '@utils/arrays';

import { removeDependentRecords } from './dependentRecords';
import { countCurvePointsBefore, replaceCurvePoints } from './edges';
import { findPointPath, replacePathPoints } from './pointPaths';
import { updatePiece, updatePoint } from './treeUpdates';

/**
 * Inserts `point` after the point `previousId`, or by default at the end of the outline. It splits
 * that edge: both halves keep the edge's finish and allowance, and share its curve points.
 */
export function insertPoint(piece: Piece, point: Point, previousId?: string): Piece {
  const path = findPointPath(piece, previousId);
  if (path.points.length === 0) return replacePathPoints(piece, path, [point]);

  const previousIndex = path.points.findLastIndex(
    ({ id }) => previousId === undefined || id === previousId,
  );
  const previous = path.points[previousIndex];
  const { curvePoints } = previous.edgeToNext;
  const splitIndex = countCurvePointsBefore(path.points, previousIndex, point);
  const points = [...path.points];
  points.splice(
    previousIndex,
    1,
    replaceCurvePoints(previous, curvePoints.slice(0, splitIndex)),
    replaceCurvePoints(
      { ...point, edgeToNext: previous.edgeToNext },
      curvePoints.slice(splitIndex),
    ),
  );
  return replacePathPoints(piece, path, points);
}

/** The curve points of the two adjoining edges follow, as they do in grading. */
export function movePoint(piece: Piece, pointId: string, { xMm, yMm }: Position): Piece {
  const path = findPointPath(piece, pointId);
  function getMovedPoint(point: Point): Point {
    const isMoved = point.id === pointId && (point.xMm !== xMm || point.yMm !== yMm);
    return isMoved ? { ...point, xMm, yMm } : point;
  }

  const points = path.points.map((start, index) => {
    const end = getCyclicItem(path.points, index + 1);
    const movedChord = { start: getMovedPoint(start), end: getMovedPoint(end) };
    if (movedChord.start === start && movedChord.end === end) return start;
    const transform = createSimilarityTransform({ start, end }, movedChord);
    const curvePoints = start.edgeToNext.curvePoints.map((curvePoint) => ({
      ...curvePoint,
      ...transform(curvePoint),
    }));
    return replaceCurvePoints(movedChord.start, curvePoints);
  });
  return replacePathPoints(piece, path, points);
}

/** Moves an outline point in the order. An edge that then joins other points becomes a plain seam. */
export function reorderPoint(piece: Piece, fromIndex: number, toIndex: number): Piece {
  const oldNextPoints = new Map(
    piece.points.map((point, index) => [point, getCyclicItem(piece.points, index + 1)]),
  );
  const reorderedPoints = insertItem(
    removeItem(piece.points, fromIndex),
    toIndex,
    piece.points[fromIndex],
  );
  const points = reorderedPoints.map((point, index) =>
    oldNextPoints.get(point) === getCyclicItem(reorderedPoints, index + 1)
      ? point
      : { ...point, edgeToNext: STRAIGHT_EDGE },
  );
  return { ...piece, points };
}

export function setNotch(piece: Piece, pointId: string, notch: Notch | null): Piece {
  return updatePoint(piece, pointId, (point) => ({ ...point, notch }));
}

/** Also deletes the point's rule and notch, and the seams and measurements that end at it. */
export function deletePoint(tree: StyleTree, pieceId: string, pointId: string): StyleTree {
  return updatePiece(removeDependentRecords(tree, [pointId]), pieceId, (piece) => {
    const path = findPointPath(piece, pointId);
    const index = path.points.findIndex(({ id }) => id === pointId);
    const previous = getCyclicItem(path.points, index - 1);
    const isOpenEnd = !path.isClosed && (index === 0 || index === path.points.length - 1);
    const edgeToNext = isOpenEnd
      ? STRAIGHT_EDGE
      : mergeEdges(previous.edgeToNext, path.points[index].edgeToNext);
    const points = removeItem(path.points, index).map((point) =>
      point === previous ? { ...point, edgeToNext } : point,
    );
    return replacePathPoints(piece, path, points);
  });
}

/** The merged edge keeps a finish or an allowance only when both edges have it. */
function mergeEdges(first: Edge, second: Edge): Edge {
  return {
    curvePoints: [...first.curvePoints, ...second.curvePoints],
    finish: first.finish === second.finish ? first.finish : STRAIGHT_EDGE.finish,
    allowanceMm: first.allowanceMm === second.allowanceMm ? first.allowanceMm : null,
  };
}
