import type { LineSegment, Position } from '@app-types/geometry';
import { computeIntersectionFraction } from '@services/geometry/lines';
import {
  computeDirection,
  computeDistanceMm,
  computeDotProduct,
  interpolatePositions,
} from '@services/geometry/vectors';
import { getCyclicItem } from '@utils/arrays';

import type { SeamVertex } from './seamRing';

/** A seam ends where the sew line turns by more than about 20 degrees. */
const CORNER_COSINE = 0.94;

/** One segment of a clockwise sew line, to be moved outward by the allowance of its start. */
export interface SeamSegment {
  readonly start: SeamVertex;
  readonly end: SeamVertex;
  readonly direction: Position;
  readonly lengthMm: number;
}

/** The part of the cut line that connects the two offset segments at a vertex of the sew line. */
export interface Join {
  readonly positions: readonly Position[];
  /** Neighboring vertices whose own joins this one replaces. */
  readonly trimmedVertices?: readonly SeamVertex[];
}

export function buildSeamSegments(ring: readonly SeamVertex[]): SeamSegment[] {
  return ring.map((start, index) => {
    const end = ring[(index + 1) % ring.length];
    return {
      start,
      end,
      direction: computeDirection(start, end),
      lengthMm: computeDistanceMm(start, end),
    };
  });
}

/** The position on the line of the segment's offset that is `distanceMm` from the offset's start. */
export function computeOffsetPosition(
  { start, direction }: SeamSegment,
  distanceMm: number,
): Position {
  return {
    xMm: start.xMm + direction.xMm * distanceMm + direction.yMm * start.allowanceMm,
    yMm: start.yMm + direction.yMm * distanceMm - direction.xMm * start.allowanceMm,
  };
}

export function computeOffsetSegment(segment: SeamSegment): LineSegment {
  return {
    start: computeOffsetPosition(segment, 0),
    end: computeOffsetPosition(segment, segment.lengthMm),
  };
}

interface TrimmedEnd {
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
  segments: readonly SeamSegment[],
  vertexIndex: number,
  side: 'incoming' | 'outgoing',
  line: LineSegment,
): TrimmedEnd | null {
  const isOutgoing = side === 'outgoing';
  const trimmedVertices: SeamVertex[] = [];
  const trimmedOffsets: Position[] = [];
  for (let count = 0; count < segments.length; count += 1) {
    const segmentIndex = isOutgoing ? vertexIndex + count : vertexIndex - count - 1;
    const { start, end } = computeOffsetSegment(getCyclicItem(segments, segmentIndex));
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
    trimmedVertices.push(getCyclicItem(segments, farVertexIndex).start);
    trimmedOffsets.push(awayFromVertex.end);
  }
  return null;
}

function isSeamEnd(segments: readonly SeamSegment[], vertexIndex: number): boolean {
  const incoming = getCyclicItem(segments, vertexIndex - 1);
  const outgoing = getCyclicItem(segments, vertexIndex);
  return (
    incoming.start.allowanceMm !== outgoing.start.allowanceMm ||
    computeDotProduct(incoming.direction, outgoing.direction) < CORNER_COSINE
  );
}
