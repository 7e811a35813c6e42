import type { Database } from 'sql.js';

import { openSqliteRepositories } from '../sqlite';

/**
 * Makes `connection` throw for the statements whose index, counted from this call, satisfies
 * `shouldFail`. Returns a function that gives the number of statements so far.
 */
export function injectStatementFaults(
  connection: Database,
  shouldFail: (statementIndex: number) => boolean,
): () => number {
  const prepareStatement = connection.prepare.bind(connection);
  let statementCount = 0;
  connection.prepare = (sql) => {
    const statementIndex = statementCount;
    statementCount += 1;
    if (shouldFail(statementIndex)) throw new Error(`Fault at statementIndex ${statementIndex}`);
    return prepareStatement(sql);
  };
  return () => statementCount;
}

/** Opens the file of `connection` again, as the next launch of the app does. */
export function reopenRepositories(connection: Database) {
  // Closing a connection rolls back its open transaction, but sql.js also deletes the file then.
  connection.exec('SAVEPOINT closing; ROLLBACK');
  return openSqliteRepositories(connection.export());
}
