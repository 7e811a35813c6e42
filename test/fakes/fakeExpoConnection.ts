import type { Database, SqlValue, Statement } from 'sql.js';

/**
 * The part of expo-sqlite's synchronous API that drizzle's Expo driver calls, on sql.js. As in the
 * native module, a statement is compiled once, and each run rebinds it and steps it at once.
 */
export function createFakeExpoConnection(connection: Database) {
  function runStatement(statement: Statement, values: SqlValue[]) {
    statement.bind(values);
    const rows: SqlValue[][] = [];
    while (statement.step()) rows.push(statement.get());
    return { changes: connection.getRowsModified(), getAllSync: () => rows };
  }

  return {
    execSync: (sql: string) => connection.exec(sql),
    prepareSync(sql: string) {
      const statement = connection.prepare(sql);
      return {
        executeSync: (values: SqlValue[]) => runStatement(statement, values),
        executeForRawResultSync: (values: SqlValue[]) => runStatement(statement, values),
      };
    },
  };
}
