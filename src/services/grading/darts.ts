import type { Position } from '@app-types/geometry';
import type { Piece, PointKind } from '@app-types/style';
import { computeSignedLineDistanceMm } from '@services/geometry/lines';
import { computeWinding } from '@services/geometry/polygons';
import { CONTACT_TOLERANCE_MM } from '@services/geometry/tolerance';
import { getCyclicItem } from '@utils/arrays';
import { memoizeByIdentity } from '@utils/memoize';

import { flattenOutline } from './outline';
import { BASE_STEP } from './steps';

/** The indexes of a dart's tip and of the two corners at which its legs meet the seam. */
export interface Dart {
  readonly startIndex: number;
  readonly tipIndex: number;
  readonly endIndex: number;
}

/**
 * `winding` is 1 for a clockwise `ring` and -1 for a counterclockwise one. A dart tip that points
 * out of the ring is treated as an ordinary corner.
 */
export function findDarts(
  ring: readonly (Position & { kind: PointKind })[],
  winding: number,
): Dart[] {
  const cornerIndexes = [...ring.keys()].filter((index) => ring[index].kind !== 'smooth');
  return cornerIndexes.flatMap((tipIndex, index) => {
    if (ring[tipIndex].kind !== 'dartTip') return [];
    const startIndex = getCyclicItem(cornerIndexes, index - 1);
    const endIndex = getCyclicItem(cornerIndexes, index + 1);
    const opening = { start: ring[startIndex], end: ring[endIndex] };
    const depthMm = winding * computeSignedLineDistanceMm(ring[tipIndex], opening);
    const isBetweenCorners = opening.start.kind === 'corner' && opening.end.kind === 'corner';
    return isBetweenCorners && depthMm > CONTACT_TOLERANCE_MM
      ? [{ startIndex, tipIndex, endIndex }]
      : [];
  });
}

/** The darts of the base outline, as point indexes. */
export const findPieceDarts = memoizeByIdentity((piece: Piece): Dart[] => {
  if (!piece.points.some((point) => point.kind === 'dartTip')) return [];
  return findDarts(piece.points, computeWinding(flattenOutline(piece, BASE_STEP).vertices));
});
