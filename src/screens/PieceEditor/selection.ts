import type { Piece, Point } from '@app-types/style';

/** The props of the editor's parts that share the selection. */
export interface SelectionProps {
  piece: Piece;
  selectedPoint: Point | undefined;
  onSelectPoint(pointId: string | undefined): void;
}
