import type { SettingsRepository } from '@app-types/repositories';
import type { Database } from '@db/migrateDatabase';
import { settings } from '@db/schema';

const SETTINGS_ROW_ID = 1;

export function createSettingsRepository(database: Database): SettingsRepository {
  return {
    loadSettings: () => database.select({ unit: settings.unit }).from(settings).all()[0] ?? null,

    saveSettings(values) {
      database
        .insert(settings)
        .values({ id: SETTINGS_ROW_ID, ...values })
        .onConflictDoUpdate({ target: settings.id, set: values })
        .run();
    },
  };
}
