import type { LineSegment, Position } from '@app-types/geometry';
import { getPolygonSegment } from '@services/geometry/polygons';
import {
  computeDistanceMm,
  computeDotProduct,
  computeTurnDegrees,
  interpolatePositions,
  subtractVectors,
} from '@services/geometry/vectors';
import { findIntervalIndex, findMinimumBy } from '@utils/arrays';

import type { Polyline } from './types';

/** The mean cosine between corresponding segments of two lines that have the same vertex order. */
const MIN_DIRECTION_AGREEMENT = 0.9;

/** By vertex index. The ends of an open polyline have no turn. */
export function listTurnDegrees(vertices: readonly Position[], isClosed: boolean): number[] {
  const count = vertices.length;
  return vertices.map((vertex, index) =>
    !isClosed && (index === 0 || index === count - 1)
      ? 0
      : computeTurnDegrees(
          vertices[(index + count - 1) % count],
          vertex,
          vertices[(index + 1) % count],
        ),
  );
}

/** A polyline parameterized by arc length from its first vertex. */
export interface MeasuredPolyline extends Polyline {
  /** By vertex index. A closed polyline has one more entry, for the return to its first vertex. */
  readonly distancesMm: readonly number[];
  readonly lengthMm: number;
  getPosition(distanceMm: number): Position;
}

export function measurePolyline({ vertices, isClosed }: Polyline): MeasuredPolyline {
  const ends = isClosed ? [...vertices, vertices[0]] : vertices;
  const distancesMm = [0];
  for (let index = 1; index < ends.length; index += 1) {
    distancesMm.push(distancesMm[index - 1] + computeDistanceMm(ends[index - 1], ends[index]));
  }

  function getPosition(distanceMm: number): Position {
    const index = findIntervalIndex(distancesMm, distanceMm);
    const segmentMm = distancesMm[index + 1] - distancesMm[index];
    return segmentMm > 0
      ? interpolatePositions(
          ends[index],
          ends[index + 1],
          (distanceMm - distancesMm[index]) / segmentMm,
        )
      : ends[index];
  }
  return { vertices, isClosed, distancesMm, lengthMm: distancesMm[ends.length - 1], getPosition };
}

/** The middles of `count` parts of equal length. */
export function sampleEvenly(polyline: Polyline, count: number): Position[] {
  const { lengthMm, getPosition } = measurePolyline(polyline);
  return Array.from({ length: count }, (_, index) =>
    getPosition(((index + 0.5) / count) * lengthMm),
  );
}

/** Compares the segments of two lines of equal vertex count by index. */
export function doDirectionsAgree(
  first: readonly Position[],
  second: readonly Position[],
): boolean {
  let dotProductSum = 0;
  let lengthProductSum = 0;
  for (let index = 1; index < first.length; index += 1) {
    dotProductSum += computeDotProduct(
      subtractVectors(first[index], first[index - 1]),
      subtractVectors(second[index], second[index - 1]),
    );
    lengthProductSum +=
      computeDistanceMm(first[index], first[index - 1]) *
      computeDistanceMm(second[index], second[index - 1]);
  }
  return dotProductSum >= MIN_DIRECTION_AGREEMENT * lengthProductSum;
}

/** Null when `lines` has no segment with a length. */
export function findLongestSegment(lines: readonly Polyline[]): LineSegment | null {
  const segments = lines.flatMap(({ vertices }) =>
    vertices.slice(1).map((_, index) => getPolygonSegment(vertices, index)),
  );
  return findMinimumBy(segments, ({ start, end }) => -computeDistanceMm(start, end), 0) ?? null;
}
