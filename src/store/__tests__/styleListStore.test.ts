import type { StyleTree } from '@app-types/style';
import { updateStyle } from '@services/editing/treeUpdates';
import { buildPiece, buildStyleTree, buildTriangleStyle } from '@test/builders';
import { openSqliteRepositories } from '@test/sqlite';
import { VERSION_1_STYLES } from '@test/storage/version1Styles';
import { EDIT_TIME, loadAllStyles, openStores, openStoresWith } from '@test/stores';

import type { StyleListState } from '../styleListStore';

const source = updateStyle(buildTriangleStyle(), { lastAuditStatus: 'pass' });
const sourceId = source.style.id;

async function openStyleList(...trees: StyleTree[]) {
  const stores = await openStoresWith(...trees);
  return { ...stores, ...stores.styleListStore.getState() };
}

describe('createStyle', () => {
  it('stores an empty Rev 1 that has not been audited', async () => {
    const { createStyle, readStyle } = await openStyleList();
    expect(readStyle(createStyle('Coat'))).toMatchObject({
      style: {
        name: 'Coat',
        revisionLabel: 'Rev 1',
        parentStyleId: null,
        createdAt: EDIT_TIME,
        lastAuditStatus: 'notRun',
      },
      pieces: [],
      sizes: [],
    });
  });
});

describe('duplicateAsRevision', () => {
  it('keeps the name, links the source and starts as not run', async () => {
    const { duplicateAsRevision, readStyle } = await openStyleList(source);
    expect(readStyle(duplicateAsRevision(sourceId)).style).toMatchObject({
      name: 'Bodice',
      revisionLabel: 'Rev 2',
      parentStyleId: sourceId,
      lastAuditStatus: 'notRun',
    });
  });

  it('gives Rev 3 when Rev 1 is duplicated a second time', async () => {
    const { duplicateAsRevision, readStyle } = await openStyleList(source);
    duplicateAsRevision(sourceId);
    expect(readStyle(duplicateAsRevision(sourceId)).style.revisionLabel).toBe('Rev 3');
  });

  it('continues the numbering after the common parent is deleted', async () => {
    const { duplicateAsRevision, deleteStyle, readStyle } = await openStyleList(source);
    const secondId = duplicateAsRevision(sourceId);
    duplicateAsRevision(sourceId);
    deleteStyle(sourceId);
    expect(readStyle(duplicateAsRevision(secondId)).style.revisionLabel).toBe('Rev 4');
  });

  it('ignores the revisions of another style with the same name', async () => {
    const otherTree = updateStyle(buildStyleTree(), { revisionLabel: 'Rev 7' });
    const { duplicateAsRevision, readStyle } = await openStyleList(source, otherTree);
    expect(readStyle(duplicateAsRevision(sourceId)).style.revisionLabel).toBe('Rev 2');
  });

  it('leaves the source unchanged when the copy is edited', async () => {
    const { duplicateAsRevision, readStyle, openStyleStore } = await openStyleList(source);
    openStyleStore.getState().loadStyle(duplicateAsRevision(sourceId));
    openStyleStore.getState().applyEdit((tree) => ({ ...tree, pieces: [], sizes: [] }));
    expect(readStyle(sourceId)).toEqual(source);
  });
});

describe('importStyles', () => {
  it('does not overwrite a style that has the same ids', async () => {
    const { importStyles, readStyle } = await openStyleList(source);
    importStyles([updateStyle(source, { name: 'Imported' })]);
    expect(readStyle(sourceId)).toEqual(source);
  });

  it('restores a backup that lists a revision before its parent', async () => {
    const { styleListStore } = await openStores(await openSqliteRepositories());
    const { importStyles, readStyle } = styleListStore.getState();
    const [revisionId, parentId] = importStyles(VERSION_1_STYLES);
    expect(readStyle(revisionId).style.parentStyleId).toBe(parentId);
  });

  it('adds no style when one exceeds a limit', async () => {
    const { importStyles, repositories } = await openStyleList();
    const pieces = Array.from({ length: 61 }, () => buildPiece([]));
    expect(() => importStyles([source, buildStyleTree({ pieces })])).toThrow('at most 60 pieces');
    expect(loadAllStyles(repositories)).toEqual([]);
  });
});

describe('deleteStyle', () => {
  it('closes the open style', async () => {
    const { deleteStyle, openStyleStore } = await openStyleList(source);
    deleteStyle(sourceId);
    expect(openStyleStore.getState().tree).toBeNull();
  });
});

describe('summaries', () => {
  it.each<[string, (state: StyleListState) => unknown]>([
    ['createStyle', (state) => state.createStyle('Coat')],
    ['duplicateAsRevision', (state) => state.duplicateAsRevision('skirt-2')],
    ['importStyles', (state) => state.importStyles(VERSION_1_STYLES)],
    ['deleteStyle', (state) => state.deleteStyle('skirt-1')],
  ])('agree with the repository after %s', async (_, performAction) => {
    const { styleListStore, repositories } = await openStyleList(...VERSION_1_STYLES);
    performAction(styleListStore.getState());
    expect(styleListStore.getState().summaries).toEqual(repositories.styles.listSummaries());
  });
});
