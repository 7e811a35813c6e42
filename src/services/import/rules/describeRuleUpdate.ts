import type { LengthUnit } from '@app-types/settings';
import type { Increment } from '@app-types/style';
import { findSizeBreak } from '@services/grading/movement';
import { formatSignedLength, formatStep } from '@services/units/formatLength';

import type { RuleUpdate } from './ruleUpdates';

const AXES = [
  ['dx', 'dxPerStepMm'],
  ['dy', 'dyPerStepMm'],
] as const;

/** One line for the user per changed value: "dx +6 mm, was +5". */
export function describeRuleUpdate({ point, rule }: RuleUpdate, unit: LengthUnit): string[] {
  const storedRule = point.rule;
  const breakSteps = new Set(
    [...(storedRule?.breaks ?? []), ...rule.breaks].map(({ fromStep }) => fromStep),
  );
  const breakLines = [...breakSteps].flatMap((step) =>
    describeIncrement(findSizeBreak(rule, step), findSizeBreak(storedRule, step), unit).map(
      (line) => `From step ${formatStep(step)}: ${line}`,
    ),
  );
  return [
    ...describeIncrement(rule, storedRule, unit),
    ...breakLines,
    ...(rule.name === storedRule?.name ? [] : [`Rule name: ${rule.name}`]),
    ...(rule.rationale === (storedRule?.rationale ?? '')
      ? []
      : [`Rationale: ${rule.rationale || 'removed'}`]),
  ];
}

function describeIncrement(
  increment: Increment | null,
  storedIncrement: Increment | null,
  unit: LengthUnit,
): string[] {
  if (!increment) return ['size break removed'];
  return AXES.filter(([, key]) => increment[key] !== storedIncrement?.[key]).map(([axis, key]) => {
    const valueText = `${axis} ${formatSignedLength(increment[key], unit)} ${unit}`;
    return storedIncrement
      ? `${valueText}, was ${formatSignedLength(storedIncrement[key], unit)}`
      : valueText;
  });
}
