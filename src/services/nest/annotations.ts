import type { Path, Position } from '@app-types/geometry';
import type { Piece } from '@app-types/style';
import { createOpenPath } from '@services/geometry/paths';
import {
  computeDirection,
  computeDistanceMm,
  interpolatePositions,
  moveAlong,
  rotateQuarterTurn,
} from '@services/geometry/vectors';
import { getFoldLines } from '@services/grading/folds';
import { getOutlineWinding } from '@services/grading/outline';

const GRAINLINE_ARROWHEAD_MM = 9;
const FOLD_MARK_DEPTH_MM = 14;
const FOLD_MARK_GAP_MM = 2;
const FOLD_ARROWHEAD_MM = 5;

/** A line with an arrowhead at each end. It is drawn once, not in every size. */
export function drawGrainline({ grainline }: Piece): Path[] {
  if (!grainline) return [];
  const { start, end } = grainline;
  const arrowheadMm = Math.min(GRAINLINE_ARROWHEAD_MM, computeDistanceMm(start, end) / 4);
  return [
    createOpenPath(start, end),
    drawArrowhead(end, start, arrowheadMm),
    drawArrowhead(start, end, arrowheadMm),
  ];
}

/** For each fold, a bracket inside the piece whose two arrows point at the fold. */
export function drawFoldMarks(piece: Piece, step: number): Path[] {
  return getFoldLines(piece, step).flatMap(({ start, end }) => {
    const winding = getOutlineWinding(piece, step);
    const normal = rotateQuarterTurn(computeDirection(start, end));
    const [first, second] = [0.3, 0.7].map((fraction) => {
      const foldPosition = interpolatePositions(start, end, fraction);
      return {
        tip: moveAlong(foldPosition, normal, winding * FOLD_MARK_GAP_MM),
        tail: moveAlong(foldPosition, normal, winding * FOLD_MARK_DEPTH_MM),
      };
    });
    return [
      createOpenPath(first.tip, first.tail, second.tail, second.tip),
      drawArrowhead(first.tail, first.tip, FOLD_ARROWHEAD_MM),
      drawArrowhead(second.tail, second.tip, FOLD_ARROWHEAD_MM),
    ];
  });
}

function drawArrowhead(tail: Position, tip: Position, lengthMm: number): Path {
  const direction = computeDirection(tip, tail);
  const base = moveAlong(tip, direction, lengthMm);
  const normal = rotateQuarterTurn(direction);
  return createOpenPath(
    moveAlong(base, normal, lengthMm / 2),
    tip,
    moveAlong(base, normal, -lengthMm / 2),
  );
}
