import type { LengthUnit } from '@app-types/settings';

import { MM_PER_UNIT } from './units';

const METRIC_LENGTHS_MM = [0.1, 0.5, 1, 2, 5, 10, 20, 50, 100, 200, 500, 1000, 2000, 5000, 10_000];
const INCH_LENGTHS_MM = [
  1 / 32,
  1 / 16,
  1 / 8,
  1 / 4,
  1 / 2,
  1,
  2,
  4,
  6,
  12,
  24,
  48,
  96,
  240,
  480,
].map((inches) => inches * MM_PER_UNIT.in);

/** The smallest length of at least `minMm` that is a round number in `unit`, for grids and scales. */
export function findRoundLengthMm(minMm: number, unit: LengthUnit): number {
  const lengthsMm = unit === 'in' ? INCH_LENGTHS_MM : METRIC_LENGTHS_MM;
  return lengthsMm.find((lengthMm) => lengthMm >= minMm) ?? lengthsMm[lengthsMm.length - 1];
}
