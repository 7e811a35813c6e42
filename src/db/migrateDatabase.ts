import { sql } from 'drizzle-orm';
import type { ExpoSQLiteDatabase } from 'drizzle-orm/expo-sqlite';
import { migrate } from 'drizzle-orm/expo-sqlite/migrator';
import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';

import { UserError } from '@services/validation/userError';

import migrations from './migrations/migrations';

/** Any synchronous drizzle SQLite connection. */
export type Database = BaseSQLiteDatabase<'sync', unknown>;

/** Brings `database` to the current schema. Rejects, without writing, a newer schema. */
export async function migrateDatabase(database: Database): Promise<void> {
  if (countAppliedMigrations(database) > migrations.journal.entries.length) {
    throw new UserError(
      'Your styles were saved by a newer version of Sizerun. Update the app to open them.',
    );
  }
  // With foreign keys on, a migration that recreates a table would delete that table's child rows.
  database.run(sql`PRAGMA foreign_keys = OFF`);
  await migrate(database as ExpoSQLiteDatabase, migrations);
  database.run(sql`PRAGMA foreign_keys = ON`);
}

function countAppliedMigrations(database: Database): number {
  const tables = database.values(
    sql`SELECT name FROM sqlite_master WHERE name = '__drizzle_migrations'`,
  );
  return tables.length === 0
    ? 0
    : database.values(sql`SELECT created_at FROM __drizzle_migrations`).length;
}
