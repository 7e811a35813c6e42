import { createContext, useContext } from 'react';

import type { Piece, StyleTree } from '@app-types/style';
import { findPiece, findPoint, type LocatedPoint } from '@services/records/lookup';

export const StyleTreeContext = createContext<StyleTree | null>(null);

/** The open style. Available in the workspace tabs, the piece editor and the overlays they open. */
export function useStyleTree(): StyleTree {
  const tree = useContext(StyleTreeContext);
  if (!tree) throw new Error('useStyleTree was called while no style is open');
  return tree;
}

/** For a sheet, whose tree keeps the record until the sheet has closed. */
export function usePiece(pieceId: string): Piece {
  const piece = findPiece(useStyleTree(), pieceId);
  if (!piece) throw new Error(`The open style has no piece with pieceId ${pieceId}`);
  return piece;
}

/** For a sheet, whose tree keeps the record until the sheet has closed. */
export function useLocatedPoint(pointId: string): LocatedPoint {
  const locatedPoint = findPoint(useStyleTree(), pointId);
  if (!locatedPoint) throw new Error(`The open style has no point with pointId ${pointId}`);
  return locatedPoint;
}
