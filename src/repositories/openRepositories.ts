import type { Repositories } from '@app-types/repositories';
import { type Database, migrateDatabase } from '@db/migrateDatabase';

import { createSettingsRepository } from './settingsRepository';
import { createStyleRepository } from './styleRepository';

export async function openRepositories(database: Database): Promise<Repositories> {
  await migrateDatabase(database);
  return { styles: createStyleRepository(database), settings: createSettingsRepository(database) };
}
