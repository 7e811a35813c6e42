import type { Position } from '@app-types/geometry';
import { findMinimumBy, groupBy } from '@utils/arrays';

import { computeIntersectionFraction, computeSignedLineDistanceMm } from './lines';
import { visitNearbySegmentPairs } from './monotoneChains';
import { computeWinding, getPolygonSegment, type Polygon } from './polygons';
import { classifyContact } from './selfContact';
import { CONTACT_TOLERANCE_MM } from './tolerance';
import { interpolatePositions } from './vectors';

const MIN_FRACTION_GAP = 1e-9;

/** A position at which one segment meets another. */
interface Junction {
  readonly segmentIndex: number;
  readonly otherIndex: number;
  /** 0 at the start of the segment and 1 at its end. */
  readonly fraction: number;
  readonly isCrossing: boolean;
}

/**
 * The outer boundary of a clockwise polygon, found by skipping the loop at each crossing. Returns
 * null when that is not enough: the boundary is touched, or a loop leaves the enclosed area.
 */
export function removeInnerLoops(polygon: Polygon): Polygon | null {
  const junctionsBySegment = groupBy(listJunctions(polygon), ({ segmentIndex }) => segmentIndex);
  if (junctionsBySegment.size === 0) return polygon;

  const vertexCount = polygon.length;
  const leftmostIndex = findMinimumBy([...polygon.keys()], (index) => polygon[index].xMm) ?? 0;
  const boundary: Position[] = [];
  let passedCount = 0;
  let minFraction = 0;
  while (passedCount < vertexCount) {
    const index = (leftmostIndex + passedCount) % vertexCount;
    const segment = getPolygonSegment(polygon, index);
    const junctions = junctionsBySegment.get(index);
    if (junctions?.some(isAmbiguous)) return null;

    const crossing = junctions?.find(({ fraction }) => fraction > minFraction);
    if (!crossing) {
      boundary.push(segment.end);
      passedCount += 1;
      minFraction = 0;
      continue;
    }
    const other = getPolygonSegment(polygon, crossing.otherIndex);
    passedCount += (crossing.otherIndex - index + vertexCount) % vertexCount;
    const turnsInward = computeSignedLineDistanceMm(other.end, segment) > 0;
    if (turnsInward || passedCount >= vertexCount) return null;
    boundary.push(interpolatePositions(segment.start, segment.end, crossing.fraction));
    minFraction = computeJunctionFraction(polygon, crossing.otherIndex, index);
  }
  // A counterclockwise result means that the leftmost vertex is itself on a loop.
  return computeWinding(boundary) > 0 ? boundary : null;
}

/** True for a touch, and for a crossing at the same position as the one before it. */
function isAmbiguous(junction: Junction, index: number, junctions: readonly Junction[]): boolean {
  const isRepeated =
    index > 0 && junction.fraction - junctions[index - 1].fraction < MIN_FRACTION_GAP;
  return !junction.isCrossing || isRepeated;
}

/** Each contact once for each of its two segments, ascending by `fraction`. */
function listJunctions(polygon: Polygon): Junction[] {
  const junctions: Junction[] = [];
  function addJunction(segmentIndex: number, otherIndex: number, isCrossing: boolean): void {
    const fraction = computeJunctionFraction(polygon, segmentIndex, otherIndex);
    junctions.push({ segmentIndex, otherIndex, fraction, isCrossing });
  }

  visitNearbySegmentPairs(polygon, CONTACT_TOLERANCE_MM, (firstIndex, secondIndex) => {
    const kind = classifyContact(
      getPolygonSegment(polygon, firstIndex),
      getPolygonSegment(polygon, secondIndex),
    );
    if (kind) {
      addJunction(firstIndex, secondIndex, kind === 'crosses');
      addJunction(secondIndex, firstIndex, kind === 'crosses');
    }
    return false;
  });
  return junctions.sort((first, second) => first.fraction - second.fraction);
}

function computeJunctionFraction(polygon: Polygon, index: number, otherIndex: number): number {
  const segment = getPolygonSegment(polygon, index);
  return computeIntersectionFraction(segment, getPolygonSegment(polygon, otherIndex)) ?? 0;
}
