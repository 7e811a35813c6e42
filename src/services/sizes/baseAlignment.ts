import type { Size } from '@app-types/style';
import { BASE_STEP, findBaseSize } from '@services/grading/steps';
import { getNameKey } from '@services/validation/names';

import { findStepRangeProblem } from './stepRange';

/** The same sizes, counted from `baseSize`. */
export function renumberSteps(sizes: readonly Size[], baseSize: Size): Size[] {
  return sizes.map((size) => ({ ...size, step: size.step - baseSize.step }));
}

/**
 * The size of `sizes` that has the name of the base of `referenceSizes`. Undefined when there is
 * none, when it is the base already, or when counting from it would leave the range of steps.
 */
export function findNewBaseSize(
  sizes: readonly Size[],
  referenceSizes: readonly Size[],
): Size | undefined {
  const baseNameKey = getNameKey(findBaseSize(referenceSizes)?.name ?? '');
  const size = sizes.find(
    ({ name, step }) => step !== BASE_STEP && getNameKey(name) === baseNameKey,
  );
  return size && !findStepRangeProblem(renumberSteps(sizes, size)) ? size : undefined;
}
