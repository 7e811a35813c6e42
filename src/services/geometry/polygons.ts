import type { LineSegment, Position } from '@app-types/geometry';
import { findMinimumBy } from '@utils/arrays';

import { computeSegmentDistanceMm, computeSignedLineDistanceMm } from './lines';
import { CONTACT_TOLERANCE_MM } from './tolerance';
import {
  computeDotProduct,
  computeSquaredDistance,
  interpolatePositions,
  moveAlong,
  subtractVectors,
} from './vectors';

const SQUARED_CONTACT_TOLERANCE = CONTACT_TOLERANCE_MM ** 2;

/** Vertices in order, in either winding. The last vertex does not repeat the first. */
export type Polygon = readonly Position[];

export function getPolygonSegment(polygon: Polygon, index: number): LineSegment {
  return { start: polygon[index], end: polygon[(index + 1) % polygon.length] };
}

/** Positive for a polygon that runs clockwise on a screen (shoelace formula). */
export function computeSignedArea(polygon: Polygon): number {
  let doubleArea = 0;
  let previous = polygon[polygon.length - 1];
  for (let index = 0; index < polygon.length; index += 1) {
    const vertex = polygon[index];
    doubleArea += previous.xMm * vertex.yMm - vertex.xMm * previous.yMm;
    previous = vertex;
  }
  return doubleArea / 2;
}

/** 1 for clockwise on a screen, -1 for counterclockwise. */
export function computeWinding(polygon: Polygon): number {
  return computeSignedArea(polygon) < 0 ? -1 : 1;
}

/** The x coordinates, ascending, at which the horizontal line at `yMm` crosses the boundary. */
export function findScanlineCrossings(polygon: Polygon, yMm: number): number[] {
  const crossingsMm: number[] = [];
  let previous = polygon[polygon.length - 1];
  for (const vertex of polygon) {
    if (previous.yMm > yMm !== vertex.yMm > yMm) {
      const fraction = (yMm - previous.yMm) / (vertex.yMm - previous.yMm);
      crossingsMm.push(interpolatePositions(previous, vertex, fraction).xMm);
    }
    previous = vertex;
  }
  return crossingsMm.sort((first, second) => first - second);
}

/** Even-odd rule. The result is undefined for a position on the boundary. */
export function isInsidePolygon(position: Position, polygon: Polygon): boolean {
  const crossingsMm = findScanlineCrossings(polygon, position.yMm);
  return crossingsMm.filter((xMm) => xMm > position.xMm).length % 2 === 1;
}

interface NearestSegment {
  readonly segmentIndex: number;
  readonly distanceMm: number;
}

/** The distance is Infinity when `vertices` has no segment. */
export function findNearestSegment(
  position: Position,
  vertices: readonly Position[],
  isClosed = true,
): NearestSegment {
  let nearest: NearestSegment = { segmentIndex: 0, distanceMm: Infinity };
  const segmentCount = isClosed ? vertices.length : vertices.length - 1;
  for (let segmentIndex = 0; segmentIndex < segmentCount; segmentIndex += 1) {
    const distanceMm = computeSegmentDistanceMm(
      position,
      getPolygonSegment(vertices, segmentIndex),
    );
    if (distanceMm < nearest.distanceMm) nearest = { segmentIndex, distanceMm };
  }
  return nearest;
}

/** The first position at which the ray from `origin` along the unit `direction` meets the boundary. */
export function castRay(origin: Position, direction: Position, polygon: Polygon): Position | null {
  function computeSideDistanceMm({ xMm, yMm }: Position): number {
    return direction.xMm * (yMm - origin.yMm) - direction.yMm * (xMm - origin.xMm);
  }

  let nearestMm = Infinity;
  let start = polygon[polygon.length - 1] ?? origin;
  let startSideMm = computeSideDistanceMm(start);
  for (let index = 0; index < polygon.length; index += 1) {
    const end = polygon[index];
    const endSideMm = computeSideDistanceMm(end);
    const isEndOnLine = endSideMm * endSideMm < SQUARED_CONTACT_TOLERANCE;
    if (isEndOnLine || startSideMm * endSideMm < 0) {
      const fraction = isEndOnLine ? 1 : startSideMm / (startSideMm - endSideMm);
      const crossing = interpolatePositions(start, end, fraction);
      const distanceMm = computeDotProduct(subtractVectors(crossing, origin), direction);
      if (distanceMm > -CONTACT_TOLERANCE_MM && distanceMm < nearestMm) nearestMm = distanceMm;
    }
    start = end;
    startSideMm = endSideMm;
  }
  return nearestMm === Infinity ? null : moveAlong(origin, direction, nearestMm);
}

/** Keeps the part on the clockwise side of `line` (Sutherland-Hodgman). */
export function clipToHalfPlane(polygon: Polygon, line: LineSegment): Position[] {
  const distancesMm = polygon.map((vertex) => computeSignedLineDistanceMm(vertex, line));
  const keptVertices: Position[] = [];
  polygon.forEach((vertex, index) => {
    const nextIndex = (index + 1) % polygon.length;
    const isInside = distancesMm[index] > -CONTACT_TOLERANCE_MM;
    const isNextInside = distancesMm[nextIndex] > -CONTACT_TOLERANCE_MM;
    if (isInside) keptVertices.push(vertex);
    if (isInside === isNextInside) return;
    const fraction = distancesMm[index] / (distancesMm[index] - distancesMm[nextIndex]);
    const clampedFraction = Math.min(1, Math.max(0, fraction));
    keptVertices.push(interpolatePositions(vertex, polygon[nextIndex], clampedFraction));
  });
  return keptVertices;
}

function isRepeatedByNext(vertex: Position, index: number, polygon: Polygon): boolean {
  const next = polygon[(index + 1) % polygon.length];
  return computeSquaredDistance(vertex, next) <= SQUARED_CONTACT_TOLERANCE;
}

/** The index of the first vertex that coincides with the next one, or -1. */
export function findRepeatedVertexIndex(polygon: Polygon): number {
  return polygon.findIndex(isRepeatedByNext);
}

/** Drops each vertex that coincides with the next one. */
export function removeRepeatedVertices<Vertex extends Position>(
  polygon: readonly Vertex[],
): Vertex[] {
  return polygon.filter((vertex, index) => !isRepeatedByNext(vertex, index, polygon));
}

export function areCollinear(positions: readonly Position[]): boolean {
  // Three samples that are off one line settle the usual case without a pass over all positions.
  const samples = [0, 1 / 3, 2 / 3].map(
    (fraction) => positions[Math.floor(fraction * positions.length)],
  );
  return areAllOnLongestChord(samples) && areAllOnLongestChord(positions);
}

function areAllOnLongestChord(positions: readonly Position[]): boolean {
  const start = findFarthestPosition(positions[0], positions);
  const chord = { start, end: findFarthestPosition(start, positions) };
  return positions.every(
    (position) => Math.abs(computeSignedLineDistanceMm(position, chord)) <= CONTACT_TOLERANCE_MM,
  );
}

function findFarthestPosition(origin: Position, positions: readonly Position[]): Position {
  return (
    findMinimumBy(positions, (position) => -computeSquaredDistance(origin, position)) ?? origin
  );
}
