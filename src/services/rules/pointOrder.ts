import type { Piece, Point } from '@app-types/style';
import { listPiecePoints } from '@services/records/lookup';

export type PointSequence = 'all' | 'missingRules';

/** The point after `pointId` over all `pieces`. Only the search for a missing rule wraps around. */
export function findNextPoint(
  pieces: readonly Piece[],
  pointId: string,
  sequence: PointSequence,
): Point | undefined {
  const points = pieces.flatMap((piece) => listPiecePoints(piece));
  const index = points.findIndex((point) => point.id === pointId);
  if (sequence === 'all') return points.at(index + 1);
  return [...points.slice(index + 1), ...points.slice(0, index)].find((point) => !point.rule);
}
