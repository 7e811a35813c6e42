import type { LineSegment, Path } from '@app-types/geometry';
import type { LengthUnit } from '@app-types/settings';
import type { Edge, Piece } from '@app-types/style';
import { getEdgeAllowanceMm } from '@services/cutLine/allowance';
import { findNearestOnSegment } from '@services/geometry/lines';
import { computePathLengthMm, flattenPath } from '@services/geometry/paths';
import { findNearestSegment, getPolygonSegment } from '@services/geometry/polygons';
import { computeDirection, interpolatePositions, moveAlong } from '@services/geometry/vectors';
import { listDartEdgeIndexes } from '@services/grading/findDarts';
import { getEdgePath } from '@services/grading/outline';
import { formatLengthWithUnit } from '@services/units/formatLength';

interface AllowanceNote {
  readonly text: string;
  /** Touches the middle of the edge, and has the edge's length and direction. */
  readonly tangent: LineSegment;
}

/** The allowance of each seam and hem, for a piece whose label can give only a range. */
export function listAllowanceNotes(piece: Piece, step: number, unit: LengthUnit): AllowanceNote[] {
  const dartEdgeIndexes = listDartEdgeIndexes(piece).flat();
  const edges = piece.points
    .map(({ edgeToNext }, index) => ({ index, edge: edgeToNext }))
    .filter(({ index, edge }) => edge.finish !== 'fold' && !dartEdgeIndexes.includes(index));
  const allowancesMm = new Set(edges.map(({ edge }) => getEdgeAllowanceMm(piece, edge)));
  if (allowancesMm.size <= 1) return [];

  return edges.map(({ index, edge }) => ({
    text: formatEdgeAllowance(piece, edge, unit),
    tangent: findMiddleTangent(getEdgePath(piece, step, index)),
  }));
}

/** "40 mm hem". */
function formatEdgeAllowance(piece: Piece, edge: Edge, unit: LengthUnit): string {
  return `${formatLengthWithUnit(getEdgeAllowanceMm(piece, edge), unit)} ${edge.finish}`;
}

function findMiddleTangent(path: Path): LineSegment {
  const { vertices } = flattenPath(path);
  const chordMidpoint = interpolatePositions(vertices[0], vertices[vertices.length - 1], 0.5);
  const { segmentIndex } = findNearestSegment(chordMidpoint, vertices, false);
  const segment = getPolygonSegment(vertices, segmentIndex);
  const center = findNearestOnSegment(chordMidpoint, segment);
  const direction = computeDirection(segment.start, segment.end);
  const halfLengthMm = computePathLengthMm(path) / 2;
  return {
    start: moveAlong(center, direction, -halfLengthMm),
    end: moveAlong(center, direction, halfLengthMm),
  };
}
