import type { Position } from '@app-types/geometry';
import {
  computeIntersectionFraction,
  computeSignedLineDistanceMm,
  reflectAcrossLine,
} from '@services/geometry/lines';
import { CONTACT_TOLERANCE_MM } from '@services/geometry/tolerance';
import {
  addVectors,
  computeDirection,
  computeDistanceMm,
  moveAlong,
  ORIGIN,
} from '@services/geometry/vectors';
import { getCyclicItem, listCyclicIndexes } from '@utils/arrays';

import type { SeamVertex } from './seamRing';

/** Ring indexes of a dart's tip and of the two corners at which its legs meet the seam. */
interface Dart {
  readonly startIndex: number;
  readonly tipIndex: number;
  readonly endIndex: number;
}

/**
 * Replaces the legs of each dart of a clockwise ring with a cap across its opening. Each half of
 * the cap takes the allowance and finish of the seam that it continues.
 */
export function capDarts(ring: readonly SeamVertex[]): SeamVertex[] {
  const vertices: (SeamVertex | null)[] = [...ring];
  for (const dart of findDarts(ring)) {
    const { startIndex, tipIndex, endIndex } = dart;
    const { allowanceMm, finish } = getCyclicItem(ring, startIndex - 1);
    for (const index of listCyclicIndexes(startIndex, endIndex, ring.length)) {
      vertices[index] = null;
    }
    vertices[startIndex] = { ...ring[startIndex], allowanceMm, finish };
    vertices[tipIndex] = { ...ring[endIndex], ...computeCapApex(ring, dart) };
  }
  return vertices.filter((vertex) => vertex !== null);
}

/** A dart tip that points out of the piece is treated as an ordinary corner. */
function findDarts(ring: readonly SeamVertex[]): Dart[] {
  const cornerIndexes = [...ring.keys()].filter((index) => ring[index].kind !== 'smooth');
  return cornerIndexes
    .map((tipIndex, index) => ({
      startIndex: getCyclicItem(cornerIndexes, index - 1),
      tipIndex,
      endIndex: getCyclicItem(cornerIndexes, index + 1),
    }))
    .filter(({ startIndex, tipIndex, endIndex }) => {
      const opening = { start: ring[startIndex], end: ring[endIndex] };
      return (
        ring[tipIndex].kind === 'dartTip' &&
        opening.start.kind === 'corner' &&
        opening.end.kind === 'corner' &&
        computeSignedLineDistanceMm(ring[tipIndex], opening) > CONTACT_TOLERANCE_MM
      );
    });
}

/**
 * A folded dart lies under the seam on the side to which it is pressed, so its cap is that seam
 * mirrored across the leg. The side that needs more cloth is used, which serves both directions.
 */
function computeCapApex(ring: readonly SeamVertex[], dart: Dart): Position {
  const tip = ring[dart.tipIndex];
  const opening = { start: ring[dart.startIndex], end: ring[dart.endIndex] };
  const axisDirection = computeDirection(
    ORIGIN,
    addVectors(computeDirection(tip, opening.start), computeDirection(tip, opening.end)),
  );
  const axis = { start: tip, end: addVectors(tip, axisDirection) };

  function computeMirroredSeamDistanceMm(legEnd: Position, seamVertex: Position): number {
    const mirroredVertex = reflectAcrossLine(seamVertex, { start: tip, end: legEnd });
    return computeIntersectionFraction(axis, { start: legEnd, end: mirroredVertex }) ?? 0;
  }

  const openingDistanceMm = computeIntersectionFraction(axis, opening) ?? 0;
  const apexDistanceMm = Math.max(
    openingDistanceMm,
    computeMirroredSeamDistanceMm(opening.start, getCyclicItem(ring, dart.startIndex - 1)),
    computeMirroredSeamDistanceMm(opening.end, getCyclicItem(ring, dart.endIndex + 1)),
  );
  const maxDistanceMm = openingDistanceMm + computeDistanceMm(opening.start, opening.end);
  return moveAlong(tip, axisDirection, Math.min(apexDistanceMm, maxDistanceMm));
}
