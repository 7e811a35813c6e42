import type { Movement, Size, SizeBreak } from '@app-types/style';
import { BASE_STEP, listNestSteps } from '@services/grading/steps';
import { formatStep } from '@services/units/formatLength';

/** "Above XL" or "Below S": names the last size that still has the previous increment. */
export function formatSizeBreakLabel(fromStep: number, sizes: readonly Size[]): string {
  const lastStep = fromStep - Math.sign(fromStep);
  const sizeName =
    sizes.find((size) => size.step === lastStep)?.name ?? `step ${formatStep(lastStep)}`;
  return `${fromStep > 0 ? 'Above' : 'Below'} ${sizeName}`;
}

/** The steps, ascending, at which one more break would change some size. */
export function listFreeBreakSteps(sizes: readonly Size[], breaks: readonly SizeBreak[]): number[] {
  const steps = listNestSteps(sizes);
  return [
    ...steps
      .slice(1)
      .filter((step) => step <= BASE_STEP)
      .map((step) => step - 1),
    ...steps
      .slice(0, -1)
      .filter((step) => step >= BASE_STEP)
      .map((step) => step + 1),
  ].filter((step) => !breaks.some(({ fromStep }) => fromStep === step));
}

export function insertSizeBreak(breaks: readonly SizeBreak[], sizeBreak: SizeBreak): SizeBreak[] {
  return [...breaks, sizeBreak].sort((first, second) => first.fromStep - second.fromStep);
}

/** The first break that moves against the rule's main increment, which is usually a wrong sign. */
export function findOpposingBreak({
  dxPerStepMm,
  dyPerStepMm,
  breaks,
}: Movement): SizeBreak | undefined {
  return breaks.find(
    (sizeBreak) =>
      sizeBreak.dxPerStepMm * dxPerStepMm < 0 || sizeBreak.dyPerStepMm * dyPerStepMm < 0,
  );
}
