import type { Path, Position } from '@app-types/geometry';
import type { Piece } from '@app-types/style';
import { findPieceDarts } from '@services/grading/findDarts';
import { gradePiece } from '@services/grading/gradePiece';
import { sliceOutline } from '@services/grading/outline';

interface DartDrawing {
  readonly legs: Path;
  readonly tip: Position;
}

/** The darts of the sew line. A cut line passes over their openings and does not show them. */
export function drawDarts(piece: Piece, step: number): DartDrawing[] {
  return findPieceDarts(piece).map(({ startIndex, tipIndex, endIndex }) => ({
    legs: sliceOutline(piece, step, startIndex, endIndex),
    tip: gradePiece(piece, step).outline.points[tipIndex],
  }));
}
