import { useState } from 'react';

import type { StyleTree } from '@app-types/style';
import { useAppContext } from '@hooks/useAppContext';
import { formatStyleTitle } from '@services/records/labels';
import { formatShortList } from '@utils/text';

/** A sentence about those of `trees` whose title a stored style has, or null. */
export function useDuplicateNotice(trees: readonly StyleTree[]): string | null {
  const { styleListStore } = useAppContext();
  const [storedTitles] = useState(
    () => new Set(styleListStore.getState().summaries.map(formatStyleTitle)),
  );
  const titles = trees
    .map(({ style }) => formatStyleTitle(style))
    .filter((title) => storedTitles.has(title));
  if (titles.length === 0) return null;
  return `You already have ${formatShortList(titles)}. Importing adds a copy and overwrites nothing.`;
}
