/** Brute-force geometry that shares no code with the app, for use as expected values. */
import type { LineSegment, Position } from '@app-types/geometry';

// Reading a global is slow in Jest's sandbox.
const { abs, max, min, sqrt } = Math;

function listSegments(polygon: readonly Position[]): LineSegment[] {
  return polygon.map((vertex, index) => ({
    start: vertex,
    end: polygon[(index + 1) % polygon.length],
  }));
}

export function measureSegmentDistanceMm(
  { xMm, yMm }: Position,
  { start, end }: LineSegment,
): number {
  const dx = end.xMm - start.xMm;
  const dy = end.yMm - start.yMm;
  const projection = ((xMm - start.xMm) * dx + (yMm - start.yMm) * dy) / (dx * dx + dy * dy);
  const fraction = max(0, min(1, projection || 0));
  return sqrt((start.xMm + fraction * dx - xMm) ** 2 + (start.yMm + fraction * dy - yMm) ** 2);
}

/** The distance from the boundary: positive inside `polygon` and negative outside it. */
export function measureDepthMm(position: Position, polygon: readonly Position[]): number {
  let distanceMm = Infinity;
  let isInside = false;
  polygon.forEach((start, index) => {
    const end = polygon[(index + 1) % polygon.length];
    const segment = { start, end };
    distanceMm = min(distanceMm, measureSegmentDistanceMm(position, segment));
    const spansY = start.yMm > position.yMm !== end.yMm > position.yMm;
    if (spansY && computeSide(position, segment) * (end.yMm - start.yMm) > 0) isInside = !isInside;
  });
  return isInside ? distanceMm : -distanceMm;
}

export function measureMinDepthMm(
  positions: readonly Position[],
  polygon: readonly Position[],
): number {
  return min(...positions.map((position) => measureDepthMm(position, polygon)));
}

export function measureMaxDistanceMm(
  positions: readonly Position[],
  polygon: readonly Position[],
): number {
  return max(...positions.map((position) => abs(measureDepthMm(position, polygon))));
}

function computeSide({ xMm, yMm }: Position, { start, end }: LineSegment): number {
  return (end.xMm - start.xMm) * (yMm - start.yMm) - (end.yMm - start.yMm) * (xMm - start.xMm);
}

export function doSegmentsTouch(first: LineSegment, second: LineSegment): boolean {
  return (
    [first.start, first.end].some((end) => measureSegmentDistanceMm(end, second) <= 0.01) ||
    [second.start, second.end].some((end) => measureSegmentDistanceMm(end, first) <= 0.01)
  );
}

export function doSegmentsCross(first: LineSegment, second: LineSegment): boolean {
  return (
    computeSide(first.start, second) * computeSide(first.end, second) < 0 &&
    computeSide(second.start, first) * computeSide(second.end, first) < 0 &&
    !doSegmentsTouch(first, second)
  );
}

/** True when `isMatch` holds for any two segments of `polygon` that are not adjacent. */
export function hasSegmentPair(
  polygon: readonly Position[],
  isMatch: (first: LineSegment, second: LineSegment) => boolean,
): boolean {
  const segments = listSegments(polygon);
  return segments.some((first, index) =>
    segments
      .slice(index + 2, index === 0 ? -1 : undefined)
      .some((second) => isMatch(first, second)),
  );
}
