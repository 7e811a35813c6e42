import type { CreateId, Size, StyleTree } from '@app-types/style';
import { sortSizes } from '@services/grading/steps';
import { CHART_COLUMNS } from '@services/records/labels';
import { formatStep } from '@services/units/formatLength';
import { INPUT_RANGE, isWithinRange, LIMIT_MESSAGES, MAX_COUNT } from '@services/validation/limits';
import { findMinimumBy } from '@utils/arrays';
import { describeItems } from '@utils/text';

import { findSizeByName } from './chartSteps';

interface SizeChanges {
  /** All sizes of the style after the import, ascending by step. */
  readonly sizes: readonly Size[];
  readonly warnings: readonly string[];
  /** Why the update cannot be stored, as a message for the user. */
  readonly problem: string | null;
}

interface SizeUpdate extends SizeChanges {
  /** 'fixed' when shared names decide the steps, and 'missing' while the user has to choose. */
  readonly baseChoice: 'fixed' | 'missing' | 'free';
}

interface SizeUpdateOptions {
  readonly isReplacing: boolean;
  readonly baseSizeName: string | null;
}

/** What importing `chartSizes` would do to `tree`, or to a new style when `tree` is null. */
export function computeSizeUpdate(
  tree: StyleTree | null,
  chartSizes: readonly Size[],
  options: SizeUpdateOptions,
): SizeUpdate {
  const computeChanges = options.isReplacing ? computeReplacement : computeMerge;
  const changes = computeChanges(tree?.sizes ?? [], chartSizes);
  const baseChoice = tree ? getBaseChoice(tree, chartSizes, options) : 'free';
  if (chartSizes.length === 0)
    return { ...changes, baseChoice, problem: 'Select at least one size.' };
  if (baseChoice === 'missing') {
    return {
      ...changes,
      baseChoice,
      problem: 'Choose the base size: the one the pieces are drawn in.',
    };
  }
  return { ...changes, baseChoice };
}

/** True for the one size without measurements that an ungraded import gives a style. */
export function hasOnlyBlankSize(sizes: readonly Size[]): boolean {
  return sizes.length === 1 && CHART_COLUMNS.every((column) => sizes[0][column] === null);
}

/** A guessed base size would put the wrong name on every outline of a style that has pieces. */
function getBaseChoice(
  { pieces, sizes }: StyleTree,
  chartSizes: readonly Size[],
  { isReplacing, baseSizeName }: SizeUpdateOptions,
): SizeUpdate['baseChoice'] {
  if (!isReplacing && sizes.some(({ name }) => findSizeByName(chartSizes, name))) return 'fixed';
  return pieces.length > 0 && !findSizeByName(chartSizes, baseSizeName) ? 'missing' : 'free';
}

/**
 * Adds `chartSizes` to `styleSizes`. A size of the same name keeps its step, so no outline changes.
 * A new size keeps its distance from the nearest size that both have.
 */
function computeMerge(styleSizes: readonly Size[], chartSizes: readonly Size[]): SizeChanges {
  const anchors = styleSizes.flatMap((styleSize) => {
    const chartSize = findSizeByName(chartSizes, styleSize.name);
    return chartSize
      ? [{ chartStep: chartSize.step, stepOffset: styleSize.step - chartSize.step }]
      : [];
  });
  const addedSizes = chartSizes
    .filter(({ name }) => !findSizeByName(styleSizes, name))
    .map((size) => {
      const anchor = findMinimumBy(anchors, ({ chartStep }) => Math.abs(chartStep - size.step));
      return { ...size, step: size.step + (anchor?.stepOffset ?? 0) };
    });
  const updatedSizes = styleSizes.map((size) =>
    mergeMeasurements(size, findSizeByName(chartSizes, size.name)),
  );
  const sizes = sortSizes([...updatedSizes, ...addedSizes]);
  return {
    sizes,
    warnings: [],
    problem: findLimitProblem(sizes) ?? findStepConflict(styleSizes, addedSizes),
  };
}

/** The style gets exactly `chartSizes`, at their steps. */
function computeReplacement(styleSizes: readonly Size[], chartSizes: readonly Size[]): SizeChanges {
  const sizes = chartSizes.map((chartSize) => {
    const styleSize = findSizeByName(styleSizes, chartSize.name);
    return styleSize
      ? { ...mergeMeasurements(styleSize, chartSize), step: chartSize.step }
      : chartSize;
  });
  const removedSizes = styleSizes.filter(({ name }) => !findSizeByName(sizes, name));
  const movedSizes = styleSizes.filter(
    ({ name, step }) => (findSizeByName(sizes, name)?.step ?? step) !== step,
  );
  const warnings = [
    ...describeItems(
      'Sizes removed from the style',
      removedSizes.map(({ name }) => name),
    ),
    ...describeItems(
      'These sizes move to another step, so their outlines change',
      movedSizes.map(({ name }) => name),
    ),
  ];
  return { sizes, warnings, problem: findLimitProblem(sizes) };
}

/** Stores the sizes of an update. Those that the style does not have yet get new ids. */
export function applySizeUpdate(
  tree: StyleTree,
  { sizes }: SizeUpdate,
  createId: CreateId,
): StyleTree {
  const storedIds = new Set(tree.sizes.map(({ id }) => id));
  return {
    ...tree,
    sizes: sizes.map((size) => (storedIds.has(size.id) ? size : { ...size, id: createId() })),
  };
}

/** A measurement that the chart leaves blank keeps its stored value. */
function mergeMeasurements(styleSize: Size, chartSize: Size | undefined): Size {
  const measurements = CHART_COLUMNS.map((column) => [
    column,
    chartSize?.[column] ?? styleSize[column],
  ]);
  return { ...styleSize, ...Object.fromEntries(measurements) };
}

function findLimitProblem(sizes: readonly Size[]): string | null {
  if (sizes.length > MAX_COUNT.sizesPerStyle) {
    return `${LIMIT_MESSAGES.sizesPerStyle} Leave out ${sizes.length - MAX_COUNT.sizesPerStyle}.`;
  }
  const distantSize = sizes.find(({ step }) => !isWithinRange(step, INPUT_RANGE.step));
  if (!distantSize) return null;
  return `${distantSize.name} would be more than ${INPUT_RANGE.step.max} steps from the base size. Leave it out or choose another base size.`;
}

function findStepConflict(styleSizes: readonly Size[], addedSizes: readonly Size[]): string | null {
  for (const { name, step } of addedSizes) {
    const styleSize = styleSizes.find((size) => size.step === step);
    if (styleSize) {
      return `${name} would share step ${formatStep(step)} with ${styleSize.name}. Leave it out or replace the current sizes.`;
    }
  }
  return null;
}
