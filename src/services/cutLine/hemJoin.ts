import { reflectAcrossLine, reflectSegment } from '@services/geometry/lines';
import { getCyclicItem } from '@utils/arrays';

import {
  computeOffsetSegment,
  type Join,
  type SeamSegment,
  trimOffsetToLine,
} from './seamSegments';

/**
 * Past the hem line, the cut line of the adjoining seam continues as its own mirror image, so the
 * hem lies flat when it is turned up. Returns null unless a hem meets a seam; beside a fold, the
 * mirror image would cut a wedge out of the middle of the hem.
 */
export function computeHemJoin(segments: readonly SeamSegment[], vertexIndex: number): Join | null {
  const sides = {
    incoming: getCyclicItem(segments, vertexIndex - 1),
    outgoing: segments[vertexIndex],
  };
  if (isHem(sides.incoming) === isHem(sides.outgoing)) return null;
  const hemSide = isHem(sides.incoming) ? 'incoming' : 'outgoing';
  const seamSide = hemSide === 'incoming' ? 'outgoing' : 'incoming';
  if (sides[seamSide].start.finish === 'fold') return null;

  const hemLine = sides[hemSide];
  const seamEnd = trimOffsetToLine(segments, vertexIndex, seamSide, hemLine);
  if (!seamEnd) return null;

  const turnedUpEdge = reflectSegment(computeOffsetSegment(hemLine), hemLine);
  const turnedUpEnd = trimOffsetToLine(segments, vertexIndex, seamSide, turnedUpEdge) ?? seamEnd;
  const mirroredSeam = reflectSegment(turnedUpEnd.segment, hemLine);
  const hemEnd = trimOffsetToLine(segments, vertexIndex, hemSide, mirroredSeam);
  if (!hemEnd) return null;

  const mirroredOffsets = turnedUpEnd.trimmedOffsets
    .slice(seamEnd.trimmedOffsets.length)
    .map((position) => reflectAcrossLine(position, hemLine));
  const positions = [seamEnd.position, ...mirroredOffsets, hemEnd.position];
  return {
    positions: hemSide === 'outgoing' ? positions : positions.reverse(),
    trimmedVertices: [...seamEnd.trimmedVertices, ...hemEnd.trimmedVertices],
  };
}

function isHem({ start }: SeamSegment): boolean {
  return start.finish === 'hem' && start.allowanceMm > 0;
}
