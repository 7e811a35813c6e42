import type { AllowanceAnswer } from '@app-types/patternImport';
import type { Piece, StyleTree } from '@app-types/style';
import { removeDependentRecords } from '@services/editing/dependentRecords';
import { updateStyle } from '@services/editing/treeUpdates';
import { createStyleTree } from '@services/records/factories';

/** `importStyles` replaces this id and those of all records. */
const DRAFT_STYLE_ID = 'imported-style';

export function createImportedStyle(
  name: string,
  { pieces, sizes }: Pick<StyleTree, 'pieces' | 'sizes'>,
  currentDate: Date,
): StyleTree {
  return { ...createStyleTree(DRAFT_STYLE_ID, name, currentDate.toISOString()), pieces, sizes };
}

/** `tree` with only `pieces`, and without the seams and measurements that use the others. */
export function keepPieces(tree: StyleTree, pieces: readonly Piece[]): StyleTree {
  if (pieces.length === tree.pieces.length) return tree;
  const removedPointIds = tree.pieces
    .filter((piece) => !pieces.includes(piece))
    .flatMap(({ points }) => points.map(({ id }) => id));
  return updateStyle(
    { ...removeDependentRecords(tree, removedPointIds), pieces },
    { lastAuditStatus: 'notRun' },
  );
}

/** The names of the seam pairs and measurements that `tree` has and `reducedTree` lacks. */
export function listRemovedCheckNames(tree: StyleTree, reducedTree: StyleTree): string[] {
  const keptRecords = new Set([...reducedTree.seamPairs, ...reducedTree.measurements]);
  return [...tree.seamPairs, ...tree.measurements]
    .filter((record) => !keptRecords.has(record))
    .map(({ name }) => name);
}

/** A piece with a sew line in the file stays as it is. */
export function applyAllowanceAnswer(
  piece: Piece,
  { isIncluded, seamAllowanceMm }: AllowanceAnswer,
): Piece {
  if (piece.isAllowanceIncluded) return piece;
  return isIncluded ? { ...piece, isAllowanceIncluded: true } : { ...piece, seamAllowanceMm };
}
