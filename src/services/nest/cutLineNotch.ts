import type { Position } from '@app-types/geometry';
import type { Edge, Piece } from '@app-types/style';
import { getEdgeAllowanceMm } from '@services/cutLine/allowance';
import { computeCutLine } from '@services/cutLine/cutLine';
import { MITER_LIMIT } from '@services/cutLine/joins';
import { castRay, isInsidePolygon } from '@services/geometry/polygons';
import { CONTACT_TOLERANCE_MM } from '@services/geometry/tolerance';
import {
  computeDirection,
  computeDistanceMm,
  moveAlong,
  scaleVector,
} from '@services/geometry/vectors';
import { findDarts } from '@services/grading/findDarts';
import { gradePiece } from '@services/grading/gradePiece';
import { computePointTangents, flattenOutline } from '@services/grading/outline';
import { getCyclicItem } from '@utils/arrays';

import type { GradedNotch } from './notches';

/** A ray starts this far from its notch, so that it does not meet the line that the notch is on. */
const RAY_START_MM = 0.1;
/** A notch takes at most this fraction of the allowance, so that it stops short of the sew line. */
const MAX_DEPTH_FRACTION = 0.75;
const MIN_FOLD_CORNER_DEGREES = 1;
const MIN_HEM_CORNER_DEGREES = 30;

/** Carries a notch of the sew line out to the cut line. It stays where no cut line faces it. */
export function moveToCutLine(notch: GradedNotch, piece: Piece, step: number): GradedNotch {
  const legDirection = findLegDirection(notch, piece, step);
  const direction = legDirection ?? findHemDirection(notch, piece, step) ?? notch.direction;
  const inwardDirection = legDirection ?? findFoldDirection(notch, piece, step) ?? direction;
  const position = findCutLinePosition(notch, scaleVector(inwardDirection, -1), piece, step);
  if (!position) return { ...notch, direction };

  const maxDepthMm = MAX_DEPTH_FRACTION * computeDistanceMm(notch.position, position);
  return { ...notch, position, direction, depthMm: Math.min(notch.depthMm, maxDepthMm) };
}

function getAdjoiningEdges({ points }: Piece, pointIndex: number): [Edge, Edge] {
  return [getCyclicItem(points, pointIndex - 1).edgeToNext, points[pointIndex].edgeToNext];
}

/** A notch at the end of a dart's leg points at the tip. */
function findLegDirection(notch: GradedNotch, piece: Piece, step: number): Position | null {
  const { pointIndex, position } = notch;
  const dart = findDarts(piece, step).find(
    ({ startIndex, endIndex }) => startIndex === pointIndex || endIndex === pointIndex,
  );
  if (!dart || dart.tipIndex === pointIndex) return null;
  return computeDirection(position, gradePiece(piece, step).outline.points[dart.tipIndex]);
}

/** A notch at a corner between a hem and a seam marks the line on which the hem is turned up. */
function findHemDirection(
  { pointIndex }: GradedNotch,
  piece: Piece,
  step: number,
): Position | null {
  const [before, after] = getAdjoiningEdges(piece, pointIndex);
  const finishes = [before.finish, after.finish];
  if (!finishes.includes('hem') || !finishes.includes('seam')) return null;
  const { incoming, outgoing, turnDegrees } = computePointTangents(piece, step, pointIndex);
  if (turnDegrees < MIN_HEM_CORNER_DEGREES) return null;
  return after.finish === 'hem' ? outgoing : scaleVector(incoming, -1);
}

/** A notch at the end of a fold stays on the fold, where the allowance extends it. */
function findFoldDirection(
  { pointIndex }: GradedNotch,
  piece: Piece,
  step: number,
): Position | null {
  const [before, after] = getAdjoiningEdges(piece, pointIndex);
  if ((before.finish === 'fold') === (after.finish === 'fold')) return null;
  const { incoming, outgoing, turnDegrees } = computePointTangents(piece, step, pointIndex);
  if (turnDegrees < MIN_FOLD_CORNER_DEGREES) return null;
  return after.finish === 'fold' ? outgoing : scaleVector(incoming, -1);
}

/** Null when the notch is already on the cut line, or faces another edge across a dart or a slit. */
function findCutLinePosition(
  notch: GradedNotch,
  direction: Position,
  piece: Piece,
  step: number,
): Position | null {
  const allowancesMm = getAdjoiningEdges(piece, notch.pointIndex).map((edge) =>
    getEdgeAllowanceMm(piece, edge),
  );
  const miterLimitMm = MITER_LIMIT * Math.max(...allowancesMm);
  if (miterLimitMm < CONTACT_TOLERANCE_MM) return null;

  const origin = moveAlong(notch.position, direction, RAY_START_MM);
  const cutLine = computeCutLine(piece, step).nodes;
  const cutLineHit = castRay(origin, direction, cutLine);
  if (!cutLineHit) return null;
  const distanceMm = computeDistanceMm(origin, cutLineHit);
  if (distanceMm <= miterLimitMm) return cutLineHit;
  if (!isInsidePolygon(origin, cutLine)) return null;

  const sewLineHit = castRay(origin, direction, flattenOutline(piece, step).vertices);
  return sewLineHit && computeDistanceMm(origin, sewLineHit) < distanceMm ? null : cutLineHit;
}
