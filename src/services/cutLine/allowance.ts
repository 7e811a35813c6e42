import type { Edge, Piece } from '@app-types/style';
import { memoizeByIdentity } from '@utils/memoize';

/** The width that the cut line adds outside `edge`. */
export function getEdgeAllowanceMm(piece: Piece, edge: Edge): number {
  if (piece.isAllowanceIncluded || edge.finish === 'fold') return 0;
  return edge.allowanceMm ?? piece.seamAllowanceMm ?? 0;
}

/** False when the cut line is the outline itself. */
export const hasSeparateCutLine = memoizeByIdentity(
  (piece: Piece): boolean =>
    piece.points.length >= 3 &&
    piece.points.some((point) => getEdgeAllowanceMm(piece, point.edgeToNext) > 0),
);

export function isAllowanceRecorded(piece: Piece): boolean {
  return piece.isAllowanceIncluded || piece.seamAllowanceMm !== null;
}
