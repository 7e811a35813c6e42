import type { Repositories } from '@app-types/repositories';
import type { StyleTree } from '@app-types/style';
import { updatePiece, updatePoint, updateStyle } from '@services/editing/treeUpdates';
import { loadExampleStyle } from '@services/styleFile/example';
import type { AppStores } from '@store/appStores';

import { buildRule, buildTriangleStyle } from '../builders';
import { openSqliteRepositories } from '../sqlite';
import { insertStyles, loadAllStyles, openStores } from '../stores';
import { injectStatementFaults, reopenRepositories } from './statementFaults';
import { VERSION_1_STYLES } from './version1Styles';

type Write = (stores: AppStores) => unknown;

const NEW_RULE = buildRule(1, 2);
const NEW_STYLE = buildTriangleStyle();

function createEdit(edit: (tree: StyleTree) => StyleTree): Write {
  return ({ openStyleStore }) => openStyleStore.getState().applyEdit(edit);
}

const WRITES: [string, Write][] = [
  ['creating a style', ({ styleListStore }) => styleListStore.getState().createStyle('Coat')],
  [
    'duplicating a style',
    ({ styleListStore }) => styleListStore.getState().duplicateAsRevision('skirt-2'),
  ],
  [
    'importing two styles',
    ({ styleListStore }) =>
      styleListStore.getState().importStyles([NEW_STYLE, VERSION_1_STYLES[1]]),
  ],
  ['deleting a style', ({ styleListStore }) => styleListStore.getState().deleteStyle('skirt-2')],
  [
    'adding a piece',
    createEdit((tree) => ({ ...tree, pieces: [...tree.pieces, ...NEW_STYLE.pieces] })),
  ],
  [
    'deleting a piece',
    createEdit((tree) => ({
      ...tree,
      pieces: tree.pieces.slice(1),
      seamPairs: [],
      measurements: [],
    })),
  ],
  [
    'reordering points',
    createEdit((tree) =>
      updatePiece(tree, 'facing', (piece) => ({ ...piece, points: [...piece.points].reverse() })),
    ),
  ],
  [
    'replacing a rule',
    createEdit((tree) =>
      updatePiece(tree, 'front', (piece) =>
        updatePoint(piece, 'hip', (point) => ({ ...point, rule: NEW_RULE })),
      ),
    ),
  ],
  ['replacing the sizes', createEdit((tree) => ({ ...tree, sizes: NEW_STYLE.sizes }))],
  ['undoing an edit', ({ openStyleStore }) => openStyleStore.getState().undoEdit()],
  ['redoing an edit', ({ openStyleStore }) => openStyleStore.getState().redoEdit()],
  [
    'saving the audit status',
    ({ openStyleStore }) => openStyleStore.getState().saveAuditStatus('pass'),
  ],
  ['saving the unit', ({ settingsStore }) => settingsStore.getState().saveUnit('in')],
];

/** The stores on real SQLite, with a style open that has one edit to undo and one to redo. */
async function launchApp() {
  const repositories = await openSqliteRepositories();
  insertStyles(repositories, VERSION_1_STYLES);
  const stores = await openStores(repositories);
  const { loadStyle, applyEdit, undoEdit } = stores.openStyleStore.getState();
  loadStyle('skirt-2');
  applyEdit((tree) => ({ ...tree, sizes: tree.sizes.slice(1) }));
  applyEdit((tree) => updateStyle({ ...tree, measurements: [] }, { name: 'Skirt' }));
  undoEdit();
  return { repositories, connection: repositories.connection, stores };
}

function readDatabase(repositories: Repositories) {
  return { trees: loadAllStyles(repositories), settings: repositories.settings.loadSettings() };
}

function readStores({ openStyleStore, styleListStore, settingsStore }: AppStores) {
  const { tree, undoStack, redoStack } = openStyleStore.getState();
  return {
    tree,
    undoStack,
    redoStack,
    summaries: styleListStore.getState().summaries,
    unit: settingsStore.getState().unit,
  };
}

/** Runs `performWrite` without a fault, to list its statements and to record its result. */
async function recordWrite(performWrite: Write) {
  const { repositories, connection, stores } = await launchApp();
  const oldState = { database: readDatabase(repositories), stores: readStores(stores) };
  const countStatements = injectStatementFaults(connection, () => false);
  performWrite(stores);
  const statementIndexes = [...Array(countStatements()).keys()];
  const newState = { database: readDatabase(repositories), stores: readStores(stores) };
  expect(newState.database).not.toEqual(oldState.database);
  return { statementIndexes, oldState, newState };
}

describe.each(WRITES)('%s', (_, performWrite) => {
  it('leaves the old state when the connection is lost at any statement', async () => {
    const { statementIndexes, oldState } = await recordWrite(performWrite);
    for (const faultIndex of statementIndexes) {
      const { connection, stores } = await launchApp();
      injectStatementFaults(connection, (index) => index >= faultIndex);

      expect(() => performWrite(stores)).toThrow();

      const reopened = await reopenRepositories(connection);
      expect({ database: readDatabase(reopened), stores: readStores(stores) }).toEqual(oldState);
    }
  });

  it('reaches the new state on a second attempt after any one statement failed', async () => {
    const { statementIndexes, newState } = await recordWrite(performWrite);
    for (const faultIndex of statementIndexes) {
      const { connection, stores } = await launchApp();
      injectStatementFaults(connection, (index) => index === faultIndex);

      expect(() => performWrite(stores)).toThrow();
      stores.resetIds();
      performWrite(stores);

      const reopened = await reopenRepositories(connection);
      expect({ database: readDatabase(reopened), stores: readStores(stores) }).toEqual(newState);
    }
  });
});

it.each([
  ['full', 'PRAGMA max_page_count = 1'],
  ['read-only', 'PRAGMA query_only = ON'],
])('an import into a %s database leaves the old state', async (_, pragma) => {
  const { repositories, connection, stores } = await launchApp();
  const oldState = { database: readDatabase(repositories), stores: readStores(stores) };
  connection.run(pragma);

  expect(() => stores.styleListStore.getState().importStyles([loadExampleStyle()])).toThrow();

  const reopened = await reopenRepositories(connection);
  expect({ database: readDatabase(reopened), stores: readStores(stores) }).toEqual(oldState);
});
