import type { Bounds, Position } from '@app-types/geometry';
import { computeBounds, getBoundsCorners } from '@services/geometry/bounds';
import { moveAlong } from '@services/geometry/vectors';

/** An affine matrix in the order of PDF and SVG: x' = a x + c y + e and y' = b x + d y + f. */
export type Matrix = readonly [a: number, b: number, c: number, d: number, e: number, f: number];

/** An optional counterclockwise quarter turn about the origin, and then `translation`. */
export function createPlacementMatrix({ xMm, yMm }: Position, isRotated = false): Matrix {
  return isRotated ? [0, -1, 1, 0, xMm, yMm] : [1, 0, 0, 1, xMm, yMm];
}

/** Scales uniformly and maps `source` to `target`. */
export function createScalingMatrix(scale: number, source: Position, target: Position): Matrix {
  const { xMm, yMm } = moveAlong(target, source, -scale);
  return [scale, 0, 0, scale, xMm, yMm];
}

export function transformPosition({ xMm, yMm }: Position, matrix: Matrix): Position {
  return {
    xMm: matrix[0] * xMm + matrix[2] * yMm + matrix[4],
    yMm: matrix[1] * xMm + matrix[3] * yMm + matrix[5],
  };
}

export function transformBounds(bounds: Bounds, matrix: Matrix): Bounds {
  return computeBounds(getBoundsCorners(bounds).map((corner) => transformPosition(corner, matrix)));
}
