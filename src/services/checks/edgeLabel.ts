import type { Path, Position } from '@app-types/geometry';
import type { Piece } from '@app-types/style';
import { computePathLengthMm, flattenPath } from '@services/geometry/paths';
import {
  computeDirection,
  computeDistanceMm,
  moveAlong,
  rotateQuarterTurn,
} from '@services/geometry/vectors';
import { getOutlineWinding } from '@services/grading/outline';
import { BASE_STEP } from '@services/grading/steps';
import { findMinimumBy } from '@utils/arrays';

/**
 * The position `offsetMm` outside the piece, beside the middle of the longest of `paths`, which are
 * slices of its base outline. Null when no path has a length.
 */
export function computeEdgeLabelPosition(
  piece: Piece,
  paths: readonly Path[],
  offsetMm: number,
): Position | null {
  const longestPath = findMinimumBy(paths, (path) => -computePathLengthMm(path));
  if (!longestPath) return null;

  const winding = getOutlineWinding(piece, BASE_STEP);
  const { vertices } = flattenPath(longestPath);
  let remainingMm = computePathLengthMm(longestPath) / 2;
  for (let index = 1; index < vertices.length; index += 1) {
    const start = vertices[index - 1];
    const segmentLengthMm = computeDistanceMm(start, vertices[index]);
    if (remainingMm < segmentLengthMm) {
      const direction = computeDirection(start, vertices[index]);
      const midpoint = moveAlong(start, direction, remainingMm);
      return moveAlong(midpoint, rotateQuarterTurn(direction), -winding * offsetMm);
    }
    remainingMm -= segmentLengthMm;
  }
  return null;
}
