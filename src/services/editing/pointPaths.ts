import type { Piece, Point } from '@app-types/style';

/** A piece's outline or one of its markings. Both are edited by the same functions. */
interface PointPath {
  /** The id of the piece for its outline, or the id of the marking. */
  readonly id: string;
  readonly points: readonly Point[];
  readonly isClosed: boolean;
}

/** The marking that contains the point, or else the outline. */
export function findPointPath(piece: Piece, pointId: string | undefined): PointPath {
  const marking = piece.markings.find(({ points }) => points.some((point) => point.id === pointId));
  return marking ?? { id: piece.id, points: piece.points, isClosed: true };
}

/** A marking that is left without points is deleted. */
export function replacePathPoints(piece: Piece, path: PointPath, points: readonly Point[]): Piece {
  if (path.id === piece.id) return { ...piece, points };
  const markings = piece.markings
    .map((marking) => (marking.id === path.id ? { ...marking, points } : marking))
    .filter((marking) => marking.points.length > 0);
  return { ...piece, markings };
}
