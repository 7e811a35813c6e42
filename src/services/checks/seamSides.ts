import type { OutlineRange, Piece, SeamPair } from '@app-types/style';
import { listDartEdgeIndexes } from '@services/grading/findDarts';
import { toggleItem } from '@utils/arrays';

import { groupEdgeRuns, listRangeEdgeIndexes } from './outlineRanges';

export const SEAM_SIDES = ['sideA', 'sideB'] as const;

export type SeamSide = (typeof SEAM_SIDES)[number];

export type SeamSides = Pick<SeamPair, SeamSide>;

/** The edges of `piece` that `ranges` cover. */
export function getSideEdgeIndexes(piece: Piece, ranges: readonly OutlineRange[]): Set<number> {
  return new Set(
    ranges
      .filter((range) => range.pieceId === piece.id)
      .flatMap((range) => listRangeEdgeIndexes(piece, range)),
  );
}

/** Every edge except the dart legs. A leg in `selectedIndexes` is listed, so it can be removed. */
export function listSeamEdgeIndexes(piece: Piece, selectedIndexes: ReadonlySet<number>): number[] {
  const dartEdgeIndexes = new Set(listDartEdgeIndexes(piece).flat());
  return [...piece.points.keys()].filter(
    (index) => !dartEdgeIndexes.has(index) || selectedIndexes.has(index),
  );
}

/** Replaces the edges that `side` has on `piece`, and removes those edges from the other side. */
export function setSideEdges(
  sides: SeamSides,
  side: SeamSide,
  piece: Piece,
  edgeIndexes: ReadonlySet<number>,
): SeamSides {
  const otherSide = side === 'sideA' ? 'sideB' : 'sideA';
  const otherEdgeIndexes = getSideEdgeIndexes(piece, sides[otherSide]);
  edgeIndexes.forEach((index) => otherEdgeIndexes.delete(index));
  return {
    ...sides,
    [side]: replacePieceRanges(sides[side], piece, edgeIndexes),
    [otherSide]: replacePieceRanges(sides[otherSide], piece, otherEdgeIndexes),
  };
}

/** Adds the edge to `side` or removes it. Returns `sides` itself for an unselected dart leg. */
export function toggleSideEdge(
  sides: SeamSides,
  side: SeamSide,
  piece: Piece,
  edgeIndex: number,
): SeamSides {
  const edgeIndexes = getSideEdgeIndexes(piece, sides[side]);
  if (!listSeamEdgeIndexes(piece, edgeIndexes).includes(edgeIndex)) return sides;
  return setSideEdges(sides, side, piece, toggleItem(edgeIndexes, edgeIndex));
}

function replacePieceRanges(
  ranges: readonly OutlineRange[],
  { id: pieceId, points }: Piece,
  edgeIndexes: ReadonlySet<number>,
): OutlineRange[] {
  const pieceRanges = groupEdgeRuns(edgeIndexes, points.length).map(({ fromIndex, toIndex }) => ({
    pieceId,
    fromPointId: points[fromIndex].id,
    toPointId: points[toIndex].id,
  }));
  return [...ranges.filter((range) => range.pieceId !== pieceId), ...pieceRanges];
}
