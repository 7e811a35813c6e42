import { drizzle } from 'drizzle-orm/sql-js';
import initSqlJs from 'sql.js';

import { openRepositories } from '@repositories/openRepositories';

export async function openSqliteConnection(bytes?: Uint8Array) {
  const sqlite = await initSqlJs();
  return new sqlite.Database(bytes);
}

/** The app's SQLite repositories on sql.js, in a new database or in a copy of `bytes`. */
export async function openSqliteRepositories(bytes?: Uint8Array) {
  const connection = await openSqliteConnection(bytes);
  return { connection, ...(await openRepositories(drizzle(connection))) };
}
