import { useCallback } from 'react';

import type { StyleTree } from '@app-types/style';
import { type TaskProgress, useTaskResult } from '@hooks/useTaskResult';
import {
  type PageLayout,
  layOutPages,
  type LayoutRefusal,
} from '@services/export/pdf/layout/pageLayout';
import type { LayoutOptions } from '@services/export/pdf/pdfOptions';

/** Lays out the pages between frames, and starts over only when an option that affects the layout changes. */
export function usePageLayout(
  tree: StyleTree,
  { paper, sizeIds, pieceIds, lineKind, scale, unit }: LayoutOptions,
): TaskProgress<PageLayout | LayoutRefusal> {
  const createTask = useCallback(
    () => layOutPages(tree, { paper, sizeIds, pieceIds, lineKind, scale, unit }),
    [tree, paper, sizeIds, pieceIds, lineKind, scale, unit],
  );
  return useTaskResult(createTask);
}
