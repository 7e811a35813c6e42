import type { LineSegment, Position } from '@app-types/geometry';

import {
  computeCrossProduct,
  computeDirection,
  computeDistanceMm,
  computeDotProduct,
  interpolatePositions,
  subtractVectors,
} from './vectors';

/** The parameter of the projection of `position` on the line: 0 at `start` and 1 at `end`. */
export function computeProjectionFraction(position: Position, line: LineSegment): number {
  const chord = subtractVectors(line.end, line.start);
  const squaredLength = computeDotProduct(chord, chord);
  if (squaredLength === 0) return 0;
  return computeDotProduct(subtractVectors(position, line.start), chord) / squaredLength;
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
  return computeCrossProduct(
    computeDirection(line.start, line.end),
    subtractVectors(position, line.start),
  );
}

export function reflectAcrossLine(position: Position, line: LineSegment): Position {
  const fraction = computeProjectionFraction(position, line);
  return interpolatePositions(position, interpolatePositions(line.start, line.end, fraction), 2);
}

/** The parameter on `line` at which the two infinite lines meet, or null when they are parallel. */
export function computeIntersectionFraction(line: LineSegment, other: LineSegment): number | null {
  const otherChord = subtractVectors(other.end, other.start);
  const denominator = computeCrossProduct(subtractVectors(line.end, line.start), otherChord);
  if (denominator === 0) return null;
  return computeCrossProduct(subtractVectors(other.start, line.start), otherChord) / denominator;
}
