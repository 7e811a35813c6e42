import type { NameMatch, StyleChange } from '@app-types/comparison';
import type { LengthUnit } from '@app-types/settings';
import type { Piece, Point, PointKind } from '@app-types/style';
import { computeDistanceMm } from '@services/geometry/vectors';
import { listPiecePoints } from '@services/records/lookup';
import { formatLength, formatLengthWithUnit } from '@services/units/formatLength';
import { getNameKey } from '@services/validation/names';
import { getCyclicItem } from '@utils/arrays';

import { type ComparedField, describeFieldChanges } from './comparedFields';
import { compareRules } from './compareRules';
import { computeCurveMovementMm, type EdgeShape } from './curveMovement';
import { matchByName } from './matchByName';

interface PointEdge extends EdgeShape {
  readonly start: Point;
  readonly end: Point;
}

const POINT_KIND_NAMES: Record<PointKind, string> = {
  corner: 'corner',
  smooth: 'smooth',
  dartTip: 'dart tip',
};

const POINT_FIELDS: readonly ComparedField<Point>[] = [
  { label: 'x', getValue: (point) => point.xMm },
  { label: 'y', getValue: (point) => point.yMm },
  { label: 'Kind', getValue: (point) => POINT_KIND_NAMES[point.kind] },
  { label: 'Notch', getValue: (point) => point.notch?.type ?? 'none' },
  { label: 'Notch label', getValue: (point) => point.notch?.label ?? null },
  { label: 'Edge finish', getValue: (point) => point.edgeToNext.finish },
  { label: 'Edge allowance', getValue: (point) => point.edgeToNext.allowanceMm },
];

/** The changes of the outline points and marking points of one piece, and of their rules. */
export function comparePoints(
  beforePiece: Piece,
  afterPiece: Piece,
  steps: readonly number[],
  unit: LengthUnit,
): StyleChange[] {
  const beforeEdges = indexEdgesByStart(beforePiece);
  const afterEdges = indexEdgesByStart(afterPiece);

  function listChanges({ before, after }: NameMatch<Point>): (StyleChange | null)[] {
    const beforeEdge = before && beforeEdges.get(before);
    const afterEdge = after && afterEdges.get(after);
    if (beforeEdge && afterEdge) {
      return [comparePoint(beforeEdge, afterEdge, unit), compareRules(before, after, steps, unit)];
    }
    return [
      before && createUnmatchedPointChange(before, 'removed', unit),
      after && createUnmatchedPointChange(after, 'added', unit),
    ];
  }

  return matchByName(listPiecePoints(beforePiece), listPiecePoints(afterPiece)).flatMap(
    (pointMatch) =>
      listChanges(pointMatch)
        .filter((change) => change !== null)
        .map((change) => ({ ...change, pointMatch })),
  );
}

function indexEdgesByStart(piece: Piece): Map<Point, PointEdge> {
  const edges = new Map<Point, PointEdge>();
  for (const { points } of [piece, ...piece.markings]) {
    points.forEach((start, index) => {
      const end = getCyclicItem(points, index + 1);
      edges.set(start, { start, end, curvePoints: start.edgeToNext.curvePoints });
    });
  }
  return edges;
}

/** Compares the start points of two edges. An edge's properties belong to its start point. */
function comparePoint(before: PointEdge, after: PointEdge, unit: LengthUnit): StyleChange | null {
  const details = describeFieldChanges(POINT_FIELDS, before.start, after.start, unit);
  // Different ends mean an added, removed or reordered point, which is listed separately.
  const hasSameEnd = getNameKey(before.end.name) === getNameKey(after.end.name);
  const curveMovementMm = hasSameEnd ? computeCurveMovementMm(before, after) : null;
  if (curveMovementMm !== null) details.push(`Curve to ${after.end.name} reshaped`);
  if (details.length === 0) return null;

  const movementMm = Math.max(computeDistanceMm(before.start, after.start), curveMovementMm ?? 0);
  return { entity: 'point', kind: 'changed', name: after.start.name, details, movementMm };
}

function createUnmatchedPointChange(
  { name, xMm, yMm }: Point,
  kind: 'added' | 'removed',
  unit: LengthUnit,
): StyleChange {
  const details = [`x ${formatLength(xMm, unit)}, y ${formatLengthWithUnit(yMm, unit)}`];
  return { entity: 'point', kind, name, details, movementMm: 0 };
}
