import type { Piece, Point, StyleTree } from './style';

/** The records with one name in two styles. At most one of the two is null. */
export interface NameMatch<Item> {
  readonly name: string;
  readonly before: Item | null;
  readonly after: Item | null;
}

export type ChangeKind = 'added' | 'removed' | 'changed';

export interface StyleChange {
  readonly entity: 'piece' | 'point' | 'rule' | 'size';
  readonly kind: ChangeKind;
  /** For a rule, the name of its point. */
  readonly name: string;
  /** One phrase for the user per difference. */
  readonly details: readonly string[];
  /** The largest displacement that the change causes in any size; 0 when nothing moves. */
  readonly movementMm: number;
  /** For a rule, the step at which the displacement is `movementMm`. */
  readonly peakStep?: number;
  /** Absent for a size. */
  readonly pieceMatch?: NameMatch<Piece>;
  /** Present for a point or a rule. */
  readonly pointMatch?: NameMatch<Point>;
}

export interface StyleComparison {
  readonly before: StyleTree;
  readonly after: StyleTree;
  readonly pieceMatches: readonly NameMatch<Piece>[];
  /** Descending by `movementMm`. */
  readonly changes: readonly StyleChange[];
}
