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

export function excludeRecords<Item extends { id: string }>(
  records: readonly Item[],
  excludedIds: ReadonlySet<string>,
): Item[] {
  return records.filter(({ id }) => !excludedIds.has(id));
}

/** `tree` without some pieces and the seams and measurements that use them. */
export function excludePieces(tree: StyleTree, pieceIds: ReadonlySet<string>): StyleTree {
  if (pieceIds.size === 0) return tree;
  const pointIds = tree.pieces
    .filter(({ id }) => pieceIds.has(id))
    .flatMap(({ points }) => points.map(({ id }) => id));
  return updateStyle(
    { ...removeDependentRecords(tree, pointIds), pieces: excludeRecords(tree.pieces, pieceIds) },
    { lastAuditStatus: 'notRun' },
  );
}

export function isAllowanceMissing({ isAllowanceIncluded, seamAllowanceMm }: Piece): boolean {
  return !isAllowanceIncluded && seamAllowanceMm === null;
}

/** Gives `seamAllowanceMm` to the pieces that have no allowance. */
export function fillAllowances(pieces: readonly Piece[], seamAllowanceMm: number | null): Piece[] {
  return pieces.map((piece) => (isAllowanceMissing(piece) ? { ...piece, seamAllowanceMm } : piece));
}
