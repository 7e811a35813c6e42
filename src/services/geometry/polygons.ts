import type { LineSegment, Position } from '@app-types/geometry';
import { findMinimumBy } from '@utils/arrays';

import {
  computeIntersectionFraction,
  computeProjectionFraction,
  computeSegmentDistanceMm,
  computeSignedLineDistanceMm,
} from './lines';
import { CONTACT_TOLERANCE_MM } from './tolerance';
import { addVectors, computeSquaredDistance, interpolatePositions } from './vectors';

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

export interface NearestSegment {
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
  const ray = { start: origin, end: addVectors(origin, direction) };
  let nearestMm = Infinity;
  polygon.forEach((vertex, index) => {
    const segment = getPolygonSegment(polygon, index);
    const isVertexOnRay = Math.abs(computeSignedLineDistanceMm(vertex, ray)) < CONTACT_TOLERANCE_MM;
    const fraction = isVertexOnRay ? 0 : computeIntersectionFraction(segment, ray);
    if (fraction === null || fraction < 0 || fraction > 1) return;
    const distanceMm = computeProjectionFraction(
      interpolatePositions(vertex, segment.end, fraction),
      ray,
    );
    if (distanceMm > -CONTACT_TOLERANCE_MM) nearestMm = Math.min(nearestMm, distanceMm);
  });
  return nearestMm === Infinity ? null : interpolatePositions(ray.start, ray.end, nearestMm);
}

/** Keeps the part on the clockwise side of `line` (Sutherland-Hodgman). */
export function clipToHalfPlane(polygon: Polygon, line: LineSegment): Position[] {
  const distancesMm = polygon.map((vertex) => computeSignedLineDistanceMm(vertex, line));
  return polygon.flatMap((vertex, index) => {
    const nextIndex = (index + 1) % polygon.length;
    const isInside = distancesMm[index] > -CONTACT_TOLERANCE_MM;
    const isNextInside = distancesMm[nextIndex] > -CONTACT_TOLERANCE_MM;
    const keptVertices = isInside ? [vertex] : [];
    if (isInside === isNextInside) return keptVertices;
    const fraction = distancesMm[index] / (distancesMm[index] - distancesMm[nextIndex]);
    const clampedFraction = Math.min(1, Math.max(0, fraction));
    return [...keptVertices, interpolatePositions(vertex, polygon[nextIndex], clampedFraction)];
  });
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
