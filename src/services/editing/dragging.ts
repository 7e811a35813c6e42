import type { LineSegment, Position } from '@app-types/geometry';
import type { Piece, Point } from '@app-types/style';
import { computeDistanceMm } from '@services/geometry/vectors';
import { findNearestEdge } from '@services/grading/outline';
import { formatEdgeName } from '@services/records/labels';
import { listPiecePoints } from '@services/records/lookup';
import { findMinimumBy, replaceItem } from '@utils/arrays';

import { insertCurvePoint, updateEdge } from './edges';
import { movePoint } from './points';

/** Something on a piece that a finger can move. */
export interface DragTarget {
  readonly label: string;
  readonly position: Position;
  /** Set for a named point. */
  readonly pointId?: string;
  /** False for a curve, whose shape would jump if it snapped into line with the points. */
  readonly isAligning: boolean;
  /** The piece with the target at `position`. */
  moveTo(position: Position): Piece;
}

/** The nearest point, curve point or grainline end within `radiusMm`, or else an edge to curve. */
export function findDragTarget(
  piece: Piece,
  position: Position,
  radiusMm: number,
): DragTarget | undefined {
  const handles = [
    ...listPiecePoints(piece).map((point) => createPointTarget(piece, point)),
    ...piece.points.flatMap((_, edgeIndex) => listCurvePointTargets(piece, edgeIndex)),
    ...(piece.grainline ? listGrainlineTargets(piece, piece.grainline) : []),
  ];
  const handle = findMinimumBy(
    handles,
    (target) => computeDistanceMm(target.position, position),
    radiusMm,
  );
  return handle ?? findEdgeTarget(piece, position, radiusMm / 2);
}

function createPointTarget(piece: Piece, point: Point): DragTarget {
  return {
    label: point.name,
    position: point,
    pointId: point.id,
    isAligning: true,
    moveTo: (position) => movePoint(piece, point.id, position),
  };
}

function listCurvePointTargets(piece: Piece, edgeIndex: number): DragTarget[] {
  const { curvePoints } = piece.points[edgeIndex].edgeToNext;
  return curvePoints.map((curvePoint, index) => ({
    label: formatEdgeName(piece, edgeIndex),
    position: curvePoint,
    isAligning: false,
    moveTo: (position) =>
      updateEdge(piece, edgeIndex, {
        curvePoints: replaceItem(curvePoints, index, { ...curvePoint, ...position }),
      }),
  }));
}

function listGrainlineTargets(piece: Piece, grainline: LineSegment): DragTarget[] {
  return (['start', 'end'] as const).map((endName) => ({
    label: 'Grainline',
    position: grainline[endName],
    isAligning: true,
    moveTo: (position) => ({ ...piece, grainline: { ...grainline, [endName]: position } }),
  }));
}

/** A fold must stay straight, so it cannot be dragged. */
function findEdgeTarget(
  piece: Piece,
  touchPosition: Position,
  radiusMm: number,
): DragTarget | undefined {
  const { edgeIndex, distanceMm } = findNearestEdge(piece, touchPosition);
  if (distanceMm > radiusMm || piece.points[edgeIndex].edgeToNext.finish === 'fold')
    return undefined;
  return {
    label: formatEdgeName(piece, edgeIndex),
    position: touchPosition,
    isAligning: false,
    moveTo: (position) =>
      updateEdge(piece, edgeIndex, { curvePoints: insertCurvePoint(piece, edgeIndex, position) }),
  };
}
