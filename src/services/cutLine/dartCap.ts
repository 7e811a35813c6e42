import type { Position } from '@app-types/geometry';
import type { Piece } from '@app-types/style';
import { computeIntersectionFraction, reflectSegment } from '@services/geometry/lines';
import {
  addVectors,
  computeDirection,
  computeDistanceMm,
  moveAlong,
  ORIGIN,
} from '@services/geometry/vectors';
import { type Dart, getAdjoiningSeams } from '@services/grading/findDarts';
import { gradePiece } from '@services/grading/gradePiece';

/**
 * The position on a dart's center line at which the two halves of its cap meet. A folded dart lies
 * under the seam on the side to which it is pressed, so its cap is that seam mirrored across the
 * leg. The side that needs more cloth is used, which serves both directions.
 */
export function computeCapApex(piece: Piece, step: number, dart: Dart): Position {
  const tip = gradePiece(piece, step).outline.points[dart.tipIndex];
  const seams = getAdjoiningSeams(piece, step, dart);
  const opening = { start: seams[0].start, end: seams[1].start };
  const axisDirection = computeDirection(
    ORIGIN,
    addVectors(computeDirection(tip, opening.start), computeDirection(tip, opening.end)),
  );
  const axis = { start: tip, end: addVectors(tip, axisDirection) };

  const openingDistanceMm = computeIntersectionFraction(axis, opening) ?? 0;
  const seamDistancesMm = seams.map((seam) => {
    const mirroredSeam = reflectSegment(seam, { start: tip, end: seam.start });
    return computeIntersectionFraction(axis, mirroredSeam) ?? 0;
  });
  const apexDistanceMm = Math.max(openingDistanceMm, ...seamDistancesMm);
  const maxDistanceMm = openingDistanceMm + computeDistanceMm(opening.start, opening.end);
  return moveAlong(tip, axisDirection, Math.min(apexDistanceMm, maxDistanceMm));
}
