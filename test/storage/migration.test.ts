import { drizzle } from 'drizzle-orm/sql-js';

import { migrateDatabase } from '@db/migrateDatabase';

import { openSqliteConnection, openSqliteRepositories } from '../sqlite';
import { insertStyles, loadAllStyles } from '../stores';
import { injectStatementFaults, reopenRepositories } from './statementFaults';
import { VERSION_1_STYLES } from './version1Styles';

async function openNewerDatabase() {
  const { connection } = await openSqliteRepositories();
  connection.run("INSERT INTO __drizzle_migrations (hash, created_at) VALUES ('', 4102444800000)");
  return connection;
}

describe('migrateDatabase', () => {
  it('refuses a database of a newer version', async () => {
    await expect(migrateDatabase(drizzle(await openNewerDatabase()))).rejects.toThrow(
      'saved by a newer version of Sizerun',
    );
  });

  it('leaves a database of a newer version unchanged', async () => {
    const connection = await openNewerDatabase();
    const bytes = connection.export();
    await expect(migrateDatabase(drizzle(connection))).rejects.toThrow();
    expect(Buffer.compare(connection.export(), bytes)).toBe(0);
  });

  it('rejects a damaged file instead of recreating it', async () => {
    const connection = await openSqliteConnection(Buffer.alloc(4096, 'damaged'));
    await expect(migrateDatabase(drizzle(connection))).rejects.toThrow('not a database');
  });

  it('leaves a current database unchanged', async () => {
    const bytes = (await openSqliteRepositories()).connection.export();
    const { connection } = await openSqliteRepositories(Buffer.from(bytes));
    expect(Buffer.compare(connection.export(), bytes)).toBe(0);
  });

  it('succeeds at the next launch after it was interrupted at any statement', async () => {
    const referenceConnection = await openSqliteConnection();
    const countStatements = injectStatementFaults(referenceConnection, () => false);
    await migrateDatabase(drizzle(referenceConnection));

    for (let faultIndex = 0; faultIndex < countStatements(); faultIndex += 1) {
      const connection = await openSqliteConnection();
      injectStatementFaults(connection, (index) => index >= faultIndex);
      await expect(migrateDatabase(drizzle(connection))).rejects.toThrow();

      const reopened = await reopenRepositories(connection);
      insertStyles(reopened, VERSION_1_STYLES);
      expect(loadAllStyles(reopened)).toEqual(VERSION_1_STYLES);
    }
  });
});
