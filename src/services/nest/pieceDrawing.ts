import type { Bounds, Path, Position } from '@app-types/geometry';
import type { LineKind } from '@app-types/grading';
import type { MarkingKind, Piece } from '@app-types/style';
import { computeCutLine } from '@services/cutLine/cutLine';
import { computeBounds, mergeBounds } from '@services/geometry/bounds';
import { computePathBounds, createOpenPath } from '@services/geometry/paths';
import { moveAlong, rotateQuarterTurn } from '@services/geometry/vectors';
import { gradePiece } from '@services/grading/gradePiece';
import { flattenOutline } from '@services/grading/outline';
import { memoizeByIdentity } from '@utils/memoize';

import { drawGrainline } from './annotations';
import { drawNotch, gradeNotches } from './notches';

const DRILL_HOLE_RADIUS_MM = 2;
const DRILL_CROSS_RADIUS_MM = 3.5;
/** The control point distance, in radii, of the cubic Bezier that approximates a quarter circle. */
const QUARTER_CIRCLE_HANDLE = 0.5523;
const AXIS_DIRECTIONS: readonly Position[] = [
  { xMm: 1, yMm: 0 },
  { xMm: 0, yMm: 1 },
  { xMm: -1, yMm: 0 },
  { xMm: 0, yMm: -1 },
];

interface MarkingDrawing {
  readonly kind: MarkingKind;
  readonly paths: readonly Path[];
}

/** What the canvas and the exporters draw for one size of one piece, in the piece's coordinates. */
export interface PieceDrawing {
  readonly boundary: Path;
  readonly notches: readonly Path[];
  readonly markings: readonly MarkingDrawing[];
}

export function drawPiece(piece: Piece, step: number, lineKind: LineKind): PieceDrawing {
  return {
    boundary: drawBoundary(piece, step, lineKind),
    notches: gradeNotches(piece, step, lineKind).flatMap(drawNotch),
    markings: drawMarkings(piece, step),
  };
}

export function drawBoundary(piece: Piece, step: number, lineKind: LineKind): Path {
  return lineKind === 'cut' ? computeCutLine(piece, step) : gradePiece(piece, step).outline;
}

function drawMarkings(piece: Piece, step: number): MarkingDrawing[] {
  return gradePiece(piece, step).markings.map((path, index) => {
    const { kind } = piece.markings[index];
    return { kind, paths: kind === 'drillHole' ? path.points.flatMap(drawDrillHole) : [path] };
  });
}

/** A circle with a cross through it. */
function drawDrillHole(center: Position): Path[] {
  const handleMm = QUARTER_CIRCLE_HANDLE * DRILL_HOLE_RADIUS_MM;
  const nodes = AXIS_DIRECTIONS.map((direction) => {
    const nextDirection = rotateQuarterTurn(direction);
    const start = moveAlong(center, direction, DRILL_HOLE_RADIUS_MM);
    const end = moveAlong(center, nextDirection, DRILL_HOLE_RADIUS_MM);
    const controlsToNext = [
      moveAlong(start, nextDirection, handleMm),
      moveAlong(end, direction, handleMm),
    ] as const;
    return { ...start, controlsToNext };
  });
  const crossLines = AXIS_DIRECTIONS.slice(0, 2).map((direction) =>
    createOpenPath(
      moveAlong(center, direction, -DRILL_CROSS_RADIUS_MM),
      moveAlong(center, direction, DRILL_CROSS_RADIUS_MM),
    ),
  );
  return [{ nodes, isClosed: true }, ...crossLines];
}

const computeSizeBounds = memoizeByIdentity(
  (piece: Piece, step: number, lineKind: LineKind): Bounds => {
    if (lineKind === 'cut') {
      // The cut line of an outline that crosses itself surrounds only a part of it.
      return mergeBounds([
        computePathBounds(computeCutLine(piece, step)),
        computeSizeBounds(piece, step, 'sew'),
      ]);
    }
    return mergeBounds([
      computeBounds(flattenOutline(piece, step).vertices),
      ...gradePiece(piece, step).markings.map(computePathBounds),
    ]);
  },
);

/** The bounds of the piece's boundary and markings over all `steps`, and of its grainline. */
export function computePieceBounds(
  piece: Piece,
  steps: readonly number[],
  lineKind: LineKind,
): Bounds {
  return mergeBounds([
    ...steps.map((step) => computeSizeBounds(piece, step, lineKind)),
    ...drawGrainline(piece).map(computePathBounds),
  ]);
}
