import type { Bounds, Path, PathNode, Position } from '@app-types/geometry';

import {
  computeBezierLengthMm,
  computeSweptArea,
  countFlatteningIntervals,
  type CubicBezier,
  evaluateBezier,
} from './bezier';
import { computeBounds } from './bounds';
import { computeSignedArea } from './polygons';
import { FLATTENING_TOLERANCE_MM } from './tolerance';
import { computeCrossProduct, computeDistanceMm } from './vectors';

interface FlattenedPath {
  readonly vertices: readonly Position[];
  /** The index in `vertices` of the path's node at `nodeIndex`. */
  getVertexIndex(nodeIndex: number): number;
}

export function createOpenPath(...nodes: Position[]): Path {
  return { nodes, isClosed: false };
}

export function hasCurves(path: Path): boolean {
  return path.nodes.some((node) => node.controlsToNext !== undefined);
}

/** The segment that starts at `nodeIndex`, or null when that segment is straight. */
function getSegmentCurve({ nodes }: Path, nodeIndex: number): CubicBezier | null {
  const controls = nodes[nodeIndex].controlsToNext;
  if (!controls) return null;
  return [nodes[nodeIndex], controls[0], controls[1], nodes[(nodeIndex + 1) % nodes.length]];
}

export function computePathLengthMm(path: Path): number {
  const { nodes, isClosed } = path;
  const segmentCount = isClosed ? nodes.length : nodes.length - 1;
  let lengthMm = 0;
  for (let index = 0; index < segmentCount; index += 1) {
    const curve = getSegmentCurve(path, index);
    lengthMm += curve
      ? computeBezierLengthMm(curve)
      : computeDistanceMm(nodes[index], nodes[(index + 1) % nodes.length]);
  }
  return lengthMm;
}

/** The exact area of a closed path: positive when it runs clockwise on a screen. */
export function computePathSignedArea(path: Path): number {
  const { nodes } = path;
  if (!hasCurves(path)) return computeSignedArea(nodes);
  let area = 0;
  for (let index = 0; index < nodes.length; index += 1) {
    const curve = getSegmentCurve(path, index);
    area += curve
      ? computeSweptArea(curve)
      : computeCrossProduct(nodes[index], nodes[(index + 1) % nodes.length]) / 2;
  }
  return area;
}

export function flattenPath(path: Path, toleranceMm = FLATTENING_TOLERANCE_MM): FlattenedPath {
  return divideCurves(path, (curve) => countFlatteningIntervals(curve, toleranceMm));
}

/** Flattens `paths`, the sizes of one path, so that their vertices correspond by index. */
export function flattenSizes(paths: readonly Path[]): (readonly Position[])[] {
  const intervalCounts = paths[0].nodes.map((_, nodeIndex) =>
    paths.reduce((count, path) => {
      const curve = getSegmentCurve(path, nodeIndex);
      return curve
        ? Math.max(count, countFlatteningIntervals(curve, FLATTENING_TOLERANCE_MM))
        : count;
    }, 1),
  );
  return paths.map(
    (path) => divideCurves(path, (_, nodeIndex) => intervalCounts[nodeIndex]).vertices,
  );
}

function divideCurves(
  path: Path,
  countIntervals: (curve: CubicBezier, nodeIndex: number) => number,
): FlattenedPath {
  if (!hasCurves(path)) return { vertices: path.nodes, getVertexIndex: (nodeIndex) => nodeIndex };

  const vertices: Position[] = [];
  const nodeVertexIndexes: number[] = [];
  path.nodes.forEach(({ xMm, yMm }, nodeIndex) => {
    nodeVertexIndexes.push(vertices.length);
    vertices.push({ xMm, yMm });
    const curve = getSegmentCurve(path, nodeIndex);
    if (!curve) return;
    const intervalCount = countIntervals(curve, nodeIndex);
    for (let interval = 1; interval < intervalCount; interval += 1) {
      vertices.push(evaluateBezier(curve, interval / intervalCount));
    }
  });
  return { vertices, getVertexIndex: (nodeIndex) => nodeVertexIndexes[nodeIndex] };
}

export function computePathBounds(path: Path): Bounds {
  return computeBounds(flattenPath(path).vertices);
}

/** Applies an affine `transform` to the nodes and their control points. */
export function transformPath(path: Path, transform: (position: Position) => Position): Path {
  const nodes = path.nodes.map((node): PathNode => {
    const { xMm, yMm } = transform(node);
    const controls = node.controlsToNext;
    if (!controls) return { xMm, yMm };
    return { xMm, yMm, controlsToNext: [transform(controls[0]), transform(controls[1])] };
  });
  return { nodes, isClosed: path.isClosed };
}
