import type { StyleTree } from '@app-types/style';
import { updatePiece, updateStyle } from '@services/editing/treeUpdates';
import { gradePiece } from '@services/grading/gradePiece';
import { buildPiece, buildSize, buildTriangleStyle } from '@test/builders';
import { EDIT_TIME, loadAllStyles, openStoresWith } from '@test/stores';

const passedTree = updateStyle(buildTriangleStyle(), { lastAuditStatus: 'pass' });

function renameStyle(tree: StyleTree): StyleTree {
  return updateStyle(tree, { name: `${tree.style.name}+` });
}

async function openPassedStyle(...otherTrees: StyleTree[]) {
  const { openStyleStore, repositories } = await openStoresWith(passedTree, ...otherTrees);
  return { ...openStyleStore.getState(), getState: openStyleStore.getState, repositories };
}

describe('applyEdit', () => {
  it('stores the tree that it publishes', async () => {
    const { applyEdit, getState, repositories } = await openPassedStyle();
    applyEdit((tree) => ({ ...tree, sizes: [] }));
    expect(loadAllStyles(repositories)).toEqual([{ ...getState().tree, sizes: [] }]);
  });

  it('sets updatedAt and resets the audit status', async () => {
    const { applyEdit, getState } = await openPassedStyle();
    applyEdit(renameStyle);
    expect(getState().tree?.style).toMatchObject({
      updatedAt: EDIT_TIME,
      lastAuditStatus: 'notRun',
    });
  });

  it('ignores an edit whose result has the same content', async () => {
    const { applyEdit, getState } = await openPassedStyle();
    const state = getState();
    applyEdit((tree) => JSON.parse(JSON.stringify(tree)));
    expect(getState()).toBe(state);
  });

  it('keeps the old state when the write fails', async () => {
    const { applyEdit, getState, repositories } = await openPassedStyle();
    const state = getState();
    repositories.failNextWrite();
    expect(() => applyEdit(renameStyle)).toThrow('Write failed');
    expect(getState()).toBe(state);
  });

  it('rejects an edit that exceeds a limit', async () => {
    const { applyEdit, repositories } = await openPassedStyle();
    const sizes = Array.from({ length: 31 }, (_, index) => buildSize(String(index), index - 15));
    expect(() => applyEdit((tree) => ({ ...tree, sizes }))).toThrow('at most 30 sizes');
    expect(loadAllStyles(repositories)).toEqual([passedTree]);
  });

  it('releases the cached sizes of a piece that only the history still holds', async () => {
    const { applyEdit, tree } = await openPassedStyle();
    const [piece] = tree!.pieces;
    const gradedPiece = gradePiece(piece, 1);
    applyEdit((current) => updatePiece(current, piece.id, () => ({ ...piece, name: 'Back' })));
    expect(gradePiece(piece, 1)).not.toBe(gradedPiece);
  });

  it('keeps the cached sizes of a piece that it does not change', async () => {
    const { applyEdit, tree } = await openPassedStyle();
    const [piece] = tree!.pieces;
    const gradedPiece = gradePiece(piece, 1);
    applyEdit((current) => ({ ...current, pieces: [piece, buildPiece([], { name: 'Back' })] }));
    expect(gradePiece(piece, 1)).toBe(gradedPiece);
  });
});

describe('saveAuditStatus', () => {
  it('stores the status and leaves updatedAt alone', async () => {
    const { saveAuditStatus, repositories } = await openPassedStyle();
    saveAuditStatus('issues');
    expect(loadAllStyles(repositories)[0].style).toEqual({
      ...passedTree.style,
      lastAuditStatus: 'issues',
    });
  });

  it('adds nothing to the undo history', async () => {
    const { saveAuditStatus, getState } = await openPassedStyle();
    saveAuditStatus('issues');
    expect(getState().undoStack).toEqual([]);
  });
});

describe('the undo history', () => {
  it('restores the content but not a passed audit', async () => {
    const { applyEdit, undoEdit, getState } = await openPassedStyle();
    applyEdit(renameStyle);
    undoEdit();
    expect(getState().tree?.style).toMatchObject({ name: 'Bodice', lastAuditStatus: 'notRun' });
  });

  it('redoes an undone edit', async () => {
    const { applyEdit, undoEdit, redoEdit, repositories } = await openPassedStyle();
    applyEdit(renameStyle);
    undoEdit();
    redoEdit();
    expect(loadAllStyles(repositories)[0].style.name).toBe('Bodice+');
  });

  it('drops undone edits at a new edit', async () => {
    const { applyEdit, undoEdit, getState } = await openPassedStyle();
    applyEdit(renameStyle);
    undoEdit();
    applyEdit(renameStyle);
    expect(getState().redoStack).toEqual([]);
  });

  it.each(['undoEdit', 'redoEdit'] as const)('ignores %s when it is empty', async (action) => {
    const { getState } = await openPassedStyle();
    const state = getState();
    state[action]();
    expect(getState()).toBe(state);
  });

  it('holds the last 100 edits', async () => {
    const { applyEdit, getState } = await openPassedStyle();
    for (let count = 0; count < 101; count += 1) applyEdit(renameStyle);
    expect(getState().undoStack.at(-1)?.style.name).toBe('Bodice+');
  });

  it('survives loading the style that is already open', async () => {
    const { applyEdit, loadStyle, getState } = await openPassedStyle();
    applyEdit(renameStyle);
    loadStyle(passedTree.style.id);
    expect(getState().undoStack).toHaveLength(1);
  });

  it('is cleared when another style is loaded', async () => {
    const otherTree = buildTriangleStyle();
    const { applyEdit, loadStyle, getState } = await openPassedStyle(otherTree);
    applyEdit(renameStyle);
    loadStyle(otherTree.style.id);
    expect(getState()).toMatchObject({ tree: otherTree, undoStack: [] });
  });
});
