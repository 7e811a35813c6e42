import type { Position } from '@app-types/geometry';
import type { EdgeFinish, Piece, PointKind } from '@app-types/style';
import { computeWinding, removeRepeatedVertices } from '@services/geometry/polygons';
import { flattenOutline } from '@services/grading/outline';
import { getCyclicItem } from '@utils/arrays';

import { getEdgeAllowanceMm } from './allowance';

/** A vertex of the sew line, with the allowance and finish of the segment that starts at it. */
export interface SeamVertex extends Position {
  /** 'smooth' for every vertex that is not a named point. */
  readonly kind: PointKind;
  readonly allowanceMm: number;
  readonly finish: EdgeFinish;
}

/** The flattened sew line at `step`, clockwise and without repeated vertices. */
export function buildSeamRing(piece: Piece, step: number): SeamVertex[] {
  const { vertices, getPointVertexIndex } = flattenOutline(piece, step);
  const ring = piece.points.flatMap(({ kind, edgeToNext }, pointIndex) => {
    const isLastPoint = pointIndex === piece.points.length - 1;
    const endIndex = isLastPoint ? vertices.length : getPointVertexIndex(pointIndex + 1);
    const allowanceMm = getEdgeAllowanceMm(piece, edgeToNext);
    return vertices
      .slice(getPointVertexIndex(pointIndex), endIndex)
      .map(({ xMm, yMm }, index): SeamVertex => ({
        xMm,
        yMm,
        kind: index === 0 ? kind : 'smooth',
        allowanceMm,
        finish: edgeToNext.finish,
      }));
  });
  return removeRepeatedVertices(computeWinding(ring) > 0 ? ring : reverseRing(ring));
}

function reverseRing(ring: readonly SeamVertex[]): SeamVertex[] {
  return ring
    .map(({ xMm, yMm, kind }, index) => {
      const { allowanceMm, finish } = getCyclicItem(ring, index - 1);
      return { xMm, yMm, kind, allowanceMm, finish };
    })
    .reverse();
}
