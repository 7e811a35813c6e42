import type { LineSegment } from '@app-types/geometry';
import type { Piece } from '@app-types/style';
import { getCyclicItem } from '@utils/arrays';
import { memoizeByIdentity } from '@utils/memoize';

import { gradePiece } from './gradePiece';

/** Consecutive edges that are cut on the fold, as the point indexes at their two ends. */
export interface Fold {
  readonly fromIndex: number;
  readonly toIndex: number;
}

export const findFolds = memoizeByIdentity(({ points }: Piece): Fold[] => {
  function isFoldEdge(index: number): boolean {
    return getCyclicItem(points, index).edgeToNext.finish === 'fold';
  }
  if (points.length < 2) return [];
  if (points.every((_, index) => isFoldEdge(index))) {
    return [{ fromIndex: 0, toIndex: points.length - 1 }];
  }

  const folds: Fold[] = [];
  points.forEach((_, fromIndex) => {
    if (!isFoldEdge(fromIndex) || isFoldEdge(fromIndex - 1)) return;
    let toIndex = fromIndex + 1;
    while (isFoldEdge(toIndex)) toIndex += 1;
    folds.push({ fromIndex, toIndex: toIndex % points.length });
  });
  return folds;
});

export function isCutOnFold(piece: Piece): boolean {
  return findFolds(piece).length > 0;
}

/** The chord of each fold at `step`, in point order. */
export function getFoldLines(piece: Piece, step: number): LineSegment[] {
  const { points } = gradePiece(piece, step).outline;
  return findFolds(piece).map((fold) => ({
    start: points[fold.fromIndex],
    end: points[fold.toIndex],
  }));
}
