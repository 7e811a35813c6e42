import type { LineSegment, Position } from '@app-types/geometry';
import type { CurvePoint } from '@app-types/style';
import { computeMaxDistanceMm } from '@services/geometry/segmentIndex';
import { createSimilarityTransform } from '@services/geometry/similarity';
import { FLATTENING_TOLERANCE_MM } from '@services/geometry/tolerance';
import { computeDistanceMm } from '@services/geometry/vectors';

/** An edge in the base size: its chord and the curve points between the chord's ends. */
export interface EdgeShape extends LineSegment {
  readonly curvePoints: readonly CurvePoint[];
}

/**
 * How far the curve points of an edge moved, or null when the curve was not edited. Curve points
 * that stayed in position, or only followed a moved end of the edge, do not count as edited.
 */
export function computeCurveMovementMm(before: EdgeShape, after: EdgeShape): number | null {
  if (before.curvePoints.length !== after.curvePoints.length) {
    return Math.max(computeMaxDeviationMm(before, after), computeMaxDeviationMm(after, before));
  }
  if (after.curvePoints.length === 0) return null;

  const transformedPoints = before.curvePoints.map(createSimilarityTransform(before, after));
  const movementMm = Math.min(
    computeMaxDisplacementMm(before.curvePoints, after.curvePoints),
    computeMaxDisplacementMm(transformedPoints, after.curvePoints),
  );
  const hasSameCorners = after.curvePoints.every(
    ({ isCorner }, index) => isCorner === before.curvePoints[index].isCorner,
  );
  return hasSameCorners && movementMm < FLATTENING_TOLERANCE_MM ? null : movementMm;
}

function computeMaxDisplacementMm(first: readonly Position[], second: readonly Position[]): number {
  return first.reduce(
    (maxMm, position, index) => Math.max(maxMm, computeDistanceMm(position, second[index])),
    0,
  );
}

/** The largest distance from a curve point of `edge` to the polyline through `otherEdge`. */
function computeMaxDeviationMm(edge: EdgeShape, otherEdge: EdgeShape): number {
  const polyline = [otherEdge.start, ...otherEdge.curvePoints, otherEdge.end];
  return computeMaxDistanceMm(edge.curvePoints, polyline, false);
}
