import type { LineSegment, Position } from '@app-types/geometry';
import type { CreateId, GradeRule, Marking, MarkingKind, Piece, Point } from '@app-types/style';
import { computeBounds, getBoundsCenter, getHeightMm } from '@services/geometry/bounds';
import { computeDistanceMm } from '@services/geometry/vectors';
import { BASE_STEP } from '@services/grading/steps';
import { findLabelArea } from '@services/nest/labelArea';
import { createPoint } from '@services/records/factories';
import { MARKING_KIND_LABELS } from '@services/records/labels';
import { listPiecePoints } from '@services/records/lookup';
import { createUniqueName } from '@services/validation/names';
import { findMinimumBy, upsertRecord } from '@utils/arrays';

export function saveMarking(piece: Piece, marking: Marking): Piece {
  return { ...piece, markings: upsertRecord(piece.markings, marking) };
}

export function deleteMarking(piece: Piece, markingId: string): Piece {
  return { ...piece, markings: piece.markings.filter(({ id }) => id !== markingId) };
}

/** The rule of a new marking point: a copy of the nearest outline point's, if that has one. */
export function copyNearestRule(
  piece: Piece,
  position: Position,
  createId: CreateId,
): GradeRule | null {
  const rule = findMinimumBy(piece.points, (point) => computeDistanceMm(point, position))?.rule;
  return rule ? { ...rule, id: createId() } : null;
}

/** A marking with one point at each of `positions`. */
export function createMarking(
  piece: Piece,
  kind: MarkingKind,
  positions: readonly Position[],
  createId: CreateId,
): Marking {
  const name = createUniqueName(
    MARKING_KIND_LABELS[kind],
    piece.markings.map((marking) => marking.name),
  );
  const pointNames = listPiecePoints(piece).map((point) => point.name);
  const points = positions.map((position, index): Point =>
    createPoint({
      id: createId(),
      name: createUniqueName(
        positions.length === 1 ? name : `${name}, point ${index + 1}`,
        pointNames,
      ),
      ...position,
      rule: copyNearestRule(piece, position, createId),
    }),
  );
  return { id: createId(), name, kind, isClosed: false, points };
}

/** A horizontal line in a free part of the piece, at whole millimeters. */
export function proposeMarkingLine(piece: Piece): LineSegment {
  const { center, widthMm } = findLabelArea(piece, BASE_STEP);
  const yMm = Math.round(center.yMm);
  return {
    start: { xMm: Math.round(center.xMm - widthMm / 4), yMm },
    end: { xMm: Math.round(center.xMm + widthMm / 4), yMm },
  };
}

/** A vertical line through the middle of the piece, at whole millimeters. */
export function proposeGrainline(piece: Piece): LineSegment {
  const bounds = computeBounds(piece.points);
  const center = getBoundsCenter(bounds);
  const xMm = Math.round(center.xMm);
  const halfLengthMm = getHeightMm(bounds) / 4;
  return {
    start: { xMm, yMm: Math.round(center.yMm - halfLengthMm) },
    end: { xMm, yMm: Math.round(center.yMm + halfLengthMm) },
  };
}
