import type { OutlineRange, SeamPair, Size, StyleTree } from '@app-types/style';
import { sumBy } from '@utils/arrays';

import { computeRangeLengthMm, getRangePiece } from './outlineRanges';
import { exceedsTolerance } from './tolerance';

/** One seam pair in one size. */
export interface SeamLengths {
  readonly size: Size;
  readonly sideAMm: number;
  readonly sideBMm: number;
  /** Side B minus side A. */
  readonly differenceMm: number;
  /** True when `differenceMm` is further from the seam's ease than its tolerance. */
  readonly isFlagged: boolean;
}

export function computeSideLengthMm(
  tree: StyleTree,
  ranges: readonly OutlineRange[],
  step: number,
): number {
  return sumBy(ranges, (range) => computeRangeLengthMm(getRangePiece(tree, range), range, step));
}

/** One entry for each size of `tree`, in the order of its sizes. */
export function computeSeamLengths(
  tree: StyleTree,
  { sideA, sideB, easeMm, toleranceMm }: Omit<SeamPair, 'id' | 'name'>,
): SeamLengths[] {
  return tree.sizes.map((size) => {
    const sideAMm = computeSideLengthMm(tree, sideA, size.step);
    const sideBMm = computeSideLengthMm(tree, sideB, size.step);
    const differenceMm = sideBMm - sideAMm;
    const isFlagged = exceedsTolerance(differenceMm - easeMm, toleranceMm);
    return { size, sideAMm, sideBMm, differenceMm, isFlagged };
  });
}
