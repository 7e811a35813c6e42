import type { Repositories } from '@app-types/repositories';
import type { TableChanges, TableName } from '@app-types/rows';
import type { Piece, StyleTree } from '@app-types/style';
import { diffStyleTrees } from '@services/editing/diffStyleTrees';
import { updatePiece, updatePoint, updateStyle } from '@services/editing/treeUpdates';

import { generateStyle } from '../../dev/seeds/generatedStyles';
import { buildRule, buildSize, buildStyleTree, buildTriangleStyle } from '../builders';
import { createInMemoryRepositories } from '../fakes/inMemoryRepositories';
import { openSqliteRepositories } from '../sqlite';
import { insertStyles, loadAllStyles } from '../stores';
import { VERSION_1_STYLES } from './version1Styles';

const [revision, parent] = VERSION_1_STYLES;

function updateFront(update: (piece: Piece) => Piece): StyleTree {
  return updatePiece(revision, 'front', update);
}

function createDeletion(tableName: TableName, id: string): TableChanges[] {
  return [{ tableName, upsertedRows: [], deletedIds: [id] }];
}

describe.each([
  ['in-memory', async () => createInMemoryRepositories()],
  ['SQLite', () => openSqliteRepositories()],
])('the %s repositories', (_, openRepositories) => {
  let repositories: Repositories;

  beforeEach(async () => {
    repositories = await openRepositories();
  });

  describe('when new', () => {
    it('have no styles', () => {
      expect(repositories.styles.listSummaries()).toEqual([]);
    });

    it('have no settings', () => {
      expect(repositories.settings.loadSettings()).toBeNull();
    });

    it('return the settings that were saved last', () => {
      repositories.settings.saveSettings({ unit: 'in' });
      repositories.settings.saveSettings({ unit: 'cm' });
      expect(repositories.settings.loadSettings()).toEqual({ unit: 'cm' });
    });

    it('throw for an unknown style id', () => {
      expect(() => repositories.styles.loadStyleTree('unknown')).toThrow('styleId unknown');
    });

    it('store a style of several hundred points', () => {
      const tree = generateStyle({
        name: 'Large',
        pieceCount: 3,
        pointCount: 87,
        sizeCount: 3,
        curvePointsPerEdge: 1,
      });
      insertStyles(repositories, [tree]);
      expect(loadAllStyles(repositories)).toEqual([tree]);
    });

    it('store two sizes at one step, in order', () => {
      const tree = buildStyleTree({ sizes: [buildSize('S', 1), buildSize('L', 1)] });
      insertStyles(repositories, [tree]);
      expect(loadAllStyles(repositories)).toEqual([tree]);
    });

    it.each(["Robert'); DROP TABLE styles; --", '007', '1e3', 'null'])(
      'store the name %s as text',
      (name) => {
        insertStyles(repositories, [updateStyle(buildStyleTree(), { name })]);
        expect(repositories.styles.listSummaries()[0].name).toBe(name);
      },
    );
  });

  describe('with a revision that was inserted before its parent', () => {
    beforeEach(() => insertStyles(repositories, VERSION_1_STYLES));

    it('load every field of both', () => {
      expect(loadAllStyles(repositories)).toEqual(VERSION_1_STYLES);
    });

    it('list each style with its piece count', () => {
      expect(repositories.styles.listSummaries()).toEqual([
        { ...revision.style, pieceCount: 2 },
        { ...parent.style, pieceCount: 0 },
      ]);
    });

    it('list the most recently edited style first', () => {
      const editedParent = updateStyle(parent, { updatedAt: '2027-01-01T00:00:00.000Z' });
      repositories.styles.applyChanges(diffStyleTrees(parent, editedParent));
      expect(repositories.styles.listSummaries().map(({ id }) => id)).toEqual([
        'skirt-1',
        'skirt-2',
      ]);
    });

    it('load only the first maxPieceCount pieces', () => {
      expect(repositories.styles.loadStyleTree('skirt-2', 1).pieces).toEqual([revision.pieces[0]]);
    });

    it.each<[string, StyleTree]>([
      ['a renamed style, with its records', updateStyle(revision, { name: 'Skirt' })],
      ['a renamed piece, with its points', updateFront((piece) => ({ ...piece, name: 'Back' }))],
      ['a removed grainline', updateFront((piece) => ({ ...piece, grainline: null }))],
      [
        'a moved point, with its rule and notch',
        updateFront((piece) => updatePoint(piece, 'hip', (point) => ({ ...point, xMm: 1 }))),
      ],
      [
        'a replaced rule',
        updateFront((piece) =>
          updatePoint(piece, 'hip', (point) => ({ ...point, rule: buildRule(1, 2) })),
        ),
      ],
      [
        'a removed notch',
        updateFront((piece) => updatePoint(piece, 'hip', (point) => ({ ...point, notch: null }))),
      ],
      [
        'reordered points',
        updateFront((piece) => ({ ...piece, points: [...piece.points].reverse() })),
      ],
      [
        'a deleted point',
        updateFront((piece) => ({
          ...piece,
          points: piece.points.filter(({ id }) => id !== 'hip'),
        })),
      ],
      [
        'a deleted marking',
        updateFront((piece) => ({ ...piece, markings: piece.markings.slice(1) })),
      ],
      ['reordered pieces', { ...revision, pieces: [...revision.pieces].reverse() }],
      [
        'a deleted piece',
        { ...revision, pieces: revision.pieces.slice(1), seamPairs: [], measurements: [] },
      ],
      ['an inserted size', { ...revision, sizes: [buildSize('000', -3), ...revision.sizes] }],
    ])('store and revert %s', (_, editedTree) => {
      repositories.styles.applyChanges(diffStyleTrees(revision, editedTree));
      expect(repositories.styles.loadStyleTree('skirt-2')).toEqual(editedTree);
      repositories.styles.applyChanges(diffStyleTrees(editedTree, revision));
      expect(repositories.styles.loadStyleTree('skirt-2')).toEqual(revision);
    });

    it('leave a revision whole when its parent is deleted', () => {
      repositories.styles.applyChanges(createDeletion('styles', 'skirt-1'));
      expect(loadAllStyles(repositories)).toEqual([updateStyle(revision, { parentStyleId: null })]);
    });

    it('delete the records of a style with it', () => {
      const emptyTree = buildStyleTree({ style: revision.style });
      repositories.styles.applyChanges(createDeletion('styles', 'skirt-2'));
      insertStyles(repositories, [emptyTree]);
      expect(repositories.styles.loadStyleTree('skirt-2')).toEqual(emptyTree);
    });

    it('apply none of the changes when one row has no parent', () => {
      const orphan = updateStyle(buildStyleTree(), { parentStyleId: 'unknown' });
      expect(() => insertStyles(repositories, [buildTriangleStyle(), orphan])).toThrow();
      expect(loadAllStyles(repositories)).toEqual(VERSION_1_STYLES);
    });
  });
});
