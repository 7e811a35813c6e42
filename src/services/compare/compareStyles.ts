import type { NameMatch, StyleChange, StyleComparison } from '@app-types/comparison';
import type { LengthUnit } from '@app-types/settings';
import type { Size, StyleTree } from '@app-types/style';
import { makeBaseSize } from '@services/editing/makeBase';
import { listNestSteps } from '@services/grading/steps';
import { CHART_COLUMN_LABELS, CHART_COLUMNS } from '@services/records/labels';
import { findNewBaseSize } from '@services/sizes/baseAlignment';
import { formatStep } from '@services/units/formatLength';
import { mapAsTask, type Task } from '@utils/task';

import { type ComparedField, describeFieldChanges } from './comparedFields';
import { comparePieces } from './comparePieces';
import { matchByName } from './matchByName';

const SIZE_FIELDS: readonly ComparedField<Size>[] = [
  { label: 'Step', getValue: (size) => formatStep(size.step) },
  ...CHART_COLUMNS.map((column) => ({
    label: CHART_COLUMN_LABELS[column],
    getValue: (size: Size) => size[column],
  })),
];

/** Matches pieces, points and sizes by name. The details of each change give lengths in `unit`. */
export function* compareStyles(
  original: StyleTree,
  after: StyleTree,
  unit: LengthUnit,
): Task<StyleComparison> {
  const before = adoptBaseSize(original, after);
  const steps = listNestSteps(after.sizes);
  const pieceMatches = matchByName(before.pieces, after.pieces);
  const changesByPiece = yield* mapAsTask(pieceMatches, (match) =>
    comparePieces(match, steps, unit),
  );
  const sizeChanges = matchByName(before.sizes, after.sizes).flatMap((match) =>
    compareSizes(match, unit),
  );
  const changes = [...changesByPiece.flat(), ...sizeChanges].sort(
    (first, second) => second.movementMm - first.movementMm,
  );
  return { before, after, pieceMatches, changes };
}

/** `tree` drawn in the base size of `reference`, where it has that size, so that like is compared. */
function adoptBaseSize(tree: StyleTree, reference: StyleTree): StyleTree {
  const baseSize = findNewBaseSize(tree.sizes, reference.sizes);
  return baseSize ? makeBaseSize(tree, baseSize) : tree;
}

function compareSizes({ name, before, after }: NameMatch<Size>, unit: LengthUnit): StyleChange[] {
  const subject = { entity: 'size', name, movementMm: 0 } as const;
  if (!before || !after) return [{ ...subject, kind: after ? 'added' : 'removed', details: [] }];
  const details = describeFieldChanges(SIZE_FIELDS, before, after, unit);
  return details.length === 0 ? [] : [{ ...subject, kind: 'changed', details }];
}
