import isEqual from 'fast-deep-equal';

import type { RowByTable, TableChanges, TableName } from '@app-types/rows';
import type { StyleTree } from '@app-types/style';
import { flattenStyleTree, TABLE_NAMES } from '@services/records/rows';

type Rows = readonly RowByTable[TableName][];

/**
 * The row changes that turn `before` into `after`, parents first; empty when their content is equal.
 * Null stands for a style that does not exist. Pieces that both trees share are not visited.
 * A record that moves to another parent needs a new id, because deletions cascade.
 */
export function diffStyleTrees(before: StyleTree | null, after: StyleTree | null): TableChanges[] {
  const beforeRows = before && flattenStyleTree(before, new Set(after?.pieces));
  const afterRows = after && flattenStyleTree(after, new Set(before?.pieces));
  return TABLE_NAMES.map((tableName) =>
    diffRows(tableName, beforeRows?.[tableName] ?? [], afterRows?.[tableName] ?? []),
  ).filter(({ upsertedRows, deletedIds }) => upsertedRows.length > 0 || deletedIds.length > 0);
}

function diffRows(tableName: TableName, beforeRows: Rows, afterRows: Rows): TableChanges {
  const beforeRowsById = new Map(beforeRows.map((row) => [row.id, row]));
  const afterIds = new Set(afterRows.map((row) => row.id));
  return {
    tableName,
    upsertedRows: afterRows.filter((row) => !isEqual(row, beforeRowsById.get(row.id))),
    deletedIds: beforeRows.map((row) => row.id).filter((id) => !afterIds.has(id)),
  };
}
