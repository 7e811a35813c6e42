import isEqual from 'fast-deep-equal';

import type { NameMatch, StyleChange } from '@app-types/comparison';
import type { LineSegment } from '@app-types/geometry';
import type { LengthUnit } from '@app-types/settings';
import type { Marking, Piece, Point } from '@app-types/style';
import { CONTACT_TOLERANCE_MM } from '@services/geometry/tolerance';
import { computeDistanceMm } from '@services/geometry/vectors';
import { getNameKey } from '@services/validation/names';
import { getCyclicItem } from '@utils/arrays';
import { formatCount } from '@utils/text';

import { type ComparedField, describeFieldChanges } from './comparedFields';
import { comparePoints } from './comparePoints';

const PIECE_FIELDS: readonly ComparedField<Piece>[] = [
  { label: 'Seam allowance', getValue: (piece) => piece.seamAllowanceMm },
  { label: 'Allowance included', getValue: (piece) => formatBoolean(piece.isAllowanceIncluded) },
  { label: 'Cut quantity', getValue: (piece) => String(piece.cutQuantity) },
  { label: 'Mirrored', getValue: (piece) => formatBoolean(piece.mirrored) },
  { label: 'Grainline', getValue: (piece) => formatBoolean(piece.grainline !== null) },
];

/** An added or removed piece is one change; its points and rules are not listed. */
export function comparePieces(
  pieceMatch: NameMatch<Piece>,
  steps: readonly number[],
  unit: LengthUnit,
): StyleChange[] {
  const { name, before, after } = pieceMatch;
  const subject = { entity: 'piece', name, movementMm: 0, pieceMatch } as const;
  if (!before || !after) {
    const details = [formatCount((after ?? before)?.points.length ?? 0, 'point')];
    return [{ ...subject, kind: after ? 'added' : 'removed', details }];
  }

  const details = describePieceChanges(before, after, unit);
  const pointChanges = comparePoints(before, after, steps, unit).map((change) => ({
    ...change,
    pieceMatch,
  }));
  if (details.length === 0) return pointChanges;
  return [{ ...subject, kind: 'changed', details }, ...pointChanges];
}

function formatBoolean(value: boolean): string {
  return value ? 'yes' : 'no';
}

function describePieceChanges(before: Piece, after: Piece, unit: LengthUnit): string[] {
  const details = describeFieldChanges(PIECE_FIELDS, before, after, unit);
  if (before.grainline && after.grainline && !areSegmentsEqual(before.grainline, after.grainline)) {
    details.push('Grainline moved');
  }
  if (!haveSameCyclicOrder(before.points, after.points)) details.push('Points reordered');
  if (!isEqual(before.markings.map(summarizeMarking), after.markings.map(summarizeMarking))) {
    details.push('Markings edited');
  }
  if (before.notes !== after.notes) details.push('Notes edited');
  return details;
}

function areSegmentsEqual(first: LineSegment, second: LineSegment): boolean {
  return (
    computeDistanceMm(first.start, second.start) < CONTACT_TOLERANCE_MM &&
    computeDistanceMm(first.end, second.end) < CONTACT_TOLERANCE_MM
  );
}

function listNameKeys(points: readonly Point[]): string[] {
  return points.map((point) => getNameKey(point.name));
}

/** Considers only the points that both outlines have, and allows any start point. */
function haveSameCyclicOrder(before: readonly Point[], after: readonly Point[]): boolean {
  const beforeKeys = new Set(listNameKeys(before));
  const afterKeys = new Set(listNameKeys(after));
  const beforeOrder = [...beforeKeys].filter((key) => afterKeys.has(key));
  const afterOrder = [...afterKeys].filter((key) => beforeKeys.has(key));
  const startIndex = beforeOrder.indexOf(afterOrder[0]);
  return afterOrder.every((key, index) => key === getCyclicItem(beforeOrder, startIndex + index));
}

/** The properties of a marking that the comparison of its points does not cover. */
function summarizeMarking({ name, kind, isClosed, points }: Marking): object {
  return { name, kind, isClosed, pointKeys: listNameKeys(points) };
}
