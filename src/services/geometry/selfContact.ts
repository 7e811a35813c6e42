import type { LineSegment, Position } from '@app-types/geometry';

import { computeSegmentDistanceMm, computeSignedLineDistanceMm } from './lines';
import { visitNearbySegmentPairs } from './monotoneChains';
import { getPolygonSegment, type Polygon } from './polygons';
import { CONTACT_TOLERANCE_MM } from './tolerance';
import { computeSquaredDistance } from './vectors';

export type ContactKind = 'doublesBack' | 'crosses' | 'touches';

interface SelfContact {
  readonly kind: ContactKind;
  /** Ascending. */
  readonly segmentIndexes: readonly [number, number];
}

/**
 * Finds a position where the boundary meets itself. A segment that doubles back is reported first,
 * because it also makes its neighbors touch. Requires that no two consecutive vertices coincide.
 */
export function findSelfContact(polygon: Polygon): SelfContact | null {
  let contact = findReversal(polygon);
  if (contact) return contact;

  visitNearbySegmentPairs(polygon, CONTACT_TOLERANCE_MM, (firstIndex, secondIndex) => {
    const kind = classifyContact(
      getPolygonSegment(polygon, firstIndex),
      getPolygonSegment(polygon, secondIndex),
    );
    if (kind) contact = createContact(kind, firstIndex, secondIndex);
    return kind !== null;
  });
  return contact;
}

function createContact(kind: ContactKind, firstIndex: number, secondIndex: number): SelfContact {
  return {
    kind,
    segmentIndexes: [Math.min(firstIndex, secondIndex), Math.max(firstIndex, secondIndex)],
  };
}

function findReversal(polygon: Polygon): SelfContact | null {
  const vertexCount = polygon.length;
  let previous = polygon[vertexCount - 1];
  for (let index = 0; index < vertexCount; index += 1) {
    const vertex = polygon[index];
    const next = polygon[(index + 1) % vertexCount];
    const isAcute =
      (previous.xMm - vertex.xMm) * (next.xMm - vertex.xMm) +
        (previous.yMm - vertex.yMm) * (next.yMm - vertex.yMm) >
      0;
    if (isAcute && doLegsCoincide(previous, vertex, next)) {
      return createContact('doublesBack', (index + vertexCount - 1) % vertexCount, index);
    }
    previous = vertex;
  }
  return null;
}

/** True when the shorter leg of the acute corner at `vertex` ends on the longer one. */
function doLegsCoincide(previous: Position, vertex: Position, next: Position): boolean {
  const isNextShorter =
    computeSquaredDistance(vertex, next) < computeSquaredDistance(vertex, previous);
  const longerLeg = { start: vertex, end: isNextShorter ? previous : next };
  const distanceMm = computeSignedLineDistanceMm(isNextShorter ? next : previous, longerLeg);
  return Math.abs(distanceMm) <= CONTACT_TOLERANCE_MM;
}

export function classifyContact(first: LineSegment, second: LineSegment): ContactKind | null {
  if (isOnOneSide(first, second) || isOnOneSide(second, first)) return null;
  if (hasEndOnSegment(first, second) || hasEndOnSegment(second, first)) return 'touches';
  return hasEndsOnBothSides(first, second) && hasEndsOnBothSides(second, first) ? 'crosses' : null;
}

function isOnOneSide({ start, end }: LineSegment, line: LineSegment): boolean {
  const startMm = computeSignedLineDistanceMm(start, line);
  const endMm = computeSignedLineDistanceMm(end, line);
  return (
    (startMm > CONTACT_TOLERANCE_MM && endMm > CONTACT_TOLERANCE_MM) ||
    (startMm < -CONTACT_TOLERANCE_MM && endMm < -CONTACT_TOLERANCE_MM)
  );
}

function isOnSegment(position: Position, segment: LineSegment): boolean {
  return computeSegmentDistanceMm(position, segment) <= CONTACT_TOLERANCE_MM;
}

function hasEndOnSegment({ start, end }: LineSegment, segment: LineSegment): boolean {
  return isOnSegment(start, segment) || isOnSegment(end, segment);
}

function hasEndsOnBothSides({ start, end }: LineSegment, line: LineSegment): boolean {
  return computeSignedLineDistanceMm(start, line) * computeSignedLineDistanceMm(end, line) < 0;
}
