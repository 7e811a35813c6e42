import type { Position } from '@app-types/geometry';
import type { GradedPath } from '@app-types/grading';
import type { Piece } from '@app-types/style';
import { hasSeparateCutLine } from '@services/cutLine/allowance';
import { computeCutLine } from '@services/cutLine/cutLine';
import { flattenPath } from '@services/geometry/paths';
import { CONTACT_TOLERANCE_MM } from '@services/geometry/tolerance';
import { computeDistanceMm } from '@services/geometry/vectors';
import { getFoldLines } from '@services/grading/folds';
import { gradePiece } from '@services/grading/gradePiece';
import { BASE_STEP } from '@services/grading/steps';
import { LAYER, MARKING_LAYERS } from '@services/import/dxf/layers';
import { markShapeCorners, mergeRepeatedVertices } from '@services/import/outline/cleanPolyline';
import { insertNotches } from '@services/import/outline/insertVertices';
import { markFold } from '@services/import/outline/markFolds';
import { matchSizes } from '@services/import/outline/matchSizes';
import { listTurnDegrees } from '@services/import/outline/measurePolyline';
import { areCoincident, createCorner } from '@services/import/outline/samplePath';
import type { GradedPolyline, Polyline } from '@services/import/outline/types';
import { drawNotch, gradeNotches } from '@services/nest/notches';
import { UserError } from '@services/validation/userError';
import { getCyclicItem } from '@utils/arrays';
import { mapAsTask, scaleProgress, type Task } from '@utils/task';

/** A line of a piece with the same vertices in every size, which CAD systems expect. */
export interface ExportedLine extends GradedPolyline {
  readonly layer: string;
}

const MATCH_TOLERANCE_MM = 0.05;
const MAX_CURVE_TURN_DEGREES = 25;
/** A curve is flattened more finely than this, so a vertex that implies more is a corner. */
const MAX_CURVE_SAGITTA_MM = 0.12;

/** The cut line of `piece`, then its sew line and markings, in the sizes at `steps`. */
export function* gradeLines(piece: Piece, steps: readonly number[]): Task<ExportedLine[]> {
  const linesBySize = yield* scaleProgress(
    mapAsTask(steps, (step) => drawLines(piece, step)),
    0,
    0.5,
  );
  const baseLines = linesBySize[steps.indexOf(BASE_STEP)];
  const task = mapAsTask(baseLines, (baseLine, index) => ({
    ...shareCorners(
      matchSizes(
        baseLine,
        linesBySize.map((lines) => lines[index]),
        MATCH_TOLERANCE_MM,
      ),
    ),
    layer: baseLine.layer,
  }));
  const gradedLines = yield* scaleProgress(task, 0.5, 1);
  if (
    !linesBySize.every(([cutLine], sizeIndex) => hasSameNotches(gradedLines[0], sizeIndex, cutLine))
  ) {
    throw new UserError(
      `Two notches of ${piece.name} meet in some sizes, which a DXF cannot grade. Move them apart.`,
    );
  }
  return gradedLines;
}

function hasSameNotches(
  { vertices, positionsBySize }: GradedPolyline,
  sizeIndex: number,
  cutLine: Polyline,
): boolean {
  const positions = positionsBySize[sizeIndex].filter((_, index) => vertices[index].hasNotch);
  const expectedNotches = cutLine.vertices.filter(({ hasNotch }) => hasNotch);
  return (
    positions.length === expectedNotches.length &&
    expectedNotches.every((notch) => positions.some((position) => areCoincident(position, notch)))
  );
}

function drawLines(piece: Piece, step: number): (Polyline & { layer: string })[] {
  const { outline, markings } = gradePiece(piece, step);
  return [
    { ...drawCutLine(piece, step), layer: LAYER.boundary },
    ...(piece.isAllowanceIncluded ? [] : [{ ...drawPath(outline), layer: MARKING_LAYERS.sewLine }]),
    ...markings.map((path, index) => ({
      ...drawPath(path),
      layer: MARKING_LAYERS[piece.markings[index].kind],
    })),
  ];
}

function drawCutLine(piece: Piece, step: number): Polyline {
  const cutLine = hasSeparateCutLine(piece)
    ? classifyVertices(computeCutLine(piece, step).nodes, true)
    : drawPath(gradePiece(piece, step).outline);
  const notches = gradeNotches(piece, step, 'cut')
    .flatMap(drawNotch)
    .map(({ nodes }) => nodes[0]);
  return getFoldLines(piece, step).reduce(
    (line, foldLine) => markFold(line, foldLine, 2 * CONTACT_TOLERANCE_MM) ?? line,
    insertNotches(cutLine, notches),
  );
}

function drawPath(path: GradedPath): Polyline {
  return classifyVertices(flattenPath(path).vertices, path.isClosed);
}

/** Tells the curve points of a flattened line from its turn points. */
function classifyVertices(positions: readonly Position[], isClosed: boolean): Polyline {
  const line = mergeRepeatedVertices({ vertices: positions.map(createCorner), isClosed });
  const cornerFlags = listCornerFlags(line.vertices, line.isClosed);
  const vertices = line.vertices.map(({ xMm, yMm }, index) => ({
    xMm,
    yMm,
    isCorner: cornerFlags[index],
  }));
  return markShapeCorners({ vertices, isClosed: line.isClosed });
}

/** A vertex has one point type, so it is a turn point if it is a corner in any size. */
function shareCorners(line: GradedPolyline): GradedPolyline {
  if (line.vertices.every(({ isCorner }) => isCorner)) return line;
  const flagsBySize = line.positionsBySize.map((positions) =>
    listCornerFlags(positions, line.isClosed),
  );
  const vertices = line.vertices.map((vertex, index) =>
    flagsBySize.some((flags) => flags[index]) ? { ...vertex, isCorner: true } : vertex,
  );
  return { ...line, vertices };
}

function listCornerFlags(positions: readonly Position[], isClosed: boolean): boolean[] {
  return listTurnDegrees(positions, isClosed).map((degrees, index) => {
    const chordMm = Math.max(
      computeDistanceMm(positions[index], getCyclicItem(positions, index - 1)),
      computeDistanceMm(positions[index], getCyclicItem(positions, index + 1)),
    );
    const sagittaMm = (chordMm * degrees * Math.PI) / 180 / 8;
    return degrees > MAX_CURVE_TURN_DEGREES || sagittaMm > MAX_CURVE_SAGITTA_MM;
  });
}
