import { readFileSync } from 'node:fs';
import path from 'node:path';

import { parseStyleFile } from '@services/styleFile/styleFile';
import { runTaskSync } from '@utils/task';

import { openSqliteRepositories } from '../sqlite';
import { loadAllStyles, openStores } from '../stores';
import { VERSION_1_STYLES } from './version1Styles';

function readFixture(fileName: string): Buffer {
  return readFileSync(path.join(__dirname, '../fixtures', fileName));
}

describe('a database written by version 1', () => {
  it('opens with all of its styles', async () => {
    const repositories = await openSqliteRepositories(readFixture('version1.db'));
    expect(loadAllStyles(repositories)).toEqual(VERSION_1_STYLES);
  });

  it('opens with its settings', async () => {
    const { settings } = await openSqliteRepositories(readFixture('version1.db'));
    expect(settings.loadSettings()).toEqual({ unit: 'in' });
  });

  it('accepts a new revision', async () => {
    const repositories = await openSqliteRepositories(readFixture('version1.db'));
    const { styleListStore } = await openStores(repositories);
    const styleId = styleListStore.getState().duplicateAsRevision('skirt-2');
    expect(repositories.styles.loadStyleTree(styleId).style.revisionLabel).toBe('Rev 3');
  });
});

describe('a style file written by version 1', () => {
  it('opens with all of its styles', () => {
    const text = readFixture('version1.sizerun.json').toString();
    expect(runTaskSync(parseStyleFile(text))).toEqual(VERSION_1_STYLES);
  });
});
