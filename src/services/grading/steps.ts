import type { Size } from '@app-types/style';
import { sortAscending } from '@utils/arrays';

export const BASE_STEP = 0;

export function findBaseSize(sizes: readonly Size[]): Size | undefined {
  return sizes.find((size) => size.step === BASE_STEP);
}

/** The distinct steps of `sizes` and the base step, ascending. */
export function listNestSteps(sizes: readonly Pick<Size, 'step'>[]): number[] {
  const steps = new Set([BASE_STEP, ...sizes.map((size) => size.step)]);
  return sortAscending(steps);
}

/** Moves the base size to the end, so that it is drawn over the other sizes. */
export function sortForDrawing<Item extends Pick<Size, 'step'>>(sizes: readonly Item[]): Item[] {
  return [
    ...sizes.filter((size) => size.step !== BASE_STEP),
    ...sizes.filter((size) => size.step === BASE_STEP),
  ];
}

/** Ascending by step. Sizes that share a step keep their order. */
export function sortSizes(sizes: readonly Size[]): Size[] {
  return [...sizes].sort((first, second) => first.step - second.step);
}
