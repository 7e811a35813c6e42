import type { LineSegment, Position } from '@app-types/geometry';
import type { MarkingKind, Piece } from '@app-types/style';
import type { Polyline, SourceNotch } from '@services/polyline/types';

export interface SourceMarking extends Polyline {
  readonly kind: MarkingKind;
}

export interface PieceGeometry {
  readonly outline: Polyline;
  readonly markings: readonly SourceMarking[];
  /** Each belongs at the nearest position of the outline. */
  readonly notches: readonly SourceNotch[];
  readonly foldLines: readonly LineSegment[];
  readonly grainline: LineSegment | null;
}

/** One size of one piece as a file draws it, in pattern space. */
export interface SourcePiece
  extends PieceGeometry, Pick<Piece, 'id' | 'name' | 'cutQuantity' | 'mirrored' | 'notes'> {
  /** Clauses for the user that follow the piece's name. */
  readonly warnings: readonly string[];
}

/** A line of a drawing that does not say which lines form a piece. */
export interface Contour extends Polyline {
  /** The position in the file, which is the same at every scale. */
  readonly index: number;
  /** Open contours are joined within their group first. */
  readonly groupKey: string;
  /** Possible piece names, most specific first. */
  readonly names: readonly string[];
  /** Layer names, ids and classes, which may say that the line is a notch or a grainline. */
  readonly tags: string;
  /** A filled shape without a stroke, such as a logo or outlined text. */
  readonly isFillOnly?: boolean;
  /** A ring whose lines do not quite meet in the file. */
  readonly hasClosedGaps?: boolean;
  /** The open contours from which a ring was joined. */
  readonly parts?: readonly Contour[];
  /** What the file's metadata states about the piece, such as "Cut 1 on fold". */
  readonly cutInstruction?: string;
}

export interface Label extends Position {
  readonly text: string;
}
