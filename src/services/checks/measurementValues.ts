import type { Measurement, Size, StyleTree } from '@app-types/style';
import { BASE_STEP } from '@services/grading/steps';
import { sumBy } from '@utils/arrays';

import { getRangePiece } from './outlineRanges';
import { computeSpanLengthMm } from './spans';
import { exceedsTolerance } from './tolerance';

/** One measurement in one size. */
export interface MeasurementValue {
  readonly size: Size;
  readonly finishedMm: number;
  /** The linked size chart value. Null without a link, or when the size has no value. */
  readonly bodyMm: number | null;
  /** `finishedMm` minus `bodyMm`. */
  readonly easeMm: number | null;
  /** `easeMm` minus the base size's ease. Null when either is unknown. */
  readonly driftMm: number | null;
  readonly isFlagged: boolean;
}

/** One entry for each size of `tree`, in the order of its sizes. */
export function computeMeasurementValues(
  tree: StyleTree,
  { spans, multiplier, chartColumn, toleranceMm }: Omit<Measurement, 'id' | 'name'>,
): MeasurementValue[] {
  const values = tree.sizes.map((size) => {
    const finishedMm =
      multiplier *
      sumBy(spans, (span) => computeSpanLengthMm(getRangePiece(tree, span), span, size.step));
    const bodyMm = chartColumn && size[chartColumn];
    return { size, finishedMm, bodyMm, easeMm: bodyMm === null ? null : finishedMm - bodyMm };
  });

  const baseEaseMm = values.find(({ size }) => size.step === BASE_STEP)?.easeMm ?? null;
  return values.map((value) => {
    const driftMm = value.easeMm === null || baseEaseMm === null ? null : value.easeMm - baseEaseMm;
    const isFlagged = driftMm !== null && exceedsTolerance(driftMm, toleranceMm);
    return { ...value, driftMm, isFlagged };
  });
}
