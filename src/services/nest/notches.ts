import type { Path, Position } from '@app-types/geometry';
import type { LineKind } from '@app-types/grading';
import type { NotchType, Piece } from '@app-types/style';
import { hasSeparateCutLine } from '@services/cutLine/allowance';
import { computeCutLine } from '@services/cutLine/cutLine';
import { createOpenPath } from '@services/geometry/paths';
import { castRay, computeWinding } from '@services/geometry/polygons';
import {
  addVectors,
  computeDirection,
  moveAlong,
  ORIGIN,
  rotateQuarterTurn,
  scaleVector,
} from '@services/geometry/vectors';
import { gradePiece } from '@services/grading/gradePiece';
import { flattenOutline } from '@services/grading/outline';
import { getCyclicItem } from '@utils/arrays';
import { memoizeByIdentity } from '@utils/memoize';

export const NOTCH_DEPTH_MM = 6;
export const DOUBLE_NOTCH_SPACING_MM = 6;

/** A ray along a fold starts this far past the fold's end, which itself lies on the cut line. */
const FOLD_RAY_START_MM = 0.1;

export interface GradedNotch {
  readonly pointIndex: number;
  readonly type: NotchType;
  readonly position: Position;
  /** A unit vector that points into the piece. */
  readonly direction: Position;
}

const listNotchedPoints = memoizeByIdentity(
  (piece: Piece): Pick<GradedNotch, 'pointIndex' | 'type'>[] =>
    piece.points.flatMap(({ notch }, pointIndex) =>
      notch ? [{ pointIndex, type: notch.type }] : [],
    ),
);

/** The notches at `step`, on the sew line or carried out to the cut line. */
export function gradeNotches(piece: Piece, step: number, lineKind: LineKind): GradedNotch[] {
  const notchedPoints = listNotchedPoints(piece);
  if (notchedPoints.length === 0) return [];

  const { vertices, getPointVertexIndex } = flattenOutline(piece, step);
  const winding = computeWinding(vertices);
  return notchedPoints.map(({ pointIndex, type }) => {
    const vertexIndex = getPointVertexIndex(pointIndex);
    const position = vertices[vertexIndex];
    const tangent = addVectors(
      computeDirection(getCyclicItem(vertices, vertexIndex - 1), position),
      computeDirection(position, getCyclicItem(vertices, vertexIndex + 1)),
    );
    const direction = scaleVector(rotateQuarterTurn(computeDirection(ORIGIN, tangent)), winding);
    const notch = { pointIndex, type, position, direction };
    return lineKind === 'cut' && hasSeparateCutLine(piece)
      ? moveToCutLine(notch, piece, step)
      : notch;
  });
}

/** A notch moves along its normal, or along the dart leg or the fold that ends at it. */
function moveToCutLine(notch: GradedNotch, piece: Piece, step: number): GradedNotch {
  const { pointIndex, position } = notch;
  const { points } = gradePiece(piece, step).outline;

  function getDirectionTo(neighborIndex: number): Position {
    return computeDirection(position, getCyclicItem(points, neighborIndex));
  }
  function projectOutward(inwardDirection: Position, startMm = 0): Position {
    const direction = scaleVector(inwardDirection, -1);
    const origin = moveAlong(position, direction, startMm);
    return castRay(origin, direction, computeCutLine(piece, step).nodes) ?? position;
  }

  const isAfterFold = getCyclicItem(piece.points, pointIndex - 1).edgeToNext.finish === 'fold';
  const isBeforeFold = piece.points[pointIndex].edgeToNext.finish === 'fold';
  if (isAfterFold !== isBeforeFold) {
    const alongFold = getDirectionTo(isAfterFold ? pointIndex - 1 : pointIndex + 1);
    return { ...notch, position: projectOutward(alongFold, FOLD_RAY_START_MM) };
  }

  const dartTipIndex = [pointIndex - 1, pointIndex + 1].find(
    (index) => getCyclicItem(piece.points, index).kind === 'dartTip',
  );
  const direction = dartTipIndex === undefined ? notch.direction : getDirectionTo(dartTipIndex);
  return { ...notch, direction, position: projectOutward(direction) };
}

/** One line for a single notch, and two parallel lines for a double notch. */
export function drawNotch({ type, position, direction }: GradedNotch): Path[] {
  const offsetsMm =
    type === 'double' ? [-DOUBLE_NOTCH_SPACING_MM / 2, DOUBLE_NOTCH_SPACING_MM / 2] : [0];
  return offsetsMm.map((offsetMm) => {
    const start = moveAlong(position, rotateQuarterTurn(direction), offsetMm);
    return createOpenPath(start, moveAlong(start, direction, NOTCH_DEPTH_MM));
  });
}
