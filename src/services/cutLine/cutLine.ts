import type { LineSegment, Path, Position } from '@app-types/geometry';
import type { Piece } from '@app-types/style';
import { removeInnerLoops } from '@services/geometry/innerLoops';
import { computeSignedLineDistanceMm } from '@services/geometry/lines';
import { clipToHalfPlane, removeRepeatedVertices } from '@services/geometry/polygons';
import { CONTACT_TOLERANCE_MM } from '@services/geometry/tolerance';
import { computeOuterUnion } from '@services/geometry/union';
import { findDarts } from '@services/grading/findDarts';
import { getFoldLines } from '@services/grading/folds';
import { gradePiece } from '@services/grading/gradePiece';
import { getCyclicItem } from '@utils/arrays';
import { memoizeByIdentity } from '@utils/memoize';

import { hasSeparateCutLine } from './allowance';
import { computeJoin } from './joins';
import { buildSeamRing, type SeamVertex } from './seamRing';
import { buildSeamSegments } from './seamSegments';

/**
 * The boundary with seam allowance at `step`, as a clockwise polygon. It is the outline itself when
 * the piece adds no allowance.
 */
export const computeCutLine = memoizeByIdentity((piece: Piece, step: number): Path => {
  const seamRing = hasSeparateCutLine(piece) ? buildSeamRing(piece, step, []) : [];
  if (seamRing.length < 3) return gradePiece(piece, step).outline;

  const darts = findDarts(piece, step);
  const offsetRing = offsetSeamRing(
    darts.length > 0 ? buildSeamRing(piece, step, darts) : seamRing,
  );
  const foldBoundaries = getFoldLines(piece, step)
    .flatMap(({ start, end }) => [
      { start, end },
      { start: end, end: start },
    ])
    .filter((line) => isFoldBoundary(line, seamRing));
  const polygon = removeRepeatedVertices(foldBoundaries.reduce(clipToHalfPlane, offsetRing));

  // The clipper is slow, so it runs only on the loops that cannot simply be skipped.
  const vertices = removeInnerLoops(polygon) ?? computeOuterUnion(polygon, seamRing);
  return { nodes: vertices, isClosed: true };
});

function offsetSeamRing(ring: readonly SeamVertex[]): Position[] {
  const segments = buildSeamSegments(ring);
  const joins = ring.map((_, index) => computeJoin(segments, index));
  const trimmedVertices = new Set<SeamVertex>();
  for (const join of joins) {
    join.trimmedVertices?.forEach((vertex) => trimmedVertices.add(vertex));
  }
  const positions: Position[] = [];
  joins.forEach((join, index) => {
    if (trimmedVertices.has(ring[index])) return;
    for (const position of join.positions) positions.push(position);
  });
  return positions;
}

/**
 * True when no allowance may extend past `line`: the sew line lies on its clockwise side, and no
 * edge along it has an allowance of its own.
 */
function isFoldBoundary(line: LineSegment, ring: readonly SeamVertex[]): boolean {
  const distancesMm = ring.map((vertex) => computeSignedLineDistanceMm(vertex, line));
  return distancesMm.every((distanceMm, index) => {
    const isAlongLine =
      Math.max(distanceMm, getCyclicItem(distancesMm, index + 1)) <= CONTACT_TOLERANCE_MM;
    return distanceMm >= -CONTACT_TOLERANCE_MM && !(isAlongLine && ring[index].allowanceMm > 0);
  });
}
