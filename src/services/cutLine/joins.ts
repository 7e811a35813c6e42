import type { Position } from '@app-types/geometry';
import { CONTACT_TOLERANCE_MM } from '@services/geometry/tolerance';
import {
  computeCrossProduct,
  computeDirection,
  computeDotProduct,
  computeSquaredDistance,
  moveAlong,
  subtractVectors,
} from '@services/geometry/vectors';
import { getCyclicItem } from '@utils/arrays';

import { computeHemJoin } from './hemJoin';
import {
  computeOffsetPosition,
  computeOffsetSegment,
  type Join,
  type SeamSegment,
  trimOffsetToLine,
} from './seamSegments';

/** A corner is cut square at this multiple of its larger allowance. */
export const MITER_LIMIT = 2;
const PARALLEL_SINE = 1e-9;
/** Unequal allowances meet in a step when the outline turns by less than about 6 degrees. */
const STEP_SINE = 0.1;
/** A hem mirrors the seam beside it when they meet at 30 to 150 degrees. */
const MIN_HEM_CORNER_SINE = 0.5;

export function computeJoin(segments: readonly SeamSegment[], vertexIndex: number): Join {
  const incoming = getCyclicItem(segments, vertexIndex - 1);
  const outgoing = segments[vertexIndex];
  const corner = outgoing.start;
  const incomingMm = incoming.start.allowanceMm;
  const outgoingMm = corner.allowanceMm;
  const sine = computeCrossProduct(incoming.direction, outgoing.direction);
  const cosine = computeDotProduct(incoming.direction, outgoing.direction);

  const straightSine = incomingMm === outgoingMm ? PARALLEL_SINE : STEP_SINE;
  if (cosine > 0 && Math.abs(sine) < straightSine) {
    return { positions: computeOffsetEnds(incoming, outgoing) };
  }

  const widerMm = Math.max(incomingMm, outgoingMm);
  const limitMm = MITER_LIMIT * widerMm;
  if (Math.abs(sine) < PARALLEL_SINE) return computeSquareJoin(incoming, outgoing, limitMm);

  // The distance by which each offset must be extended to meet the other; negative means trimmed.
  const incomingExtensionMm = (outgoingMm - incomingMm * cosine) / sine;
  const outgoingExtensionMm = (incomingMm - outgoingMm * cosine) / sine;
  const miter = computeOffsetPosition(outgoing, -outgoingExtensionMm);
  const isMiterWithinLimit = computeSquaredDistance(corner, miter) <= limitMm * limitMm;

  if (sine < 0) {
    const canTrim =
      -incomingExtensionMm <= incoming.lengthMm / 2 &&
      -outgoingExtensionMm <= outgoing.lengthMm / 2;
    if (canTrim && isMiterWithinLimit) return { positions: [miter] };
    // Routing through the corner makes a loop that computeCutLine removes exactly.
    const [incomingEnd, outgoingStart] = computeOffsetEnds(incoming, outgoing);
    return { positions: [incomingEnd, corner, outgoingStart] };
  }

  const hemJoin = sine >= MIN_HEM_CORNER_SINE ? computeHemJoin(segments, vertexIndex) : null;
  if (hemJoin) return hemJoin;

  if (incomingExtensionMm >= 0 && outgoingExtensionMm >= 0) {
    const isSpike =
      !isMiterWithinLimit && computeTipDistanceMm(incoming, outgoing, miter) > limitMm;
    return isSpike ? computeSquareJoin(incoming, outgoing, limitMm) : { positions: [miter] };
  }

  // The narrower offset cuts into the wider allowance, along no more than that allowance's width.
  const trimMm = -Math.min(incomingExtensionMm, outgoingExtensionMm);
  const trimmedEnd =
    incomingExtensionMm < 0
      ? trimOffsetToLine(segments, vertexIndex, 'incoming', computeOffsetSegment(outgoing))
      : trimOffsetToLine(segments, vertexIndex, 'outgoing', computeOffsetSegment(incoming));
  return trimmedEnd && trimMm <= widerMm + CONTACT_TOLERANCE_MM
    ? { positions: [trimmedEnd.position], trimmedVertices: trimmedEnd.trimmedVertices }
    : { positions: computeOffsetEnds(incoming, outgoing) };
}

/** The two offsets of the vertex between the segments. Connecting them directly makes a step. */
function computeOffsetEnds(incoming: SeamSegment, outgoing: SeamSegment): [Position, Position] {
  return [computeOffsetPosition(incoming, incoming.lengthMm), computeOffsetPosition(outgoing, 0)];
}

/** The distance of `position` from a convex corner, measured along the corner's bisector. */
function computeTipDistanceMm(
  incoming: SeamSegment,
  outgoing: SeamSegment,
  position: Position,
): number {
  const bisector = computeDirection(outgoing.direction, incoming.direction);
  return computeDotProduct(subtractVectors(position, outgoing.start), bisector);
}

function computeSquareJoin(incoming: SeamSegment, outgoing: SeamSegment, limitMm: number): Join {
  const bisector = computeDirection(outgoing.direction, incoming.direction);
  function extendToLimit(position: Position, direction: Position): Position {
    const remainingMm = limitMm - computeTipDistanceMm(incoming, outgoing, position);
    return moveAlong(position, direction, remainingMm / computeDotProduct(direction, bisector));
  }
  const [incomingEnd, outgoingStart] = computeOffsetEnds(incoming, outgoing);
  return {
    positions: [
      extendToLimit(incomingEnd, incoming.direction),
      extendToLimit(outgoingStart, outgoing.direction),
    ],
  };
}
