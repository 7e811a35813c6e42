import type { Path } from '@app-types/geometry';
import type { Measurement, OutlineRange, Piece, SeamPair, StyleTree } from '@app-types/style';
import { computePathLengthMm } from '@services/geometry/paths';
import { listDartEdgeIndexes } from '@services/grading/findDarts';
import { sliceOutline } from '@services/grading/outline';
import { findPiece, findPointIndex } from '@services/records/lookup';
import { listCyclicIndexes, sumBy } from '@utils/arrays';
import { memoizeByIdentity } from '@utils/memoize';

/** Consecutive edges, as the point indexes at their two ends. */
interface EdgeRun {
  readonly fromIndex: number;
  readonly toIndex: number;
}

/** The pieces that have two points for a range to end at. */
export function listMeasurablePieces({ pieces }: StyleTree): Piece[] {
  return pieces.filter((piece) => piece.points.length >= 2);
}

export function getRangePiece(tree: StyleTree, { pieceId }: OutlineRange): Piece {
  const piece = findPiece(tree, pieceId);
  if (!piece) throw new Error(`Outline range has unknown pieceId ${pieceId}`);
  return piece;
}

/** The piece that a form shows first: that of the first range, or else the first measurable one. */
export function getInitialPiece(tree: StyleTree, ranges: readonly OutlineRange[]): Piece {
  return ranges.length > 0 ? getRangePiece(tree, ranges[0]) : listMeasurablePieces(tree)[0];
}

/** The outline of a piece that includes its allowance is its cut line, which has other lengths. */
export function isMeasuredOnCutLine(tree: StyleTree, record: SeamPair | Measurement): boolean {
  const ranges = 'spans' in record ? record.spans : [...record.sideA, ...record.sideB];
  return ranges.some((range) => getRangePiece(tree, range).isAllowanceIncluded);
}

/** Omits each dart that lies entirely within `range`, because it is sewn shut before the seam. */
export function listRangeEdgeIndexes(piece: Piece, range: OutlineRange): number[] {
  const edgeIndexes = new Set(
    listCyclicIndexes(
      findPointIndex(piece, range.fromPointId),
      findPointIndex(piece, range.toPointId),
      piece.points.length,
    ),
  );
  listDartEdgeIndexes(piece)
    .filter((legIndexes) => legIndexes.every((index) => edgeIndexes.has(index)))
    .flat()
    .forEach((index) => edgeIndexes.delete(index));
  return [...edgeIndexes];
}

/** The ends of a run must differ, so a whole outline becomes two runs. */
export function groupEdgeRuns(edgeIndexes: ReadonlySet<number>, pointCount: number): EdgeRun[] {
  if (edgeIndexes.size === pointCount) {
    return [
      { fromIndex: 0, toIndex: pointCount - 1 },
      { fromIndex: pointCount - 1, toIndex: 0 },
    ];
  }
  return [...edgeIndexes]
    .filter((index) => !edgeIndexes.has((index + pointCount - 1) % pointCount))
    .sort((first, second) => first - second)
    .map((fromIndex) => {
      let toIndex = fromIndex;
      while (edgeIndexes.has(toIndex)) toIndex = (toIndex + 1) % pointCount;
      return { fromIndex, toIndex };
    });
}

const listRunsBetween = memoizeByIdentity(
  (piece: Piece, fromPointId: string, toPointId: string): EdgeRun[] => {
    const edgeIndexes = listRangeEdgeIndexes(piece, { pieceId: piece.id, fromPointId, toPointId });
    return groupEdgeRuns(new Set(edgeIndexes), piece.points.length);
  },
);

/** The arc length along the outline between two point indexes, with any darts. */
export const computeRunLengthMm = memoizeByIdentity(
  (piece: Piece, step: number, fromIndex: number, toIndex: number): number =>
    computePathLengthMm(sliceOutline(piece, step, fromIndex, toIndex)),
);

/** The sew line of `range` at `step`, as one path for each part between darts. */
export function drawRange(piece: Piece, range: OutlineRange, step: number): Path[] {
  return listRunsBetween(piece, range.fromPointId, range.toPointId).map((run) =>
    sliceOutline(piece, step, run.fromIndex, run.toIndex),
  );
}

/** The arc length of the sew line of `range` at `step`, without its darts. */
export function computeRangeLengthMm(piece: Piece, range: OutlineRange, step: number): number {
  return sumBy(listRunsBetween(piece, range.fromPointId, range.toPointId), (run) =>
    computeRunLengthMm(piece, step, run.fromIndex, run.toIndex),
  );
}

/** "Neck point to Shoulder tip". */
export function formatRangeName(piece: Piece, { fromPointId, toPointId }: OutlineRange): string {
  return [fromPointId, toPointId]
    .map((pointId) => piece.points[findPointIndex(piece, pointId)].name)
    .join(' to ');
}
