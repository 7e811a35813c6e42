import type { PathNode, Position } from '@app-types/geometry';
import type { GradedPath, GradedPiece } from '@app-types/grading';
import type { Piece, Point } from '@app-types/style';
import { createSimilarityTransform } from '@services/geometry/similarity';
import { fitNaturalSpline, fitPeriodicSpline } from '@services/geometry/spline';
import { memoizeByIdentity } from '@utils/memoize';

import { applyMovement, NO_MOVEMENT } from './movement';
import { getPathTopology } from './pathTopology';

/** The only implementation of grading. Every drawing, length, check and export reads its result. */
export const gradePiece = memoizeByIdentity((piece: Piece, step: number): GradedPiece => ({
  outline: gradePath(piece.points, true, step),
  markings: piece.markings.map((marking) => gradePath(marking.points, marking.isClosed, step)),
}));

/** A point without a rule stays at its base position. */
export function gradePoint(point: Point, step: number): Position {
  return applyMovement(point, point.rule ?? NO_MOVEMENT, step);
}

function gradePath(basePoints: readonly Point[], isClosed: boolean, step: number): GradedPath {
  const { nodeCount, pointNodeIndexes, curvedSpans, isPeriodic } = getPathTopology(
    basePoints,
    isClosed,
  );
  const points = basePoints.map((point) => gradePoint(point, step));
  if (nodeCount === points.length && curvedSpans.length === 0) {
    return { nodes: points, isClosed, points, pointNodeIndexes };
  }

  const nodes: PathNode[] = [];
  basePoints.forEach((basePoint, index) => {
    nodes.push(points[index]);
    const { curvePoints } = basePoint.edgeToNext;
    if (curvePoints.length === 0 || nodes.length === nodeCount) return;
    const nextIndex = (index + 1) % points.length;
    const transform = createSimilarityTransform(
      { start: basePoint, end: basePoints[nextIndex] },
      { start: points[index], end: points[nextIndex] },
    );
    curvePoints.forEach((curvePoint) => nodes.push(transform(curvePoint)));
  });

  const fitSpline = isPeriodic ? fitPeriodicSpline : fitNaturalSpline;
  for (const nodeIndexes of curvedSpans) {
    const knots = nodeIndexes.map((nodeIndex) => nodes[nodeIndex]);
    fitSpline(knots).forEach((controlsToNext, index) => {
      nodes[nodeIndexes[index]] = { xMm: knots[index].xMm, yMm: knots[index].yMm, controlsToNext };
    });
  }
  return { nodes, isClosed, points, pointNodeIndexes };
}
