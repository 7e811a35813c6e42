import type { Path, Position } from './geometry';

export interface GradedPath extends Path {
  /** The graded position of each named point, by point index. */
  readonly points: readonly Position[];
  /** The index in `nodes` of each named point. The nodes between two of them are curve points. */
  readonly pointNodeIndexes: readonly number[];
}

/** One piece in one size, in the piece's own coordinates. */
export interface GradedPiece {
  readonly outline: GradedPath;
  /** By marking index. */
  readonly markings: readonly GradedPath[];
}

/** The boundary without or with seam allowance. */
export type LineKind = 'sew' | 'cut';
