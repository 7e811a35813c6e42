import type {
  Edge,
  GradeRule,
  Marking,
  Measurement,
  Notch,
  Piece,
  Point,
  SeamPair,
  Size,
  Style,
} from './style';

interface StyleChild {
  readonly styleId: string;
  readonly sortOrder: number;
}

interface PieceChild {
  readonly pieceId: string;
  readonly sortOrder: number;
}

interface PointChild {
  readonly pointId: string;
}

interface PointRow extends Omit<Point, 'rule' | 'notch' | 'edgeToNext'>, Edge, PieceChild {
  /** Null for a point of the outline. */
  readonly markingId: string | null;
}

/** The flat, relational form of each record of a `StyleTree`, by table. */
export interface RowByTable {
  styles: Style;
  pieces: Omit<Piece, 'points' | 'markings'> & StyleChild;
  markings: Omit<Marking, 'points'> & PieceChild;
  points: PointRow;
  gradeRules: GradeRule & PointChild;
  notches: Notch & PointChild;
  sizes: Size & StyleChild;
  seamPairs: SeamPair & StyleChild;
  measurements: Measurement & StyleChild;
}

export type TableName = keyof RowByTable;

export type RowSet = { readonly [Table in TableName]: readonly RowByTable[Table][] };

export interface TableChanges {
  readonly tableName: TableName;
  /** Rows to insert, or to update where the id exists. */
  readonly upsertedRows: readonly RowByTable[TableName][];
  readonly deletedIds: readonly string[];
}
