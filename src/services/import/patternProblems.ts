import type { AllowanceAnswer, PatternDraft, ScaleOverride } from '@app-types/patternImport';
import { LIMIT_MESSAGES, MAX_COUNT } from '@services/validation/limits';

/** Scale and allowance decide the size of the cut cloth, so neither has a default answer. */
export function findOpenQuestion(
  draft: PatternDraft,
  scaleOverride: ScaleOverride,
  allowance: AllowanceAnswer,
): string | null {
  if (draft.fileUnit === 'unknown' && scaleOverride === null) {
    return 'The file does not give its scale. Enter a known length, or choose its units.';
  }
  if (draft.isAllowanceUnknown && allowance.isIncluded === null) {
    return 'Say whether the outlines include seam allowance.';
  }
  return null;
}

export function findPieceCountProblem(selectedCount: number): string | null {
  if (selectedCount === 0) return 'Select at least one piece.';
  const surplusCount = selectedCount - MAX_COUNT.piecesPerStyle;
  return surplusCount > 0 ? `${LIMIT_MESSAGES.piecesPerStyle} Leave out ${surplusCount}.` : null;
}
