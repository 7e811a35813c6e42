import type { StyleChange } from '@app-types/comparison';
import type { LengthUnit } from '@app-types/settings';
import type { GradeRule, Increment, Movement, Point } from '@app-types/style';
import { computeDistanceMm } from '@services/geometry/vectors';
import { computeOffset, findSizeBreak, NO_MOVEMENT } from '@services/grading/movement';
import { formatLength, formatLengthWithUnit, formatStep } from '@services/units/formatLength';

import {
  areLengthsEqual,
  type ComparedField,
  describeFieldChanges,
  formatFieldChange,
} from './comparedFields';

const RULE_FIELDS: readonly ComparedField<GradeRule>[] = [
  { label: 'dx per step', getValue: (rule) => rule.dxPerStepMm },
  { label: 'dy per step', getValue: (rule) => rule.dyPerStepMm },
  { label: 'Name', getValue: (rule) => rule.name },
];

/** The change of a point's rule, or null. Its movement is the largest at any of `steps`. */
export function compareRules(
  { rule: before }: Point,
  { rule: after, name }: Point,
  steps: readonly number[],
  unit: LengthUnit,
): StyleChange | null {
  const difference = describeRuleChange(before, after, unit);
  if (!difference) return null;
  const peak = findPeakMovement(before ?? NO_MOVEMENT, after ?? NO_MOVEMENT, steps);
  return { entity: 'rule', name, ...peak, ...difference };
}

function describeRuleChange(
  before: GradeRule | null,
  after: GradeRule | null,
  unit: LengthUnit,
): Pick<StyleChange, 'kind' | 'details'> | null {
  if (!before) return after && { kind: 'added', details: [formatIncrement(after, unit)] };
  if (!after) return { kind: 'removed', details: [formatIncrement(before, unit)] };

  const details = [
    ...describeFieldChanges(RULE_FIELDS, before, after, unit),
    ...describeBreakChanges(before, after, unit),
  ];
  if (before.rationale !== after.rationale) details.push('Rationale edited');
  return details.length === 0 ? null : { kind: 'changed', details };
}

function describeBreakChanges(before: Movement, after: Movement, unit: LengthUnit): string[] {
  const breakSteps = new Set([...after.breaks, ...before.breaks].map(({ fromStep }) => fromStep));
  return [...breakSteps].flatMap((step) => {
    const beforeBreak = findSizeBreak(before, step);
    const afterBreak = findSizeBreak(after, step);
    if (beforeBreak && afterBreak && areIncrementsEqual(beforeBreak, afterBreak)) return [];
    return formatFieldChange(
      `Size break at step ${formatStep(step)}`,
      beforeBreak ? formatIncrement(beforeBreak, unit) : 'none',
      afterBreak ? formatIncrement(afterBreak, unit) : 'none',
    );
  });
}

function areIncrementsEqual(first: Increment, second: Increment): boolean {
  return (
    areLengthsEqual(first.dxPerStepMm, second.dxPerStepMm) &&
    areLengthsEqual(first.dyPerStepMm, second.dyPerStepMm)
  );
}

function formatIncrement({ dxPerStepMm, dyPerStepMm }: Increment, unit: LengthUnit): string {
  return `dx ${formatLength(dxPerStepMm, unit)}, dy ${formatLengthWithUnit(dyPerStepMm, unit)}`;
}

/** `steps` is ascending and not empty. A tie goes to the higher step. */
function findPeakMovement(
  before: Movement,
  after: Movement,
  steps: readonly number[],
): Pick<StyleChange, 'movementMm' | 'peakStep'> {
  // Without size breaks the displacement is proportional to the step, so it peaks at an end.
  const isLinear = before.breaks.length === 0 && after.breaks.length === 0;
  const candidateSteps = isLinear ? [steps[0], steps[steps.length - 1]] : steps;
  const distancesMm = candidateSteps.map((step) =>
    computeDistanceMm(computeOffset(before, step), computeOffset(after, step)),
  );
  const movementMm = Math.max(...distancesMm);
  if (areLengthsEqual(movementMm, 0)) return { movementMm: 0 };
  return { movementMm, peakStep: candidateSteps[distancesMm.lastIndexOf(movementMm)] };
}
