import type { Path, Position } from '@app-types/geometry';
import type { Piece } from '@app-types/style';
import { flattenPath } from '@services/geometry/paths';
import { findNearestSegment, type Polygon } from '@services/geometry/polygons';
import { listCyclicIndexes } from '@utils/arrays';
import { memoizeByIdentity } from '@utils/memoize';

import { gradePiece } from './gradePiece';

/** A graded outline as a polygon, for intersection tests and offsets. */
export interface FlattenedOutline {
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

export interface NearestEdge {
  readonly edgeIndex: number;
  /** Infinity when the piece has no point. */
  readonly distanceMm: number;
}

/** The edge of the base outline that is nearest to `position`. */
export function findNearestEdge(piece: Piece, position: Position): NearestEdge {
  const { vertices, getEdgeIndex } = flattenOutline(piece, 0);
  const { segmentIndex, distanceMm } = findNearestSegment(position, vertices);
  return { edgeIndex: getEdgeIndex(segmentIndex), distanceMm };
}
