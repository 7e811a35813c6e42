import type { Path, Position } from '@app-types/geometry';
import type { Piece } from '@app-types/style';
import { hasSeparateCutLine } from '@services/cutLine/allowance';
import { computeCutLine } from '@services/cutLine/cutLine';
import { flattenSizes } from '@services/geometry/paths';
import { CONTACT_TOLERANCE_MM } from '@services/geometry/tolerance';
import { computeDistanceMm } from '@services/geometry/vectors';
import { getFoldLines } from '@services/grading/folds';
import { gradePiece } from '@services/grading/gradePiece';
import { drawNotch, gradeNotches } from '@services/nest/notches';
import { markShapeCorners, mergeRepeatedVertices } from '@services/polyline/cleanPolyline';
import { insertNotches } from '@services/polyline/insertVertices';
import { markFold } from '@services/polyline/markFolds';
import { listTurnDegrees } from '@services/polyline/measurePolyline';
import { createCorner } from '@services/polyline/samplePath';
import type { Polyline } from '@services/polyline/types';
import { getCyclicItem } from '@utils/arrays';
import { mapAsTask, type Task } from '@utils/task';

const MAX_CURVE_TURN_DEGREES = 25;
/** A curve is flattened more finely than this, so a vertex that implies more is a corner. */
const MAX_CURVE_SAGITTA_MM = 0.12;

/** The cut line at each of `steps`, with its notches and folds. */
export function* drawCutLineSizes(piece: Piece, steps: readonly number[]): Task<Polyline[]> {
  const positionsBySize = hasSeparateCutLine(piece)
    ? steps.map((step) => computeCutLine(piece, step).nodes)
    : flattenSizes(steps.map((step) => gradePiece(piece, step).outline));
  return yield* mapAsTask(steps, (step, sizeIndex) => {
    const notches = gradeNotches(piece, step, 'cut')
      .flatMap(drawNotch)
      .map(({ nodes }) => nodes[0]);
    return getFoldLines(piece, step).reduce(
      (line, foldLine) => markFold(line, foldLine, 2 * CONTACT_TOLERANCE_MM) ?? line,
      insertNotches(classifyVertices(positionsBySize[sizeIndex], true), notches),
    );
  });
}

/** `paths` are the sizes of one outline or marking. */
export function drawPathSizes(paths: readonly Path[]): Task<Polyline[]> {
  return mapAsTask(flattenSizes(paths), (positions) =>
    classifyVertices(positions, paths[0].isClosed),
  );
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

export function listCornerFlags(positions: readonly Position[], isClosed: boolean): boolean[] {
  return listTurnDegrees(positions, isClosed).map((degrees, index) => {
    const chordMm = Math.max(
      computeDistanceMm(positions[index], getCyclicItem(positions, index - 1)),
      computeDistanceMm(positions[index], getCyclicItem(positions, index + 1)),
    );
    const sagittaMm = (chordMm * degrees * Math.PI) / 180 / 8;
    return degrees > MAX_CURVE_TURN_DEGREES || sagittaMm > MAX_CURVE_SAGITTA_MM;
  });
}
