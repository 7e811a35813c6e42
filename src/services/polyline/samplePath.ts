import type { Path, PathNode, Position } from '@app-types/geometry';
import { computeExtentMm } from '@services/geometry/bounds';
import { flattenPath, hasCurves } from '@services/geometry/paths';
import { CONTACT_TOLERANCE_MM } from '@services/geometry/tolerance';
import { computeDistanceMm, computeTurnDegrees } from '@services/geometry/vectors';
import { UserError } from '@services/validation/userError';
import { getCyclicItem } from '@utils/arrays';

import type { Polyline, Vertex } from './types';

export const SAMPLING_TOLERANCE_MM = 0.02;

const MAX_SMOOTH_TURN_DEGREES = 3;
const MAX_EXTENT_METERS = 200;
const MAX_COORDINATE_MM = 1e10;

/** Rejects coordinates that could not be stored, before any work depends on their magnitude. */
export function assertPlausibleExtent(positions: readonly Position[]): void {
  const isPlausible =
    positions.every(({ xMm, yMm }) => Math.abs(xMm) + Math.abs(yMm) < MAX_COORDINATE_MM) &&
    computeExtentMm(positions) <= MAX_EXTENT_METERS * 1000;
  if (isPlausible) return;
  throw new UserError(
    `A shape in this file would be over ${MAX_EXTENT_METERS} m across. The unit is wrong, or the file is damaged.`,
  );
}

export function areCoincident(first: Position, second: Position): boolean {
  return computeDistanceMm(first, second) <= 2 * CONTACT_TOLERANCE_MM;
}

export function doEndsCoincide(positions: readonly Position[]): boolean {
  return positions.length > 3 && areCoincident(positions[0], positions[positions.length - 1]);
}

/** Straight segments keep their ends as corners, and curves become samples. */
export function samplePath(path: Path): Polyline {
  assertPlausibleExtent(path.nodes);
  const vertices = hasCurves(path) ? sampleCurves(path) : path.nodes.map(createCorner);
  return { vertices, isClosed: path.isClosed || doEndsCoincide(vertices) };
}

export function createCorner({ xMm, yMm }: Position): Vertex {
  return { xMm, yMm, isCorner: true };
}

function sampleCurves(path: Path): Vertex[] {
  assertPlausibleExtent(path.nodes.flatMap((node) => [node, ...(node.controlsToNext ?? [])]));
  const flattened = flattenPath(path, SAMPLING_TOLERANCE_MM);
  const vertices = flattened.vertices.map(({ xMm, yMm }): Vertex => ({
    xMm,
    yMm,
    isCorner: false,
    isSample: true,
  }));
  path.nodes.forEach((node, index) => {
    if (!isSmoothJoin(getCyclicItem(path.nodes, index - 1), node)) {
      vertices[flattened.getVertexIndex(index)] = createCorner(node);
    }
  });
  return vertices;
}

function isSmoothJoin(previous: PathNode, node: PathNode): boolean {
  const incoming = previous.controlsToNext?.findLast((control) => !areCoincident(control, node));
  const outgoing = node.controlsToNext?.find((control) => !areCoincident(control, node));
  if (!incoming || !outgoing) return false;
  return computeTurnDegrees(incoming, node, outgoing) <= MAX_SMOOTH_TURN_DEGREES;
}
