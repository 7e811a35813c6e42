import type { Database } from 'sql.js';

import type { TableName } from '@app-types/rows';

import { openSqliteRepositories } from '../sqlite';
import { insertStyles } from '../stores';
import { VERSION_1_STYLES } from './version1Styles';

const INITIAL_ROW_COUNTS = {
  styles: 2,
  pieces: 2,
  markings: 4,
  points: 20,
  grade_rules: 2,
  notches: 2,
  sizes: 3,
  seam_pairs: 1,
  measurements: 2,
};

function countRows(connection: Database) {
  return Object.fromEntries(
    Object.keys(INITIAL_ROW_COUNTS).map((table) => [
      table,
      connection.exec(`SELECT count(*) FROM ${table}`)[0].values[0][0],
    ]),
  );
}

it.each<[TableName, string, Partial<typeof INITIAL_ROW_COUNTS>]>([
  ['points', 'hip', { points: 19, grade_rules: 1, notches: 1 }],
  ['markings', 'drill', { markings: 3, points: 19, grade_rules: 1 }],
  ['pieces', 'front', { pieces: 1, markings: 2, points: 9, grade_rules: 0, notches: 0 }],
  ['styles', 'skirt-1', { styles: 1 }],
  [
    'styles',
    'skirt-2',
    {
      styles: 1,
      pieces: 0,
      markings: 0,
      points: 0,
      grade_rules: 0,
      notches: 0,
      sizes: 0,
      seam_pairs: 0,
      measurements: 0,
    },
  ],
])(
  'deleting the %s row "%s" deletes exactly the rows under it',
  async (tableName, id, rowCounts) => {
    const repositories = await openSqliteRepositories();
    insertStyles(repositories, VERSION_1_STYLES);
    repositories.styles.applyChanges([{ tableName, upsertedRows: [], deletedIds: [id] }]);
    expect(countRows(repositories.connection)).toEqual({ ...INITIAL_ROW_COUNTS, ...rowCounts });
  },
);
