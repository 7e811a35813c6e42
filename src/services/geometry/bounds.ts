import type { Bounds, Position } from '@app-types/geometry';

const EMPTY_BOUNDS: Bounds = { minXMm: 0, minYMm: 0, maxXMm: 0, maxYMm: 0 };

/** An empty list has zero-size bounds at the origin. */
export function computeBounds(positions: readonly Position[]): Bounds {
  if (positions.length === 0) return EMPTY_BOUNDS;
  let { xMm: minXMm, yMm: minYMm } = positions[0];
  let maxXMm = minXMm;
  let maxYMm = minYMm;
  for (let index = 1; index < positions.length; index += 1) {
    const { xMm, yMm } = positions[index];
    if (xMm < minXMm) minXMm = xMm;
    else if (xMm > maxXMm) maxXMm = xMm;
    if (yMm < minYMm) minYMm = yMm;
    else if (yMm > maxYMm) maxYMm = yMm;
  }
  return { minXMm, minYMm, maxXMm, maxYMm };
}

/** Clockwise from the top left. */
export function getBoundsCorners(bounds: Bounds): Position[] {
  return [
    { xMm: bounds.minXMm, yMm: bounds.minYMm },
    { xMm: bounds.maxXMm, yMm: bounds.minYMm },
    { xMm: bounds.maxXMm, yMm: bounds.maxYMm },
    { xMm: bounds.minXMm, yMm: bounds.maxYMm },
  ];
}

export function mergeBounds(boundsList: readonly Bounds[]): Bounds {
  return computeBounds(boundsList.flatMap(getBoundsCorners));
}

export function expandBounds(bounds: Bounds, marginMm: number): Bounds {
  return {
    minXMm: bounds.minXMm - marginMm,
    minYMm: bounds.minYMm - marginMm,
    maxXMm: bounds.maxXMm + marginMm,
    maxYMm: bounds.maxYMm + marginMm,
  };
}

export function translateBounds(bounds: Bounds, translation: Position): Bounds {
  return {
    minXMm: bounds.minXMm + translation.xMm,
    minYMm: bounds.minYMm + translation.yMm,
    maxXMm: bounds.maxXMm + translation.xMm,
    maxYMm: bounds.maxYMm + translation.yMm,
  };
}

export function getWidthMm(bounds: Bounds): number {
  return bounds.maxXMm - bounds.minXMm;
}

export function getHeightMm(bounds: Bounds): number {
  return bounds.maxYMm - bounds.minYMm;
}

export function getBoundsCenter(bounds: Bounds): Position {
  return { xMm: (bounds.minXMm + bounds.maxXMm) / 2, yMm: (bounds.minYMm + bounds.maxYMm) / 2 };
}

export function doBoundsOverlap(first: Bounds, second: Bounds): boolean {
  return (
    first.minXMm <= second.maxXMm &&
    second.minXMm <= first.maxXMm &&
    first.minYMm <= second.maxYMm &&
    second.minYMm <= first.maxYMm
  );
}

export function isInsideBounds({ xMm, yMm }: Position, bounds: Bounds): boolean {
  return (
    xMm >= bounds.minXMm && xMm <= bounds.maxXMm && yMm >= bounds.minYMm && yMm <= bounds.maxYMm
  );
}

export function getTopLeft(bounds: Bounds): Position {
  return { xMm: bounds.minXMm, yMm: bounds.minYMm };
}

/** The longer side of the bounds of `positions`. */
export function computeExtentMm(positions: readonly Position[]): number {
  const bounds = computeBounds(positions);
  return Math.max(getWidthMm(bounds), getHeightMm(bounds));
}
