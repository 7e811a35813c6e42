import type { LineKind } from '@app-types/grading';
import type { LengthUnit } from '@app-types/settings';
import type { Piece } from '@app-types/style';
import { getEdgeAllowanceMm, hasSeparateCutLine } from '@services/cutLine/allowance';
import { isCutOnFold } from '@services/grading/folds';
import { formatLength, formatLengthWithUnit } from '@services/units/formatLength';
import { formatCount } from '@utils/text';

/** "Cut 1 on fold", "Cut 2 (1 pair)", "Cut 3 (1 pair + 1)". The quantity is the total. */
export function formatCutInstruction(piece: Piece): string {
  const instruction = `Cut ${piece.cutQuantity}${isCutOnFold(piece) ? ' on fold' : ''}`;
  if (!piece.mirrored) return instruction;
  if (piece.cutQuantity === 1) return `${instruction} (mirrored)`;
  const pairs = formatCount(Math.floor(piece.cutQuantity / 2), 'pair');
  return `${instruction} (${pairs}${piece.cutQuantity % 2 === 1 ? ' + 1' : ''})`;
}

/** States whether a drawing whose outermost line is of `lineKind` includes the allowance. */
export function formatAllowanceNote(piece: Piece, lineKind: LineKind, unit: LengthUnit): string {
  if (piece.isAllowanceIncluded) return 'Seam allowance included';
  if (!hasSeparateCutLine(piece)) return 'No seam allowance';

  const allowancesMm = piece.points
    .filter((point) => point.edgeToNext.finish !== 'fold')
    .map((point) => getEdgeAllowanceMm(piece, point.edgeToNext));
  const minMm = Math.min(...allowancesMm);
  const maxMm = Math.max(...allowancesMm);
  const rangeStart = minMm === maxMm ? '' : `${formatLength(minMm, unit)} to `;
  const status = lineKind === 'cut' ? 'included' : 'not included';
  return `${rangeStart}${formatLengthWithUnit(maxMm, unit)} allowance ${status}`;
}
