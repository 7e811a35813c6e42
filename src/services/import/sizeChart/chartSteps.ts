import type { Size } from '@app-types/style';
import { CHART_COLUMNS } from '@services/records/labels';
import { INPUT_RANGE } from '@services/validation/limits';
import { getNameKey } from '@services/validation/names';
import { sumBy } from '@utils/arrays';

const DEFAULT_BASE_NAME = 'M';
const LETTER_SIZE_PATTERN = /^(?:(?:(\d)X|(X*))([SL])|M)$/i;

export function findSizeByName(
  sizes: readonly Size[],
  name: string | null | undefined,
): Size | undefined {
  return name ? sizes.find((size) => getNameKey(size.name) === getNameKey(name)) : undefined;
}

/**
 * Smallest first, since a chart may be listed from the largest size or alphabetically. Keeps the
 * order of `sizes` when the measurements do not agree on one.
 */
export function sortChartSizes(sizes: readonly Size[]): readonly Size[] {
  const completeColumns = CHART_COLUMNS.filter((column) =>
    sizes.every((size) => size[column] !== null),
  );
  function sumMeasurements(size: Size): number {
    return sumBy(completeColumns, (column) => size[column] ?? 0);
  }
  const sortedSizes = [...sizes].sort(
    (first, second) => sumMeasurements(first) - sumMeasurements(second),
  );
  return [sortByNames(sizes), sizes, [...sizes].reverse(), sortedSizes].find(isAscending) ?? sizes;
}

/** Numbered sizes are only reversed: "12, 18, 24, 2, 3" is months and then years. */
function sortByNames(sizes: readonly Size[]): readonly Size[] {
  if (sizes.every(({ name }) => LETTER_SIZE_PATTERN.test(name))) {
    return [...sizes].sort((first, second) => rankLetterSize(first) - rankLetterSize(second));
  }
  const isDescending = sizes
    .slice(1)
    .every(({ name }, index) => Number(name) < Number(sizes[index].name));
  return isDescending ? [...sizes].reverse() : sizes;
}

/** XS is -2, M is 0, and XXL and 2XL are 3. */
function rankLetterSize({ name }: Size): number {
  const [, digit, prefix, letter] = LETTER_SIZE_PATTERN.exec(name.toUpperCase()) ?? [];
  if (!letter) return 0;
  const distance = 1 + (digit ? Number(digit) : prefix.length);
  return letter === 'S' ? -distance : distance;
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

/** Offsets the steps so that the size named `baseSizeName`, if there is one, is at step 0. */
export function rebaseSteps(sizes: readonly Size[], baseSizeName: string | null): Size[] {
  const stepOffset = findSizeByName(sizes, baseSizeName)?.step ?? 0;
  return sizes.map((size) => ({ ...size, step: size.step - stepOffset }));
}
