import { eq, getTableColumns, type SQL, sql } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { TableChanges } from '@app-types/rows';
import type { Database } from '@db/migrateDatabase';

/** Rows per statement in a bulk write. SQLite allows 32,766 bound values in one statement. */
const BATCH_ROW_COUNT = 50;

interface PreparedWrite {
  run(values: Record<string, unknown>): unknown;
}

/**
 * Returns a function that applies changes to `table`. Its statements are prepared once, because
 * drizzle's Expo driver never finalizes a statement.
 */
export function createTableWriter(
  database: Database,
  table: SQLiteTable & { id: SQLiteColumn },
): (changes: TableChanges) => void {
  const columns = Object.entries(getTableColumns(table));

  /**
   * Each placeholder is named by its index among all values of the statement. Wrapping it in `sql`
   * turns off drizzle's encoding, which stores null in a JSON column as the text "null".
   */
  function createPlaceholders(rowIndex: number): Record<string, SQL> {
    return Object.fromEntries(
      columns.map(([field], columnIndex) => [
        field,
        sql`${sql.placeholder(String(rowIndex * columns.length + columnIndex))}`,
      ]),
    );
  }

  // ON CONFLICT DO UPDATE keeps child rows, which INSERT OR REPLACE would delete by cascade.
  function prepareUpsert(rowCount: number): PreparedWrite {
    const updates = columns
      .filter(([field]) => field !== 'id')
      .map(([field, column]) => [field, sql`excluded.${sql.identifier(column.name)}`]);
    return database
      .insert(table)
      .values(Array.from({ length: rowCount }, (_, rowIndex) => createPlaceholders(rowIndex)))
      .onConflictDoUpdate({ target: table.id, set: Object.fromEntries(updates) })
      .prepare();
  }

  const deleteStatement = database
    .delete(table)
    .where(eq(table.id, sql.placeholder('id')))
    .prepare();
  const upsertsByRowCount = new Map<number, PreparedWrite>();

  function upsertRows(rows: readonly object[]): void {
    const statement = upsertsByRowCount.get(rows.length) ?? prepareUpsert(rows.length);
    upsertsByRowCount.set(rows.length, statement);
    const values: Record<number, unknown> = {};
    rows.forEach((row, rowIndex) => {
      columns.forEach(([field, column], columnIndex) => {
        const value: unknown = Reflect.get(row, field);
        values[rowIndex * columns.length + columnIndex] =
          value === null ? null : column.mapToDriverValue(value);
      });
    });
    statement.run(values);
  }

  return ({ deletedIds, upsertedRows }) => {
    deletedIds.forEach((id) => deleteStatement.run({ id }));
    let startIndex = 0;
    while (startIndex < upsertedRows.length) {
      const rowCount = upsertedRows.length - startIndex >= BATCH_ROW_COUNT ? BATCH_ROW_COUNT : 1;
      upsertRows(upsertedRows.slice(startIndex, startIndex + rowCount));
      startIndex += rowCount;
    }
  };
}
