import { openDatabaseSync, type SQLiteDatabase } from 'expo-sqlite';

import { openRepositories } from '@repositories/openRepositories';
import { createFakeExpoConnection } from '@test/fakes/fakeExpoConnection';
import { openSqliteConnection } from '@test/sqlite';
import { injectStatementFaults } from '@test/storage/statementFaults';
import { VERSION_1_STYLES } from '@test/storage/version1Styles';
import { insertStyles, loadAllStyles, openStores } from '@test/stores';

import { openDatabase } from '../database';

jest.mock('expo-sqlite', () => ({ openDatabaseSync: jest.fn() }));

async function openExpoRepositories() {
  const connection = await openSqliteConnection();
  jest
    .mocked(openDatabaseSync)
    .mockReturnValue(createFakeExpoConnection(connection) as unknown as SQLiteDatabase);
  return { connection, ...(await openRepositories(openDatabase())) };
}

describe('openDatabase', () => {
  it('opens the file that earlier releases wrote', async () => {
    await openExpoRepositories();
    expect(openDatabaseSync).toHaveBeenCalledWith('sizerun.db');
  });

  it("stores and loads styles through drizzle's Expo driver", async () => {
    const repositories = await openExpoRepositories();
    insertStyles(repositories, VERSION_1_STYLES);
    expect(loadAllStyles(repositories)).toEqual(VERSION_1_STYLES);
  });

  it('compiles only the three transaction statements for a repeated write', async () => {
    const repositories = await openExpoRepositories();
    const { importStyles } = (await openStores(repositories)).styleListStore.getState();
    importStyles(VERSION_1_STYLES);
    const countStatements = injectStatementFaults(repositories.connection, () => false);
    importStyles(VERSION_1_STYLES);
    expect(countStatements()).toBe(3);
  });
});
