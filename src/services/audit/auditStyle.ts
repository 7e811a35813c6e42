import type { AuditCheck, AuditCheckCode, AuditItem, AuditResult } from '@app-types/audit';
import type { Piece, Size, StyleTree } from '@app-types/style';
import { isAllowanceRecorded } from '@services/cutLine/allowance';
import { BASE_STEP } from '@services/grading/steps';
import { listPointsWithoutRule } from '@services/records/lookup';
import { formatStep } from '@services/units/formatLength';
import { groupBy } from '@utils/arrays';
import { mapAsTask, type Task } from '@utils/task';
import { formatList, joinCaption } from '@utils/text';

import { findOutlineProblem } from './outlineCheck';

export function* auditStyle(tree: StyleTree): Task<AuditResult> {
  const checks = [
    createCheck('baseSize', listBaseSizeItems(tree)),
    createCheck('gradeRules', tree.pieces.flatMap(listMissingRuleItems)),
    createCheck('closedOutlines', yield* listOutlineItems(tree)),
    createCheck('uniqueSteps', listSharedStepItems(tree.sizes)),
    createCheck('seamAllowances', listMissingAllowanceItems(tree.pieces)),
  ];
  return { status: checks.every((check) => check.passed) ? 'pass' : 'issues', checks };
}

function createCheck(code: AuditCheckCode, items: readonly AuditItem[]): AuditCheck {
  return { code, passed: items.length === 0, items };
}

function listBaseSizeItems({ style, sizes }: StyleTree): AuditItem[] {
  const baseSizes = sizes.filter((size) => size.step === BASE_STEP);
  if (baseSizes.length > 0) return listSharedStepItems(baseSizes);
  return [{ entity: 'style', id: style.id, message: 'No base size at step 0' }];
}

function listMissingRuleItems(piece: Piece): AuditItem[] {
  return listPointsWithoutRule(piece).map((point) => ({
    entity: 'point',
    id: point.id,
    message: joinCaption(piece.name, point.name),
  }));
}

function* listOutlineItems({ style, pieces, sizes }: StyleTree): Task<AuditItem[]> {
  if (pieces.length === 0)
    return [{ entity: 'style', id: style.id, message: 'Add at least one piece' }];
  const itemsByPiece = yield* mapAsTask(pieces, (piece) =>
    listOutlineMessages(piece, sizes).map((message): AuditItem => ({
      entity: 'piece',
      id: piece.id,
      message,
    })),
  );
  return itemsByPiece.flat();
}

/** A problem of the base outline, or else one message for each group of sizes with the same problem. */
function listOutlineMessages(piece: Piece, sizes: readonly Size[]): string[] {
  const baseProblem = findOutlineProblem(piece, BASE_STEP);
  if (baseProblem) return [`${piece.name}: ${baseProblem.message}`];

  const sizesByMessage = groupBy(sizes, (size) => findOutlineProblem(piece, size.step)?.message);
  sizesByMessage.delete(undefined);
  return [...sizesByMessage].map(
    ([message, failingSizes]) =>
      `${piece.name} in ${formatList(failingSizes.map((size) => size.name))}: ${message}`,
  );
}

function listSharedStepItems(sizes: readonly Size[]): AuditItem[] {
  return sizes.flatMap((size): AuditItem[] => {
    const otherNames = sizes
      .filter((other) => other !== size && other.step === size.step)
      .map((other) => other.name);
    if (otherNames.length === 0) return [];
    const message = `${size.name} shares step ${formatStep(size.step)} with ${formatList(otherNames)}`;
    return [{ entity: 'size', id: size.id, message }];
  });
}

function listMissingAllowanceItems(pieces: readonly Piece[]): AuditItem[] {
  return pieces
    .filter((piece) => !isAllowanceRecorded(piece))
    .map((piece) => ({ entity: 'piece', id: piece.id, message: piece.name }));
}
