import type { Path, Position } from '@app-types/geometry';
import type { LineKind } from '@app-types/grading';
import type { NotchType, Piece } from '@app-types/style';
import { hasSeparateCutLine } from '@services/cutLine/allowance';
import { createOpenPath } from '@services/geometry/paths';
import {
  addVectors,
  computeDirection,
  moveAlong,
  ORIGIN,
  rotateQuarterTurn,
  scaleVector,
} from '@services/geometry/vectors';
import { gradePiece } from '@services/grading/gradePiece';
import { computePointTangents, getOutlineWinding } from '@services/grading/outline';
import { memoizeByIdentity } from '@utils/memoize';

import { moveToCutLine } from './cutLineNotch';

const NOTCH_DEPTH_MM = 6;
const DOUBLE_NOTCH_SPACING_MM = 6;

export interface GradedNotch {
  readonly pointIndex: number;
  readonly type: NotchType;
  readonly position: Position;
  /** A unit vector that points into the piece. */
  readonly direction: Position;
  /** Less than `NOTCH_DEPTH_MM` in a narrow allowance. */
  readonly depthMm: number;
}

const listNotchedPoints = memoizeByIdentity(
  (piece: Piece): Pick<GradedNotch, 'pointIndex' | 'type'>[] =>
    piece.points.flatMap(({ notch }, pointIndex) =>
      notch ? [{ pointIndex, type: notch.type }] : [],
    ),
);

/** The notches at `step`, on the sew line or carried out to the cut line. */
export function gradeNotches(piece: Piece, step: number, lineKind: LineKind): GradedNotch[] {
  const isOnCutLine = lineKind === 'cut' && hasSeparateCutLine(piece);
  return listNotchedPoints(piece).map(({ pointIndex, type }) => {
    const { incoming, outgoing } = computePointTangents(piece, step, pointIndex);
    const tangent = computeDirection(ORIGIN, addVectors(incoming, outgoing));
    const notch = {
      pointIndex,
      type,
      position: gradePiece(piece, step).outline.points[pointIndex],
      direction: scaleVector(rotateQuarterTurn(tangent), getOutlineWinding(piece, step)),
      depthMm: NOTCH_DEPTH_MM,
    };
    return isOnCutLine ? moveToCutLine(notch, piece, step) : notch;
  });
}

/** One line for a single notch, and two parallel lines for a double notch. */
export function drawNotch({ type, position, direction, depthMm }: GradedNotch): Path[] {
  const offsetsMm =
    type === 'double' ? [-DOUBLE_NOTCH_SPACING_MM / 2, DOUBLE_NOTCH_SPACING_MM / 2] : [0];
  return offsetsMm.map((offsetMm) => {
    const start = moveAlong(position, rotateQuarterTurn(direction), offsetMm);
    return createOpenPath(start, moveAlong(start, direction, depthMm));
  });
}
