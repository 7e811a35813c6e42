import { drizzle } from 'drizzle-orm/sql-js';
import { Asset } from 'expo-asset';
import { get as readStoredValue, set as writeStoredValue } from 'idb-keyval';
import initSqlJs, { type Database } from 'sql.js';
import wasmAsset from 'sql.js/dist/sql-wasm-browser.wasm';

import type { Repositories } from '@app-types/repositories';
import type { StyleTree } from '@app-types/style';
import { openRepositories } from '@repositories/openRepositories';
import { diffStyleTrees } from '@services/editing/diffStyleTrees';

const STORAGE_KEY = 'sizerun.db';

async function openConnection(bytes?: Uint8Array): Promise<Database> {
  const sqlite = await initSqlJs({ locateFile: () => Asset.fromModule(wasmAsset).uri });
  return new sqlite.Database(bytes);
}

/** The app's SQLite repositories on sql.js, copied to IndexedDB after every write. */
export async function openBrowserRepositories(): Promise<Repositories> {
  const connection = await openConnection(await readStoredValue(STORAGE_KEY));
  const { styles, settings } = await openRepositories(drizzle(connection));

  function addPersistence<Input>(write: (input: Input) => void): (input: Input) => void {
    return (input) => {
      write(input);
      writeStoredValue(STORAGE_KEY, connection.export()).catch(console.error);
      // `export` reopens the connection, which resets its pragmas.
      connection.run('PRAGMA foreign_keys = ON');
    };
  }
  return {
    styles: { ...styles, applyChanges: addPersistence(styles.applyChanges) },
    settings: { ...settings, saveSettings: addPersistence(settings.saveSettings) },
  };
}

/** The same repositories, holding `trees` in memory only. */
export async function openSeededRepositories(trees: readonly StyleTree[]): Promise<Repositories> {
  const repositories = await openRepositories(drizzle(await openConnection()));
  repositories.styles.applyChanges(trees.flatMap((tree) => diffStyleTrees(null, tree)));
  // The screen benchmarks time the style list from this mark.
  performance.mark('seeded');
  return repositories;
}
