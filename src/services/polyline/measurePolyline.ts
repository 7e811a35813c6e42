import type { Position } from '@app-types/geometry';
import { computeBounds, getHeightMm, getWidthMm } from '@services/geometry/bounds';
import {
  computeDistanceMm,
  computeDotProduct,
  interpolatePositions,
  subtractVectors,
} from '@services/geometry/vectors';

import type { Polyline } from './types';

/** The mean cosine between corresponding segments of two lines that have the same vertex order. */
const MIN_DIRECTION_AGREEMENT = 0.9;

/** The longer side of the bounds of `positions`. */
export function computeExtentMm(positions: readonly Position[]): number {
  const bounds = computeBounds(positions);
  return Math.max(getWidthMm(bounds), getHeightMm(bounds));
}

/** The change of direction at `vertex`, from 0 to 180. */
export function computeTurnDegrees(previous: Position, vertex: Position, next: Position): number {
  const incoming = Math.atan2(vertex.yMm - previous.yMm, vertex.xMm - previous.xMm);
  const outgoing = Math.atan2(next.yMm - vertex.yMm, next.xMm - vertex.xMm);
  const degrees = (Math.abs(outgoing - incoming) * 180) / Math.PI;
  return degrees > 180 ? 360 - degrees : degrees;
}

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

/** The index of the interval of the ascending `values` that holds `value`, or of the nearest one. */
export function findIntervalIndex(values: readonly number[], value: number): number {
  let lowIndex = 0;
  let highIndex = values.length - 1;
  while (highIndex - lowIndex > 1) {
    const middleIndex = (lowIndex + highIndex) >> 1;
    if (values[middleIndex] <= value) lowIndex = middleIndex;
    else highIndex = middleIndex;
  }
  return lowIndex;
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
