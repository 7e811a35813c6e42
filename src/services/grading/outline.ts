import type { Path, Position } from '@app-types/geometry';
import type { Piece } from '@app-types/style';
import { computePathSignedArea, flattenPath } from '@services/geometry/paths';
import { findNearestSegment, type Polygon } from '@services/geometry/polygons';
import {
  computeCrossProduct,
  computeDirection,
  computeDotProduct,
} from '@services/geometry/vectors';
import { getCyclicItem, listCyclicIndexes } from '@utils/arrays';
import { memoizeByIdentity } from '@utils/memoize';

import { gradePiece } from './gradePiece';
import { BASE_STEP } from './steps';

/** A graded outline as a polygon, for intersection tests and offsets. */
interface FlattenedOutline {
  readonly vertices: Polygon;
  getPointVertexIndex(pointIndex: number): number;
  /** The index of the point whose edge contains the segment that starts at `vertexIndex`. */
  getEdgeIndex(vertexIndex: number): number;
}

export const flattenOutline = memoizeByIdentity((piece: Piece, step: number): FlattenedOutline => {
  const { outline } = gradePiece(piece, step);
  const { vertices, getVertexIndex } = flattenPath(outline);
  return {
    vertices,
    getPointVertexIndex: (pointIndex) => getVertexIndex(outline.pointNodeIndexes[pointIndex]),
    getEdgeIndex: (vertexIndex) =>
      outline.pointNodeIndexes.findLastIndex(
        (nodeIndex) => getVertexIndex(nodeIndex) <= vertexIndex,
      ),
  };
});

/** 1 when the points run clockwise on a screen, -1 when they run counterclockwise. */
export const getOutlineWinding = memoizeByIdentity((piece: Piece, step: number): number =>
  computePathSignedArea(gradePiece(piece, step).outline) < 0 ? -1 : 1,
);

/** The unit directions, in point order, in which the outline reaches and leaves a point. */
interface PointTangents {
  readonly incoming: Position;
  readonly outgoing: Position;
  /** The angle between them: positive at a convex corner and negative at a concave one. */
  readonly turnDegrees: number;
}

export function computePointTangents(
  piece: Piece,
  step: number,
  pointIndex: number,
): PointTangents {
  const { nodes, pointNodeIndexes } = gradePiece(piece, step).outline;
  const nodeIndex = pointNodeIndexes[pointIndex];
  const node = nodes[nodeIndex];
  const previous = getCyclicItem(nodes, nodeIndex - 1);
  const next = getCyclicItem(nodes, nodeIndex + 1);
  const incoming = computeDirection(previous.controlsToNext?.[1] ?? previous, node);
  const outgoing = computeDirection(node, node.controlsToNext?.[0] ?? next);
  const turnRadians = Math.atan2(
    getOutlineWinding(piece, step) * computeCrossProduct(incoming, outgoing),
    computeDotProduct(incoming, outgoing),
  );
  return { incoming, outgoing, turnDegrees: (turnRadians * 180) / Math.PI };
}

/** The open path along the outline, in point order, between two point indexes. */
export function sliceOutline(piece: Piece, step: number, fromIndex: number, toIndex: number): Path {
  const { nodes, points, pointNodeIndexes } = gradePiece(piece, step).outline;
  const nodeIndexes = listCyclicIndexes(
    pointNodeIndexes[fromIndex],
    pointNodeIndexes[toIndex],
    nodes.length,
  );
  return { nodes: [...nodeIndexes.map((index) => nodes[index]), points[toIndex]], isClosed: false };
}

/** The edge from the point at `edgeIndex` to the next point. */
export function getEdgePath(piece: Piece, step: number, edgeIndex: number): Path {
  return sliceOutline(piece, step, edgeIndex, (edgeIndex + 1) % piece.points.length);
}

interface NearestEdge {
  readonly edgeIndex: number;
  /** Infinity when the piece has no point. */
  readonly distanceMm: number;
}

/** The edge of the base outline that is nearest to `position`. */
export function findNearestEdge(piece: Piece, position: Position): NearestEdge {
  const { vertices, getEdgeIndex } = flattenOutline(piece, BASE_STEP);
  const { segmentIndex, distanceMm } = findNearestSegment(position, vertices);
  return { edgeIndex: getEdgeIndex(segmentIndex), distanceMm };
}
