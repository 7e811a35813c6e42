import type { LengthUnit } from '@app-types/settings';
import type { SeamPair, StyleTree } from '@app-types/style';
import { formatSeamEase, formatSizeNames, SEAM_SIDE_LETTERS } from '@services/checks/checkLabels';
import { drawRange, getRangePiece, isMeasuredOnCutLine } from '@services/checks/outlineRanges';
import { computeSeamLengths, type SeamLengths } from '@services/checks/seamLengths';
import { SEAM_SIDES, type SeamSide, type SeamSides } from '@services/checks/seamSides';
import { BASE_STEP } from '@services/grading/steps';
import { formatMeasuredDifference, formatMeasuredLength } from '@services/units/formatLength';
import { groupBy } from '@utils/arrays';

import {
  type CheckSummary,
  createStatusBadge,
  type Highlight,
  type ResultTable,
} from '../checks/checkSummary';

export const SEAM_SIDE_TONES: Record<SeamSide, 'primary' | 'rose'> = {
  sideA: 'primary',
  sideB: 'rose',
};

export function summarizeSeam(tree: StyleTree, seamPair: SeamPair, unit: LengthUnit): CheckSummary {
  const lengths = computeSeamLengths(tree, seamPair);
  const flaggedLengths = lengths.filter(({ isFlagged }) => isFlagged);
  const flaggedNames = formatSizeNames(flaggedLengths, tree.sizes);
  return {
    id: seamPair.id,
    name: seamPair.name,
    caption: `Ease ${formatSeamEase(seamPair, unit)}`,
    badge: lengths.length > 0 ? createStatusBadge(flaggedLengths.length, 'Matches') : null,
    warning: flaggedLengths.length > 0 ? `Out of tolerance in ${flaggedNames}.` : null,
    isOnCutLine: isMeasuredOnCutLine(tree, seamPair),
    highlights: listSeamHighlights(tree, seamPair),
    table: buildSeamTable(lengths, unit),
  };
}

/** One highlight for each side on each of its pieces. */
export function listSeamHighlights(tree: StyleTree, sides: SeamSides): Highlight[] {
  return SEAM_SIDES.flatMap((side) => {
    const rangesByPiece = groupBy(sides[side], (range) => getRangePiece(tree, range));
    return [...rangesByPiece].map(([piece, ranges]) => ({
      piece,
      color: SEAM_SIDE_TONES[side],
      letter: SEAM_SIDE_LETTERS[side],
      paths: ranges.flatMap((range) => drawRange(piece, range, BASE_STEP)),
    }));
  });
}

export function buildSeamTable(lengths: readonly SeamLengths[], unit: LengthUnit): ResultTable {
  return {
    unit,
    columns: [{ label: 'Side A' }, { label: 'Side B' }, { label: 'Difference', isOnCard: true }],
    results: lengths.map(({ size, sideAMm, sideBMm, differenceMm, isFlagged }) => ({
      size,
      isFlagged,
      figures: [
        formatMeasuredLength(sideAMm, unit),
        formatMeasuredLength(sideBMm, unit),
        formatMeasuredDifference(differenceMm, unit),
      ],
    })),
  };
}
