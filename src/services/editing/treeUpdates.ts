import type { Piece, Point, Style, StyleTree } from '@app-types/style';
import { mapPreservingIdentity } from '@utils/arrays';

export function updateStyle(tree: StyleTree, fields: Partial<Style>): StyleTree {
  return { ...tree, style: { ...tree.style, ...fields } };
}

export function updatePiece(
  tree: StyleTree,
  pieceId: string,
  update: (piece: Piece) => Piece,
): StyleTree {
  return {
    ...tree,
    pieces: tree.pieces.map((piece) => (piece.id === pieceId ? update(piece) : piece)),
  };
}

/** Maps the outline points and marking points. Returns `piece` itself when none is replaced. */
export function mapPiecePoints(piece: Piece, mapPoint: (point: Point) => Point): Piece {
  const points = mapPreservingIdentity(piece.points, mapPoint);
  const markings = mapPreservingIdentity(piece.markings, (marking) => {
    const markingPoints = mapPreservingIdentity(marking.points, mapPoint);
    return markingPoints === marking.points ? marking : { ...marking, points: markingPoints };
  });
  const isUnchanged = points === piece.points && markings === piece.markings;
  return isUnchanged ? piece : { ...piece, points, markings };
}

/** Updates one outline point or marking point. */
export function updatePoint(piece: Piece, pointId: string, update: (point: Point) => Point): Piece {
  return mapPiecePoints(piece, (point) => (point.id === pointId ? update(point) : point));
}
