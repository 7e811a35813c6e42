import type { LineSegment, Position } from '@app-types/geometry';

import {
  computeCrossProduct,
  computeDistanceMm,
  interpolatePositions,
  subtractVectors,
} from './vectors';

/** The parameter of the projection of `position` on the line: 0 at `start` and 1 at `end`. */
function computeProjectionFraction(position: Position, line: LineSegment): number {
  const { start, end } = line;
  const dxMm = end.xMm - start.xMm;
  const dyMm = end.yMm - start.yMm;
  const squaredLength = dxMm * dxMm + dyMm * dyMm;
  if (squaredLength === 0) return 0;
  return ((position.xMm - start.xMm) * dxMm + (position.yMm - start.yMm) * dyMm) / squaredLength;
}

export function findNearestOnSegment(position: Position, segment: LineSegment): Position {
  const fraction = Math.min(1, Math.max(0, computeProjectionFraction(position, segment)));
  return interpolatePositions(segment.start, segment.end, fraction);
}

export function computeSegmentDistanceMm(position: Position, segment: LineSegment): number {
  return computeDistanceMm(position, findNearestOnSegment(position, segment));
}

/** The distance from the infinite line; positive on its clockwise side. */
export function computeSignedLineDistanceMm(position: Position, line: LineSegment): number {
  const { start, end } = line;
  const dxMm = end.xMm - start.xMm;
  const dyMm = end.yMm - start.yMm;
  const lengthMm = Math.sqrt(dxMm * dxMm + dyMm * dyMm);
  if (lengthMm === 0) return 0;
  return (dxMm * (position.yMm - start.yMm) - dyMm * (position.xMm - start.xMm)) / lengthMm;
}

export function reflectAcrossLine(position: Position, line: LineSegment): Position {
  const fraction = computeProjectionFraction(position, line);
  return interpolatePositions(position, interpolatePositions(line.start, line.end, fraction), 2);
}

export function reflectSegment({ start, end }: LineSegment, line: LineSegment): LineSegment {
  return { start: reflectAcrossLine(start, line), end: reflectAcrossLine(end, line) };
}

/** The parameter on `line` at which the two infinite lines meet, or null when they are parallel. */
export function computeIntersectionFraction(line: LineSegment, other: LineSegment): number | null {
  const otherChord = subtractVectors(other.end, other.start);
  const denominator = computeCrossProduct(subtractVectors(line.end, line.start), otherChord);
  if (denominator === 0) return null;
  return computeCrossProduct(subtractVectors(other.start, line.start), otherChord) / denominator;
}
