import { createStore, type StoreApi } from 'zustand';

import type { AppDependencies } from '@app-types/dependencies';
import type { StyleRepository } from '@app-types/repositories';
import type { AuditStatus, CreateId, StyleTree } from '@app-types/style';
import { diffStyleTrees } from '@services/editing/diffStyleTrees';
import { updateStyle } from '@services/editing/treeUpdates';
import { assertStyleWithinLimits } from '@services/validation/recordLimits';
import { evictCachedResults } from '@utils/memoize';

const MAX_UNDO_DEPTH = 100;

/** A pure function. It throws a `UserError` to reject the edit. */
export type StyleEdit = (tree: StyleTree, createId: CreateId) => StyleTree;

interface History {
  readonly undoStack: readonly StyleTree[];
  readonly redoStack: readonly StyleTree[];
}

/** An action that fails throws, and leaves both the store and the repository unchanged. */
export interface OpenStyleState extends History {
  readonly tree: StyleTree | null;
  /** Keeps the undo history when the style is already open. */
  loadStyle(styleId: string): void;
  unloadStyle(): void;
  applyEdit(edit: StyleEdit): void;
  undoEdit(): void;
  redoEdit(): void;
  /** Not an edit: it changes neither `updatedAt` nor the undo history. */
  saveAuditStatus(status: AuditStatus): void;
}

const EMPTY_HISTORY: History = { undoStack: [], redoStack: [] };

export function createOpenStyleStore(
  repository: StyleRepository,
  { createId, getCurrentDate }: Pick<AppDependencies, 'createId' | 'getCurrentDate'>,
): StoreApi<OpenStyleState> {
  return createStore((set, get) => {
    function getTree(): StyleTree {
      const { tree } = get();
      if (!tree) throw new Error('No style is open: call loadStyle first');
      return tree;
    }

    function commitTree(tree: StyleTree, history?: History): void {
      const previousTree = getTree();
      repository.applyChanges(diffStyleTrees(previousTree, tree));
      set({ tree, ...history });
      // The history keeps replaced pieces, whose graded sizes are far larger than they are.
      previousTree.pieces
        .filter((piece) => !tree.pieces.includes(piece))
        .forEach(evictCachedResults);
      evictCachedResults(previousTree);
    }

    function commitEdit(tree: StyleTree, history: History): void {
      const updatedAt = getCurrentDate().toISOString();
      commitTree(updateStyle(tree, { updatedAt, lastAuditStatus: 'notRun' }), history);
    }

    return {
      tree: null,
      ...EMPTY_HISTORY,

      loadStyle(styleId) {
        if (get().tree?.style.id === styleId) return;
        set({ tree: repository.loadStyleTree(styleId), ...EMPTY_HISTORY });
      },

      unloadStyle() {
        set({ tree: null, ...EMPTY_HISTORY });
      },

      applyEdit(edit) {
        const tree = getTree();
        const editedTree = edit(tree, createId);
        if (diffStyleTrees(tree, editedTree).length === 0) return;
        assertStyleWithinLimits(editedTree);
        commitEdit(editedTree, {
          undoStack: [tree, ...get().undoStack].slice(0, MAX_UNDO_DEPTH),
          redoStack: [],
        });
      },

      undoEdit() {
        const [previousTree, ...undoStack] = get().undoStack;
        if (!previousTree) return;
        commitEdit(previousTree, { undoStack, redoStack: [getTree(), ...get().redoStack] });
      },

      redoEdit() {
        const [nextTree, ...redoStack] = get().redoStack;
        if (!nextTree) return;
        commitEdit(nextTree, { undoStack: [getTree(), ...get().undoStack], redoStack });
      },

      saveAuditStatus(lastAuditStatus) {
        if (getTree().style.lastAuditStatus === lastAuditStatus) return;
        commitTree(updateStyle(getTree(), { lastAuditStatus }));
      },
    };
  });
}
