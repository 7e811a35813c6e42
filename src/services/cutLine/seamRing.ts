import type { Position } from '@app-types/geometry';
import type { Edge, EdgeFinish, Piece } from '@app-types/style';
import { removeRepeatedVertices } from '@services/geometry/polygons';
import type { Dart } from '@services/grading/findDarts';
import { gradePiece } from '@services/grading/gradePiece';
import { flattenOutline, getOutlineWinding } from '@services/grading/outline';
import { getCyclicItem, listCyclicIndexes } from '@utils/arrays';

import { getEdgeAllowanceMm } from './allowance';
import { computeCapApex } from './dartCap';

/** A vertex of the sew line, with the allowance and finish of the segment that starts at it. */
export interface SeamVertex extends Position {
  readonly allowanceMm: number;
  readonly finish: EdgeFinish;
}

/**
 * The flattened sew line at `step`, clockwise and without repeated vertices. A cap across the
 * opening of each of `darts` replaces its legs.
 */
export function buildSeamRing(piece: Piece, step: number, darts: readonly Dart[]): SeamVertex[] {
  const { points } = piece;
  const capsByEdgeIndex = new Map<number, SeamVertex[]>();
  for (const dart of darts) {
    const legIndexes = listCyclicIndexes(dart.startIndex, dart.endIndex, points.length);
    legIndexes.forEach((edgeIndex) => capsByEdgeIndex.set(edgeIndex, []));
    capsByEdgeIndex.set(dart.startIndex, buildDartCap(piece, step, dart));
  }

  const { vertices, getPointVertexIndex } = flattenOutline(piece, step);
  const ring: SeamVertex[] = [];
  points.forEach(({ edgeToNext }, edgeIndex) => {
    const cap = capsByEdgeIndex.get(edgeIndex);
    if (cap) {
      ring.push(...cap);
      return;
    }
    const isLastEdge = edgeIndex === points.length - 1;
    const endIndex = isLastEdge ? vertices.length : getPointVertexIndex(edgeIndex + 1);
    for (let index = getPointVertexIndex(edgeIndex); index < endIndex; index += 1) {
      ring.push(createSeamVertex(piece, vertices[index], edgeToNext));
    }
  });
  return removeRepeatedVertices(getOutlineWinding(piece, step) > 0 ? ring : reverseRing(ring));
}

function createSeamVertex(piece: Piece, { xMm, yMm }: Position, edge: Edge): SeamVertex {
  return { xMm, yMm, allowanceMm: getEdgeAllowanceMm(piece, edge), finish: edge.finish };
}

/** The cap takes the wider allowance of the two seams beside it, except along a fold. */
function buildDartCap(piece: Piece, step: number, dart: Dart): SeamVertex[] {
  const { startIndex, tipIndex, endIndex } = dart;
  const before = getCyclicItem(piece.points, startIndex - 1).edgeToNext;
  const after = piece.points[endIndex].edgeToNext;
  const differenceMm = getEdgeAllowanceMm(piece, after) - getEdgeAllowanceMm(piece, before);
  const firstHalf = differenceMm > 0 && startIndex !== tipIndex ? after : before;
  const secondHalf = differenceMm < 0 && endIndex !== tipIndex ? before : after;
  return [
    createSeamVertex(piece, gradePiece(piece, step).outline.points[startIndex], firstHalf),
    createSeamVertex(piece, computeCapApex(piece, step, dart), secondHalf),
  ];
}

function reverseRing(ring: readonly SeamVertex[]): SeamVertex[] {
  return ring
    .map(({ xMm, yMm }, index) => {
      const { allowanceMm, finish } = getCyclicItem(ring, index - 1);
      return { xMm, yMm, allowanceMm, finish };
    })
    .reverse();
}
