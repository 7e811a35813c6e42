import type { Piece, StyleTree } from '@app-types/style';
import { countCurvePoints } from '@services/records/lookup';
import { sumBy } from '@utils/arrays';
import { memoizeByIdentity } from '@utils/memoize';

import { assertWithinLimit } from './limits';

/** Throws a `UserError` that names the first limit on record counts that `tree` exceeds. */
export function assertStyleWithinLimits({
  pieces,
  sizes,
}: Pick<StyleTree, 'pieces' | 'sizes'>): void {
  assertWithinLimit('piecesPerStyle', pieces.length);
  assertWithinLimit('sizesPerStyle', sizes.length);
  pieces.forEach((piece) => assertPieceWithinLimits(piece));
}

const assertPieceWithinLimits = memoizeByIdentity((piece: Piece): void => {
  assertWithinLimit('pointsPerPiece', piece.points.length);
  assertWithinLimit('curvePointsPerPiece', countCurvePoints(piece));
  assertWithinLimit(
    'markingPointsPerPiece',
    sumBy(piece.markings, (marking) => marking.points.length),
  );
});
