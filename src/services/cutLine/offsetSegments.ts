import type { LineSegment, Position } from '@app-types/geometry';
import { computeIntersectionFraction } from '@services/geometry/lines';
import {
  computeDirection,
  computeDistanceMm,
  computeDotProduct,
  interpolatePositions,
  moveAlong,
  rotateQuarterTurn,
} from '@services/geometry/vectors';
import { getCyclicItem } from '@utils/arrays';

import type { SeamVertex } from './seamRing';

/** A seam ends where the sew line turns by more than about 20 degrees. */
const CORNER_COSINE = 0.94;

/** One segment of a clockwise sew line, moved outward by its allowance. */
export interface OffsetSegment extends LineSegment {
  /** The start of the segment on the sew line. */
  readonly seamVertex: SeamVertex;
  readonly direction: Position;
  readonly lengthMm: number;
}

/** The part of the cut line that connects the two offset segments at a vertex of the sew line. */
export interface Join {
  readonly positions: readonly Position[];
  /** Neighboring vertices whose own joins this one replaces. */
  readonly trimmedVertices?: readonly SeamVertex[];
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
  /** The offset of each of `trimmedVertices`. */
  readonly trimmedOffsets: readonly Position[];
  /** The offset segment on whose line `position` lies. */
  readonly segment: LineSegment;
}

/**
 * Extends or trims the offset on one side of the vertex at `vertexIndex`, so that it ends on the
 * infinite `line`. Returns null when that would trim past the other end of that seam.
 */
export function trimOffsetToLine(
  segments: readonly OffsetSegment[],
  vertexIndex: number,
  side: 'incoming' | 'outgoing',
  line: LineSegment,
): TrimmedEnd | null {
  const isOutgoing = side === 'outgoing';
  const trimmedVertices: SeamVertex[] = [];
  const trimmedOffsets: Position[] = [];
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
      return { position, trimmedVertices, trimmedOffsets, segment: awayFromVertex };
    }
    const farVertexIndex = segmentIndex + (isOutgoing ? 1 : 0);
    if (isSeamEnd(segments, farVertexIndex)) return null;
    trimmedVertices.push(getCyclicItem(segments, farVertexIndex).seamVertex);
    trimmedOffsets.push(awayFromVertex.end);
  }
  return null;
}

function isSeamEnd(segments: readonly OffsetSegment[], vertexIndex: number): boolean {
  const incoming = getCyclicItem(segments, vertexIndex - 1);
  const outgoing = getCyclicItem(segments, vertexIndex);
  return (
    incoming.seamVertex.allowanceMm !== outgoing.seamVertex.allowanceMm ||
    computeDotProduct(incoming.direction, outgoing.direction) < CORNER_COSINE
  );
}
