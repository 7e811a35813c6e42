import { drizzle } from 'drizzle-orm/expo-sqlite';
import { openDatabaseSync } from 'expo-sqlite';

import type { Database } from '@db/migrateDatabase';

export function openDatabase(): Database {
  const connection = openDatabaseSync('sizerun.db');
  connection.execSync('PRAGMA journal_mode = WAL');
  return drizzle(connection);
}
