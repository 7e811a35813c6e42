import type { Advice } from '@app-types/advice';
import type { LengthUnit } from '@app-types/settings';
import type { ChartColumn, Piece, Size, StyleTree } from '@app-types/style';
import { BASE_STEP } from '@services/grading/steps';
import { CHART_COLUMN_LABELS, CHART_COLUMNS } from '@services/records/labels';
import { listPiecePoints } from '@services/records/lookup';
import { formatLength, formatLengthWithUnit, formatStep } from '@services/units/formatLength';
import { memoizeByIdentity } from '@utils/memoize';

import { exceedsTolerance } from './tolerance';

/** Absorbs the rounding of a chart that was converted from another unit. */
const INCREMENT_TOLERANCE_MM = 0.5;

interface ChartValue {
  readonly size: Size;
  readonly valueMm: number;
}

/** Two consecutive values of one chart column, at different steps. */
interface ChartInterval {
  readonly column: ChartColumn;
  readonly lower: ChartValue;
  readonly upper: ChartValue;
  readonly incrementPerStepMm: number;
}

export function listChartAdvice({ sizes, pieces }: StyleTree, unit: LengthUnit): Advice[] {
  const intervalLists = CHART_COLUMNS.map((column) => listChartIntervals(sizes, column));
  return [
    ...listAdjacentPairs(sizes)
      .filter(([lower, upper]) => upper.step - lower.step > 1)
      .map(([lower, upper]) => createStepGapAdvice(lower, upper)),
    ...intervalLists
      .flat()
      .filter(isFalling)
      .map((interval) => createFallingValueAdvice(interval, unit)),
    ...intervalLists
      .flatMap(listAdjacentPairs)
      .filter(([below, above]) => hasIncrementChange(below, above))
      .filter(([below, above]) => !hasBreakBetween(pieces, below.lower.size, above.upper.size))
      .map(([below, above]) => createIncrementAdvice(below, above, unit)),
  ];
}

function listAdjacentPairs<Item>(items: readonly Item[]): [Item, Item][] {
  return items.slice(1).map((item, index) => [items[index], item]);
}

function listChartIntervals(sizes: readonly Size[], column: ChartColumn): ChartInterval[] {
  const values = sizes.flatMap((size) => {
    const valueMm = size[column];
    return valueMm === null ? [] : [{ size, valueMm }];
  });
  return listAdjacentPairs(values)
    .filter(([lower, upper]) => lower.size.step !== upper.size.step)
    .map(([lower, upper]) => ({
      column,
      lower,
      upper,
      incrementPerStepMm: (upper.valueMm - lower.valueMm) / (upper.size.step - lower.size.step),
    }));
}

function isFalling({ lower, upper }: ChartInterval): boolean {
  return upper.valueMm < lower.valueMm && exceedsTolerance(upper.valueMm - lower.valueMm, 0);
}

/** A falling value has advice of its own, so it does not count as a change of increment. */
function hasIncrementChange(below: ChartInterval, above: ChartInterval): boolean {
  const changeMm = above.incrementPerStepMm - below.incrementPerStepMm;
  return (
    !isFalling(below) && !isFalling(above) && exceedsTolerance(changeMm, INCREMENT_TOLERANCE_MM)
  );
}

/** The steps that have different increments on their two sides: one nearer the base than a break. */
const listBreakBoundarySteps = memoizeByIdentity((piece: Piece): number[] => {
  const breaks = listPiecePoints(piece).flatMap(({ rule }) => rule?.breaks ?? []);
  return [...new Set(breaks.map(({ fromStep }) => fromStep - Math.sign(fromStep)))];
});

function hasBreakBetween(pieces: readonly Piece[], lower: Size, upper: Size): boolean {
  return pieces.some((piece) =>
    listBreakBoundarySteps(piece).some((step) => lower.step < step && step < upper.step),
  );
}

function createStepGapAdvice(lower: Size, upper: Size): Advice {
  const firstStep = formatStep(lower.step + 1);
  const lastStep = formatStep(upper.step - 1);
  const steps = firstStep === lastStep ? `step ${firstStep}` : `steps ${firstStep} to ${lastStep}`;
  return {
    code: 'stepGap',
    title: `Gap between ${lower.name} and ${upper.name}`,
    message: `No size is at ${steps}, so these two are graded ${upper.step - lower.step} steps apart.`,
    target: { screen: 'chart' },
  };
}

function createFallingValueAdvice(
  { column, lower, upper }: ChartInterval,
  unit: LengthUnit,
): Advice {
  function formatValue({ size, valueMm }: ChartValue): string {
    return `${formatLengthWithUnit(valueMm, unit)} in ${size.name}`;
  }
  return {
    code: 'fallingChartValue',
    title: `${CHART_COLUMN_LABELS[column]} falls at ${upper.size.name}`,
    message: `The size chart has ${formatValue(lower)} and ${formatValue(upper)}.`,
    target: { screen: 'size', sizeId: upper.size.id },
  };
}

/** Describes the change in the direction away from the base size, as a size break does. */
function createIncrementAdvice(
  below: ChartInterval,
  above: ChartInterval,
  unit: LengthUnit,
): Advice {
  const isAboveBase = above.lower.size.step >= BASE_STEP;
  const [inner, outer] = isAboveBase ? [below, above] : [above, below];
  const { size } = isAboveBase ? above.upper : below.lower;
  return {
    code: 'chartIncrement',
    title: `${CHART_COLUMN_LABELS[above.column]} changes increment at ${size.name}`,
    message:
      `The size chart goes from ${formatLength(inner.incrementPerStepMm, unit)} ` +
      `to ${formatLengthWithUnit(outer.incrementPerStepMm, unit)} per step, ` +
      'but no rule has a size break there.',
    target: { screen: 'size', sizeId: size.id },
  };
}
