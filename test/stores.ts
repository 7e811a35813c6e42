import type { Repositories } from '@app-types/repositories';
import type { StyleTree } from '@app-types/style';
import { diffStyleTrees } from '@services/editing/diffStyleTrees';
import { openAppStores } from '@store/appStores';

import { createInMemoryRepositories } from './fakes/inMemoryRepositories';

export const EDIT_TIME = '2027-01-09T12:00:00.000Z';

export function insertStyles({ styles }: Repositories, trees: readonly StyleTree[]) {
  styles.applyChanges(trees.flatMap((tree) => diffStyleTrees(null, tree)));
}

export function loadAllStyles({ styles }: Repositories): StyleTree[] {
  return styles.listSummaries().map(({ id }) => styles.loadStyleTree(id));
}

/** Stores with a fixed clock, whose new ids are "new-1", "new-2" and so on. */
export async function openStores(repositories: Repositories) {
  let idCount = 0;
  const stores = await openAppStores({
    openRepositories: async () => repositories,
    createId: () => `new-${++idCount}`,
    getCurrentDate: () => new Date(EDIT_TIME),
  });
  function resetIds() {
    idCount = 0;
  }
  return { ...stores, resetIds };
}

/** Stores on an in-memory repository that holds `trees`. The first of them is open. */
export async function openStoresWith(...trees: StyleTree[]) {
  const repositories = createInMemoryRepositories();
  insertStyles(repositories, trees);
  const stores = await openStores(repositories);
  if (trees.length > 0) stores.openStyleStore.getState().loadStyle(trees[0].style.id);
  return { ...stores, repositories };
}
