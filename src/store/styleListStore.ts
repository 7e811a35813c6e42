import { createStore, type StoreApi } from 'zustand';

import type { AppDependencies } from '@app-types/dependencies';
import type { StyleRepository } from '@app-types/repositories';
import type { StyleSummary, StyleTree } from '@app-types/style';
import { copyImportedStyles, createRevision } from '@services/editing/copies';
import { diffStyleTrees } from '@services/editing/diffStyleTrees';
import { createStyleTree } from '@services/records/factories';
import { sortByLastEdit, summarizeStyle } from '@services/records/summaries';
import { assertStyleWithinLimits } from '@services/validation/recordLimits';
import { upsertRecord } from '@utils/arrays';

import type { OpenStyleState } from './openStyleStore';

/** An action that fails throws and changes nothing. An action that adds styles returns their ids. */
export interface StyleListState {
  /** As of the last `refreshSummaries` or list action. Edits of the open style do not update it. */
  readonly summaries: readonly StyleSummary[];
  /** Updates the summary of the open style, the only one that an edit can outdate. */
  refreshSummaries(): void;
  /** Reads any stored style without opening it. */
  readStyle: StyleRepository['loadStyleTree'];
  createStyle(name: string): string;
  duplicateAsRevision(styleId: string): string;
  /** Adds copies of `trees` with new ids, in one transaction. */
  importStyles(trees: readonly StyleTree[]): string[];
  deleteStyle(styleId: string): void;
}

export function createStyleListStore(
  repository: StyleRepository,
  openStyle: StoreApi<OpenStyleState>,
  { createId, getCurrentDate }: Pick<AppDependencies, 'createId' | 'getCurrentDate'>,
): StoreApi<StyleListState> {
  return createStore((set, get) => {
    // Each action reads before it writes, so that a failed read cannot hide a committed write.
    function addStyles(trees: readonly StyleTree[]): string[] {
      trees.forEach(assertStyleWithinLimits);
      const summaries = [...trees.map(summarizeStyle), ...repository.listSummaries()];
      repository.applyChanges(trees.flatMap((tree) => diffStyleTrees(null, tree)));
      set({ summaries: sortByLastEdit(summaries) });
      return trees.map((tree) => tree.style.id);
    }

    return {
      summaries: repository.listSummaries(),

      refreshSummaries() {
        const { tree } = openStyle.getState();
        if (!tree) return;
        set({ summaries: sortByLastEdit(upsertRecord(get().summaries, summarizeStyle(tree))) });
      },

      readStyle: (styleId, maxPieceCount) => repository.loadStyleTree(styleId, maxPieceCount),

      createStyle(name) {
        return addStyles([createStyleTree(createId(), name, getCurrentDate().toISOString())])[0];
      },

      duplicateAsRevision(styleId) {
        const source = repository.loadStyleTree(styleId);
        return addStyles([
          createRevision(source, get().summaries, createId, getCurrentDate().toISOString()),
        ])[0];
      },

      importStyles: (trees) => addStyles(copyImportedStyles(trees, createId)),

      deleteStyle(styleId) {
        const summaries = repository
          .listSummaries()
          .filter(({ id }) => id !== styleId)
          .map((summary) =>
            summary.parentStyleId === styleId ? { ...summary, parentStyleId: null } : summary,
          );
        // The deletion cascades to all records of the style.
        repository.applyChanges([{ tableName: 'styles', upsertedRows: [], deletedIds: [styleId] }]);
        // The open style may be the deleted one, or name it as its parent.
        openStyle.getState().unloadStyle();
        set({ summaries });
      },
    };
  });
}
