import type { Position } from '@app-types/geometry';
import { reflectAcrossLine } from '@services/geometry/lines';
import {
  addVectors,
  computeCrossProduct,
  computeDirection,
  computeDistanceMm,
  computeDotProduct,
  moveAlong,
  subtractVectors,
} from '@services/geometry/vectors';
import { getCyclicItem } from '@utils/arrays';

import { type OffsetSegment, trimOffsetToLine } from './offsetSegments';
import type { SeamVertex } from './seamRing';

/** The part of the cut line that connects the two offset segments at a vertex of the sew line. */
export interface Join {
  readonly positions: readonly Position[];
  /** Neighboring vertices whose own joins this one replaces. */
  readonly trimmedVertices?: readonly SeamVertex[];
}

/** A corner is cut square at this multiple of its larger allowance. */
const MITER_LIMIT = 2;
const PARALLEL_SINE = 1e-9;
/** Unequal allowances meet in a step when the outline turns by less than about 6 degrees. */
const STEP_SINE = 0.1;
/** A hem mirrors the seam beside it when they meet at 30 to 150 degrees. */
const MIN_HEM_CORNER_SINE = 0.5;

export function computeJoin(segments: readonly OffsetSegment[], vertexIndex: number): Join {
  const incoming = getCyclicItem(segments, vertexIndex - 1);
  const outgoing = segments[vertexIndex];
  const corner = outgoing.seamVertex;
  const incomingMm = incoming.seamVertex.allowanceMm;
  const outgoingMm = corner.allowanceMm;
  const sine = computeCrossProduct(incoming.direction, outgoing.direction);
  const cosine = computeDotProduct(incoming.direction, outgoing.direction);
  const stepJoin = { positions: [incoming.end, outgoing.start] };

  const straightSine = incomingMm === outgoingMm ? PARALLEL_SINE : STEP_SINE;
  if (cosine > 0 && Math.abs(sine) < straightSine) return stepJoin;

  const limitMm = MITER_LIMIT * Math.max(incomingMm, outgoingMm);
  if (Math.abs(sine) < PARALLEL_SINE) return computeSquareJoin(incoming, outgoing, limitMm);

  // The distance by which each offset must be extended to meet the other; negative means trimmed.
  const incomingExtensionMm = (outgoingMm - incomingMm * cosine) / sine;
  const outgoingExtensionMm = (incomingMm - outgoingMm * cosine) / sine;
  const miter = moveAlong(incoming.end, incoming.direction, incomingExtensionMm);
  const isMiterWithinLimit = computeDistanceMm(corner, miter) <= limitMm;

  if (sine < 0) {
    const canTrim =
      -incomingExtensionMm <= incoming.lengthMm / 2 &&
      -outgoingExtensionMm <= outgoing.lengthMm / 2;
    // Routing through the corner makes a loop that the union in computeCutLine removes exactly.
    return {
      positions: canTrim && isMiterWithinLimit ? [miter] : [incoming.end, corner, outgoing.start],
    };
  }

  const hemJoin = sine >= MIN_HEM_CORNER_SINE ? computeHemJoin(segments, vertexIndex) : null;
  if (hemJoin) return hemJoin;

  if (incomingExtensionMm >= 0 && outgoingExtensionMm >= 0) {
    const isSpike =
      !isMiterWithinLimit && computeTipDistanceMm(incoming, outgoing, miter) > limitMm;
    return isSpike ? computeSquareJoin(incoming, outgoing, limitMm) : { positions: [miter] };
  }

  const trimmedEnd =
    incomingExtensionMm < 0
      ? trimOffsetToLine(segments, vertexIndex, 'incoming', outgoing)
      : trimOffsetToLine(segments, vertexIndex, 'outgoing', incoming);
  if (!isMiterWithinLimit || !trimmedEnd) return stepJoin;
  return { positions: [trimmedEnd.position], trimmedVertices: trimmedEnd.trimmedVertices };
}

/** The distance of `position` from a convex corner, measured along the corner's bisector. */
function computeTipDistanceMm(
  incoming: OffsetSegment,
  outgoing: OffsetSegment,
  position: Position,
): number {
  const bisector = computeDirection(outgoing.direction, incoming.direction);
  return computeDotProduct(subtractVectors(position, outgoing.seamVertex), bisector);
}

function computeSquareJoin(
  incoming: OffsetSegment,
  outgoing: OffsetSegment,
  limitMm: number,
): Join {
  const bisector = computeDirection(outgoing.direction, incoming.direction);
  function extendToLimit(position: Position, direction: Position): Position {
    const remainingMm = limitMm - computeTipDistanceMm(incoming, outgoing, position);
    return moveAlong(position, direction, remainingMm / computeDotProduct(direction, bisector));
  }
  return {
    positions: [
      extendToLimit(incoming.end, incoming.direction),
      extendToLimit(outgoing.start, outgoing.direction),
    ],
  };
}

/**
 * Past the hem line, the cut line of the adjoining seam continues as its own mirror image, so the
 * hem lies flat when it is turned up. Returns null unless exactly one of the two edges is a hem.
 */
function computeHemJoin(segments: readonly OffsetSegment[], vertexIndex: number): Join | null {
  const sides = {
    incoming: getCyclicItem(segments, vertexIndex - 1),
    outgoing: segments[vertexIndex],
  };
  if (isHem(sides.incoming) === isHem(sides.outgoing)) return null;
  const hemSide = isHem(sides.incoming) ? 'incoming' : 'outgoing';
  const seamSide = hemSide === 'incoming' ? 'outgoing' : 'incoming';
  const hem = sides[hemSide];
  const corner = sides.outgoing.seamVertex;
  const hemLine = { start: corner, end: addVectors(corner, hem.direction) };

  const seamEnd = trimOffsetToLine(segments, vertexIndex, seamSide, hemLine);
  if (!seamEnd) return null;
  const turnedUpEdge = {
    start: reflectAcrossLine(hem.start, hemLine),
    end: reflectAcrossLine(hem.end, hemLine),
  };
  const turnedUpEnd =
    trimOffsetToLine(segments, vertexIndex, seamSide, turnedUpEdge)?.position ??
    addVectors(seamEnd.position, sides[seamSide].direction);
  const mirroredSeam = { start: seamEnd.position, end: reflectAcrossLine(turnedUpEnd, hemLine) };
  const hemEnd = trimOffsetToLine(segments, vertexIndex, hemSide, mirroredSeam);
  if (!hemEnd) return null;

  const ends = hemSide === 'incoming' ? [hemEnd, seamEnd] : [seamEnd, hemEnd];
  return {
    positions: ends.map((end) => end.position),
    trimmedVertices: ends.flatMap((end) => end.trimmedVertices),
  };
}

function isHem({ seamVertex }: OffsetSegment): boolean {
  return seamVertex.finish === 'hem' && seamVertex.allowanceMm > 0;
}
