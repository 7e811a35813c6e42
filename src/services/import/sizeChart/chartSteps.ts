import type { Size } from '@app-types/style';
import { CHART_COLUMNS } from '@services/records/labels';
import { INPUT_RANGE } from '@services/validation/limits';
import { getNameKey } from '@services/validation/names';
import { sumBy } from '@utils/arrays';

const DEFAULT_BASE_NAME = 'M';

export function findSizeByName(
  sizes: readonly Size[],
  name: string | null | undefined,
): Size | undefined {
  return name ? sizes.find((size) => getNameKey(size.name) === getNameKey(name)) : undefined;
}

/**
 * Smallest first, since a chart may be listed from the largest size or alphabetically. Returns
 * `sizes` itself when they are in order, or when the measurements do not agree on an order.
 */
export function sortByMeasurements(sizes: readonly Size[]): readonly Size[] {
  const completeColumns = CHART_COLUMNS.filter((column) =>
    sizes.every((size) => size[column] !== null),
  );
  function sumMeasurements(size: Size): number {
    return sumBy(completeColumns, (column) => size[column] ?? 0);
  }
  const sortedSizes = [...sizes].sort(
    (first, second) => sumMeasurements(first) - sumMeasurements(second),
  );
  return [sizes, [...sizes].reverse(), sortedSizes].find(isAscending) ?? sizes;
}

/** True when no measurement decreases from one size to a later one. */
export function isAscending(sizes: readonly Size[]): boolean {
  return CHART_COLUMNS.every((column) =>
    sizes
      .flatMap((size) => size[column] ?? [])
      .every((valueMm, index, valuesMm) => index === 0 || valueMm >= valuesMm[index - 1]),
  );
}

/** Consecutive steps around "M", or around the middle size when "M" is absent or too far off center. */
export function assignConsecutiveSteps(sizes: readonly Size[]): Size[] {
  const namedIndex = sizes.findIndex(
    ({ name }) => getNameKey(name) === getNameKey(DEFAULT_BASE_NAME),
  );
  const fitsRange =
    namedIndex !== -1 &&
    Math.max(namedIndex, sizes.length - 1 - namedIndex) <= INPUT_RANGE.step.max;
  const baseIndex = fitsRange ? namedIndex : Math.floor((sizes.length - 1) / 2);
  return sizes.map((size, index) => ({ ...size, step: index - baseIndex }));
}

/** Shifts the steps so that the size named `baseSizeName`, if there is one, is at step 0. */
export function shiftToBase(sizes: readonly Size[], baseSizeName: string | null): Size[] {
  const stepOffset = findSizeByName(sizes, baseSizeName)?.step ?? 0;
  return sizes.map((size) => ({ ...size, step: size.step - stepOffset }));
}
