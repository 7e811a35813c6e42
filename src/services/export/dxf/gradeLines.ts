import type { Piece } from '@app-types/style';
import { LAYER, MARKING_LAYERS } from '@services/fileFormats/dxfLayers';
import { gradePiece } from '@services/grading/gradePiece';
import { BASE_STEP } from '@services/grading/steps';
import { matchSizes } from '@services/polyline/matchSizes';
import { doDirectionsAgree } from '@services/polyline/measurePolyline';
import { areCoincident } from '@services/polyline/samplePath';
import type { GradedPolyline, Polyline } from '@services/polyline/types';
import { UserError } from '@services/validation/userError';
import { mapSubtasks, type Task } from '@utils/task';

import { drawCutLineSizes, drawPathSizes, listCornerFlags } from './drawSizes';

/** A line of a piece with the same vertices in every size, which CAD systems expect. */
export interface ExportedLine extends GradedPolyline {
  readonly layer: string;
}

interface LineSource {
  readonly layer: string;
  drawSizes(): Task<Polyline[]>;
}

const MATCH_TOLERANCE_MM = 0.05;

/** The cut line of `piece`, then its sew line and markings, in the sizes at `steps`. */
export function gradeLines(piece: Piece, steps: readonly number[]): Task<ExportedLine[]> {
  return mapSubtasks(listLineSources(piece, steps), function* gradeLine({ layer, drawSizes }) {
    const sizes = yield* drawSizes();
    const base = sizes[steps.indexOf(BASE_STEP)];
    if (sizes.every((size) => hasSameVertices(base, size))) {
      return { ...matchByIndex(base, sizes), layer };
    }
    const line = matchByShape(base, sizes);
    if (!sizes.every((size, sizeIndex) => hasSameNotches(line, sizeIndex, size))) {
      throw new UserError(
        `Two notches of ${piece.name} meet in some sizes, which a DXF cannot grade. Move them apart.`,
      );
    }
    return { ...line, layer };
  });
}

function listLineSources(piece: Piece, steps: readonly number[]): LineSource[] {
  const sizes = steps.map((step) => gradePiece(piece, step));
  const cutLine = { layer: LAYER.boundary, drawSizes: () => drawCutLineSizes(piece, steps) };
  const sewLine = {
    layer: MARKING_LAYERS.sewLine,
    drawSizes: () => drawPathSizes(sizes.map(({ outline }) => outline)),
  };
  const markings = piece.markings.map(({ kind }, index) => ({
    layer: MARKING_LAYERS[kind],
    drawSizes: () => drawPathSizes(sizes.map((size) => size.markings[index])),
  }));
  return piece.isAllowanceIncluded ? [cutLine, ...markings] : [cutLine, sewLine, ...markings];
}

/** False for most curved cut lines, whose vertex count depends on the size. */
function hasSameVertices(base: Polyline, { vertices }: Polyline): boolean {
  return (
    vertices.length === base.vertices.length &&
    base.vertices.every(
      ({ hasNotch, isFoldStart }, index) =>
        hasNotch === vertices[index].hasNotch && isFoldStart === vertices[index].isFoldStart,
    ) &&
    doDirectionsAgree(base.vertices, vertices)
  );
}

/** A vertex has one point type, so it is a turn point if it is a corner in any size. */
function matchByIndex(base: Polyline, sizes: readonly Polyline[]): GradedPolyline {
  const positionsBySize = sizes.map((size) => size.vertices);
  const vertices = base.vertices.map((vertex, index) => ({
    ...vertex,
    isCorner: positionsBySize.some((positions) => positions[index].isCorner),
  }));
  return { ...base, vertices, positionsBySize, toleranceMm: MATCH_TOLERANCE_MM };
}

function matchByShape(base: Polyline, sizes: readonly Polyline[]): GradedPolyline {
  const line = matchSizes(base, sizes, MATCH_TOLERANCE_MM);
  const flagsBySize = line.positionsBySize.map((positions) =>
    listCornerFlags(positions, line.isClosed),
  );
  const vertices = line.vertices.map((vertex, index) => ({
    ...vertex,
    isCorner: vertex.isCorner || flagsBySize.some((flags) => flags[index]),
  }));
  return { ...line, vertices };
}

function hasSameNotches(
  { vertices, positionsBySize }: GradedPolyline,
  sizeIndex: number,
  size: Polyline,
): boolean {
  const positions = positionsBySize[sizeIndex].filter((_, index) => vertices[index].hasNotch);
  const expectedNotches = size.vertices.filter(({ hasNotch }) => hasNotch);
  return (
    positions.length === expectedNotches.length &&
    expectedNotches.every((notch) => positions.some((position) => areCoincident(position, notch)))
  );
}
