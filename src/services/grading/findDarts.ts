import type { LineSegment } from '@app-types/geometry';
import type { Piece } from '@app-types/style';
import { computeSignedLineDistanceMm, reflectSegment } from '@services/geometry/lines';
import { flattenPath } from '@services/geometry/paths';
import { CONTACT_TOLERANCE_MM } from '@services/geometry/tolerance';
import { addVectors, interpolatePositions, subtractVectors } from '@services/geometry/vectors';
import { listCyclicIndexes } from '@utils/arrays';
import { memoizeByIdentity } from '@utils/memoize';

import { gradePiece } from './gradePiece';
import { computePointTangents, getOutlineWinding, sliceOutline } from './outline';
import { BASE_STEP } from './steps';

/** The point indexes of a dart's tip and of the two corners at which its legs meet the seam. */
export interface Dart {
  readonly startIndex: number;
  readonly tipIndex: number;
  readonly endIndex: number;
}

/** A leg continues through each point at which the outline turns away from the dart by less. */
const MIN_LEG_END_TURN_DEGREES = 10;

/** The darts of the base outline that have two legs. */
export const findPieceDarts = memoizeByIdentity((piece: Piece): Dart[] =>
  findDarts(piece, BASE_STEP).filter((dart) => !isCenteredOnFold(dart)),
);

/** The darts at `step`. A dart tip that points out of the piece is an ordinary corner. */
export const findDarts = memoizeByIdentity((piece: Piece, step: number): Dart[] =>
  listTipIndexes(piece)
    .map((tipIndex) => ({
      startIndex: findLegEndIndex(piece, step, tipIndex, -1),
      tipIndex,
      endIndex: findLegEndIndex(piece, step, tipIndex, 1),
    }))
    .filter((dart) => hasOpening(piece, step, dart)),
);

/** The tangent of the seam on each side, from the end of the leg away from the dart. */
export function getAdjoiningSeams(
  piece: Piece,
  step: number,
  dart: Dart,
): [LineSegment, LineSegment] {
  const { startIndex, tipIndex, endIndex } = dart;
  const { points } = gradePiece(piece, step).outline;
  const { incoming } = computePointTangents(piece, step, startIndex);
  const { outgoing } = computePointTangents(piece, step, endIndex);
  const before = { start: points[startIndex], end: subtractVectors(points[startIndex], incoming) };
  const after = { start: points[endIndex], end: addVectors(points[endIndex], outgoing) };

  // A dart that is centered on a fold has its second leg in the mirrored half of the piece.
  if (startIndex === tipIndex) return [reflectSegment(after, before), after];
  if (endIndex === tipIndex) return [before, reflectSegment(before, after)];
  return [before, after];
}

/** The outline has only one leg of such a dart; its other end is the tip itself. */
function isCenteredOnFold({ startIndex, tipIndex, endIndex }: Dart): boolean {
  return startIndex === tipIndex || endIndex === tipIndex;
}

const listTipIndexes = memoizeByIdentity(({ points }: Piece): number[] =>
  [...points.keys()].filter((index) => points[index].kind === 'dartTip'),
);

function findLegEndIndex(piece: Piece, step: number, tipIndex: number, direction: 1 | -1): number {
  const { points } = piece;
  let index = tipIndex;
  do {
    const nextIndex = (index + direction + points.length) % points.length;
    if (points[direction > 0 ? index : nextIndex].edgeToNext.finish === 'fold') break;
    index = nextIndex;
  } while (
    points[index].kind !== 'dartTip' &&
    computePointTangents(piece, step, index).turnDegrees < MIN_LEG_END_TURN_DEGREES
  );
  return index;
}

/** True when a line between the ends of the legs closes the dart and cuts off none of the piece. */
function hasOpening(piece: Piece, step: number, dart: Dart): boolean {
  const { startIndex, tipIndex, endIndex } = dart;
  const endsAtOtherTip = [startIndex, endIndex].some(
    (index) => index !== tipIndex && piece.points[index].kind === 'dartTip',
  );
  if (startIndex === endIndex || endsAtOtherTip) return false;

  const { turnDegrees } = computePointTangents(piece, step, tipIndex);
  const pointsInward = isCenteredOnFold(dart) ? turnDegrees > 0 : turnDegrees < 0;
  if (!pointsInward) return false;

  const tip = gradePiece(piece, step).outline.points[tipIndex];
  const [before, after] = getAdjoiningSeams(piece, step, dart);
  const opening = { start: before.start, end: after.start };
  const winding = getOutlineWinding(piece, step);
  if (winding * computeSignedLineDistanceMm(tip, opening) <= CONTACT_TOLERANCE_MM) return false;

  const { vertices } = flattenPath(sliceOutline(piece, step, startIndex, endIndex));
  function areLegsInside(line: LineSegment): boolean {
    return vertices.every(
      (vertex) => winding * computeSignedLineDistanceMm(vertex, line) > -CONTACT_TOLERANCE_MM,
    );
  }
  if (!isCenteredOnFold(dart)) return areLegsInside(opening);

  const middle = interpolatePositions(opening.start, opening.end, 0.5);
  const foldLine =
    startIndex === tipIndex ? { start: tip, end: middle } : { start: middle, end: tip };
  return areLegsInside(opening) && areLegsInside(foldLine);
}

/** The edge indexes of both legs, for each dart. */
export function listDartEdgeIndexes(piece: Piece): number[][] {
  return findPieceDarts(piece).map(({ startIndex, endIndex }) =>
    listCyclicIndexes(startIndex, endIndex, piece.points.length),
  );
}
