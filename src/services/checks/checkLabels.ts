import type { LengthUnit } from '@app-types/settings';
import type { SeamPair, Size } from '@app-types/style';
import { formatLength, formatLengthWithUnit } from '@services/units/formatLength';
import { formatList } from '@utils/text';

import type { SeamSide } from './seamSides';

export const SEAM_SIDE_LETTERS: Record<SeamSide, string> = { sideA: 'A', sideB: 'B' };

/** "22 mm ± 3". */
export function formatSeamEase({ easeMm, toleranceMm }: SeamPair, unit: LengthUnit): string {
  return `${formatLengthWithUnit(easeMm, unit)} ± ${formatLength(toleranceMm, unit)}`;
}

/** "2XL and 3XL", or "every size" when `results` cover all of several `allSizes`. */
export function formatSizeNames(
  results: readonly { size: Size }[],
  allSizes: readonly Size[],
): string {
  if (results.length > 1 && results.length === allSizes.length) return 'every size';
  return formatList(results.map(({ size }) => size.name));
}
