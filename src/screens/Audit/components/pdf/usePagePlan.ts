import { useCallback } from 'react';

import type { StyleTree } from '@app-types/style';
import { type TaskProgress, useTaskResult } from '@hooks/useTaskResult';
import type { LayoutOptions } from '@services/export/pdf/pdfOptions';
import { type PagePlan, planPages, type PlanRefusal } from '@services/export/pdf/plan/planPages';

/** Plans between frames, and starts over only when an option that affects the layout changes. */
export function usePagePlan(
  tree: StyleTree,
  { paper, sizeIds, pieceIds, lineKind, scale, unit }: LayoutOptions,
): TaskProgress<PagePlan | PlanRefusal> {
  const createTask = useCallback(
    () => planPages(tree, { paper, sizeIds, pieceIds, lineKind, scale, unit }),
    [tree, paper, sizeIds, pieceIds, lineKind, scale, unit],
  );
  return useTaskResult(createTask);
}
