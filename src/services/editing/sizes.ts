import type { CreateId, Size, StyleTree } from '@app-types/style';
import { BASE_STEP, sortSizes } from '@services/grading/steps';
import { INPUT_RANGE } from '@services/validation/limits';
import { upsertRecord } from '@utils/arrays';

export type SizeFields = Omit<Size, 'id'>;

export function saveSize(tree: StyleTree, size: Size): StyleTree {
  return { ...tree, sizes: sortSizes(upsertRecord(tree.sizes, size)) };
}

export function deleteSize(tree: StyleTree, sizeId: string): StyleTree {
  return { ...tree, sizes: tree.sizes.filter(({ id }) => id !== sizeId) };
}

export function replaceSizes(
  tree: StyleTree,
  sizes: readonly SizeFields[],
  createId: CreateId,
): StyleTree {
  return { ...tree, sizes: sortSizes(sizes.map((size) => ({ ...size, id: createId() }))) };
}

/** The first free step from the base upward, or else from the base downward. */
export function proposeStep(sizes: readonly Size[]): number {
  const usedSteps = new Set(sizes.map((size) => size.step));
  let step = BASE_STEP;
  while (usedSteps.has(step)) step += 1;
  if (step <= INPUT_RANGE.step.max) return step;
  step = BASE_STEP;
  while (usedSteps.has(step)) step -= 1;
  return step;
}
