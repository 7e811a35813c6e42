import { formatStep } from '@services/units/formatLength';
import { INPUT_RANGE, LIMIT_MESSAGES, MAX_COUNT } from '@services/validation/limits';
import { UserError } from '@services/validation/userError';

import type { BuiltPiece } from '../piece/buildPiece';

export interface SizeRun {
  readonly sizeNames: readonly string[];
  readonly baseIndex: number;
  readonly warnings: readonly string[];
}

export interface GradedPieces extends SizeRun {
  readonly builtPieces: readonly BuiltPiece[];
}

export const UNGRADED_PIECE_WARNING = 'not graded in the file, so all sizes are the same.';

/** The base is the sample size, or else the nearest size that keeps every step in range. */
export function createSizeRun(sizeNames: readonly string[], sampleIndex: number): SizeRun {
  if (sizeNames.length > MAX_COUNT.sizesPerStyle) {
    throw new UserError(
      `This pattern has ${sizeNames.length} sizes. ${LIMIT_MESSAGES.sizesPerStyle}`,
    );
  }
  const { min, max } = INPUT_RANGE.step;
  const baseIndex = Math.min(-min, Math.max(sizeNames.length - 1 - max, sampleIndex));
  const warning = `The base size is ${sizeNames[baseIndex]} instead of the sample size ${sizeNames[sampleIndex]}, so that all steps are from ${formatStep(min)} to ${max}. No outline changes.`;
  return { sizeNames, baseIndex, warnings: baseIndex === sampleIndex ? [] : [warning] };
}
