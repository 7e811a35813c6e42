import type { Piece } from '@app-types/style';
import { computePathLengthMm } from '@services/geometry/paths';
import { memoizeByIdentity } from '@utils/memoize';

import { gradePiece } from './gradePiece';

/** The unrounded arc length of the outline. It excludes any added seam allowance. */
export const computePerimeterMm = memoizeByIdentity((piece: Piece, step: number): number =>
  computePathLengthMm(gradePiece(piece, step).outline),
);
