import { VERSION_1_STYLES } from '@test/storage/version1Styles';

import { diffStyleTrees } from '../diffStyleTrees';
import { updatePiece, updatePoint } from '../treeUpdates';

const [tree] = VERSION_1_STYLES;

function diffHipUpdate(update: Parameters<typeof updatePoint>[2]) {
  return diffStyleTrees(
    tree,
    updatePiece(tree, 'front', (piece) => updatePoint(piece, 'hip', update)),
  );
}

describe('diffStyleTrees', () => {
  it('is empty for a deep copy', () => {
    expect(diffStyleTrees(tree, JSON.parse(JSON.stringify(tree)))).toEqual([]);
  });

  it('writes one row for a moved point', () => {
    expect(diffHipUpdate((point) => ({ ...point, xMm: 260 }))).toMatchObject([
      { tableName: 'points', upsertedRows: [{ id: 'hip', xMm: 260 }], deletedIds: [] },
    ]);
  });

  it('deletes one row for a removed rule', () => {
    expect(diffHipUpdate((point) => ({ ...point, rule: null }))).toEqual([
      { tableName: 'gradeRules', upsertedRows: [], deletedIds: ['hip-rule'] },
    ]);
  });

  it('inserts a new style with parent tables before child tables', () => {
    expect(diffStyleTrees(null, tree).map(({ tableName }) => tableName)).toEqual([
      'styles',
      'pieces',
      'markings',
      'points',
      'gradeRules',
      'notches',
      'sizes',
      'seamPairs',
      'measurements',
    ]);
  });
});
