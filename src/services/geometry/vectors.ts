import type { Position } from '@app-types/geometry';

export const ORIGIN: Position = { xMm: 0, yMm: 0 };

export function addVectors(first: Position, second: Position): Position {
  return { xMm: first.xMm + second.xMm, yMm: first.yMm + second.yMm };
}

export function subtractVectors(first: Position, second: Position): Position {
  return { xMm: first.xMm - second.xMm, yMm: first.yMm - second.yMm };
}

export function scaleVector(vector: Position, factor: number): Position {
  return { xMm: vector.xMm * factor, yMm: vector.yMm * factor };
}

/** Returns `start + direction * factor`. */
export function moveAlong(start: Position, direction: Position, factor: number): Position {
  return { xMm: start.xMm + direction.xMm * factor, yMm: start.yMm + direction.yMm * factor };
}

export function interpolatePositions(start: Position, end: Position, fraction: number): Position {
  return {
    xMm: start.xMm + (end.xMm - start.xMm) * fraction,
    yMm: start.yMm + (end.yMm - start.yMm) * fraction,
  };
}

export function computeDotProduct(first: Position, second: Position): number {
  return first.xMm * second.xMm + first.yMm * second.yMm;
}

/** Positive when `second` turns clockwise from `first` on a screen, where y points down. */
export function computeCrossProduct(first: Position, second: Position): number {
  return first.xMm * second.yMm - first.yMm * second.xMm;
}

export function computeSquaredDistance(first: Position, second: Position): number {
  const dxMm = second.xMm - first.xMm;
  const dyMm = second.yMm - first.yMm;
  return dxMm * dxMm + dyMm * dyMm;
}

export function computeDistanceMm(first: Position, second: Position): number {
  return Math.sqrt(computeSquaredDistance(first, second));
}

/** The unit vector from `start` to `end`, or the zero vector when they are equal. */
export function computeDirection(start: Position, end: Position): Position {
  const distanceMm = computeDistanceMm(start, end);
  if (distanceMm === 0) return ORIGIN;
  return { xMm: (end.xMm - start.xMm) / distanceMm, yMm: (end.yMm - start.yMm) / distanceMm };
}

/** Rotates by 90 degrees, clockwise on a screen. */
export function rotateQuarterTurn(vector: Position): Position {
  return { xMm: -vector.yMm, yMm: vector.xMm };
}

/** The change of direction at `vertex`, from 0 to 180. */
export function computeTurnDegrees(previous: Position, vertex: Position, next: Position): number {
  const incoming = Math.atan2(vertex.yMm - previous.yMm, vertex.xMm - previous.xMm);
  const outgoing = Math.atan2(next.yMm - vertex.yMm, next.xMm - vertex.xMm);
  const degrees = (Math.abs(outgoing - incoming) * 180) / Math.PI;
  return degrees > 180 ? 360 - degrees : degrees;
}
