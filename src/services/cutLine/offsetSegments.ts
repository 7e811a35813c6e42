import type { LineSegment, Position } from '@app-types/geometry';
import { computeIntersectionFraction } from '@services/geometry/lines';
import {
  computeDirection,
  computeDistanceMm,
  interpolatePositions,
  moveAlong,
  rotateQuarterTurn,
} from '@services/geometry/vectors';
import { getCyclicItem } from '@utils/arrays';

import type { SeamVertex } from './seamRing';

/** One segment of a clockwise sew line, moved outward by its allowance. */
export interface OffsetSegment extends LineSegment {
  /** The start of the segment on the sew line. */
  readonly seamVertex: SeamVertex;
  readonly direction: Position;
  readonly lengthMm: number;
}

export function buildOffsetSegments(ring: readonly SeamVertex[]): OffsetSegment[] {
  return ring.map((seamVertex, index) => {
    const nextVertex = ring[(index + 1) % ring.length];
    const direction = computeDirection(seamVertex, nextVertex);
    const inwardNormal = rotateQuarterTurn(direction);
    return {
      start: moveAlong(seamVertex, inwardNormal, -seamVertex.allowanceMm),
      end: moveAlong(nextVertex, inwardNormal, -seamVertex.allowanceMm),
      seamVertex,
      direction,
      lengthMm: computeDistanceMm(seamVertex, nextVertex),
    };
  });
}

export interface TrimmedEnd {
  readonly position: Position;
  /** The vertices of the sew line whose offsets were trimmed away. */
  readonly trimmedVertices: readonly SeamVertex[];
}

/**
 * Extends or trims the offset on one side of the vertex at `vertexIndex`, so that it ends on the
 * infinite `line`. Returns null when that would trim past another corner.
 */
export function trimOffsetToLine(
  segments: readonly OffsetSegment[],
  vertexIndex: number,
  side: 'incoming' | 'outgoing',
  line: LineSegment,
): TrimmedEnd | null {
  const isOutgoing = side === 'outgoing';
  const trimmedVertices: SeamVertex[] = [];
  for (let count = 0; count < segments.length; count += 1) {
    const segmentIndex = isOutgoing ? vertexIndex + count : vertexIndex - count - 1;
    const { start, end } = getCyclicItem(segments, segmentIndex);
    const awayFromVertex = isOutgoing ? { start, end } : { start: end, end: start };
    const fraction = computeIntersectionFraction(awayFromVertex, line);
    if (fraction === null) return null;
    if (fraction <= 1) {
      // Only the segment at the vertex may be extended.
      if (count > 0 && fraction < -1) return null;
      const position = interpolatePositions(awayFromVertex.start, awayFromVertex.end, fraction);
      return { position, trimmedVertices };
    }
    const farVertex = getCyclicItem(segments, segmentIndex + (isOutgoing ? 1 : 0)).seamVertex;
    if (farVertex.kind !== 'smooth') return null;
    trimmedVertices.push(farVertex);
  }
  return null;
}
