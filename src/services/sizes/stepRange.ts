import type { Size } from '@app-types/style';
import { formatStep } from '@services/units/formatLength';
import { INPUT_RANGE, isWithinRange } from '@services/validation/limits';

/** A sentence for the user that names the first size outside the range of steps, or null. */
export function findStepRangeProblem(sizes: readonly Pick<Size, 'name' | 'step'>[]): string | null {
  const { min, max } = INPUT_RANGE.step;
  const size = sizes.find(({ step }) => !isWithinRange(step, INPUT_RANGE.step));
  if (!size) return null;
  return `${size.name} would be at step ${formatStep(size.step)}. Steps run from ${formatStep(min)} to ${max}.`;
}
