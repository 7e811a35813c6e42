import { area, FillRule, type Path64, union } from 'clipper2-ts';

import type { Position } from '@app-types/geometry';

import type { Polygon } from './polygons';

/** The clipper works on integers. */
const UNITS_PER_MM = 10_000;

/**
 * The outer boundary of the area that either clockwise polygon winds around positively. This drops
 * the reversed loops of a self-crossing polygon, and any hole.
 */
export function computeOuterUnion(first: Polygon, second: Polygon): Position[] {
  const rings = union([toClipperPath(first)], [toClipperPath(second)], FillRule.Positive);
  const outerRing = rings.reduce(
    (largest, ring) => (area(ring) > area(largest) ? ring : largest),
    [],
  );
  return outerRing.map(({ x, y }) => ({ xMm: x / UNITS_PER_MM, yMm: y / UNITS_PER_MM }));
}

function toClipperPath(polygon: Polygon): Path64 {
  return polygon.map(({ xMm, yMm }) => ({
    x: Math.round(xMm * UNITS_PER_MM),
    y: Math.round(yMm * UNITS_PER_MM),
  }));
}
