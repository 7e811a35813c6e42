import { createStore, type StoreApi } from 'zustand';

import type { LineKind } from '@app-types/grading';

export type LineMode = LineKind | 'both';

/** How the nest is being viewed. None of it is stored, and it affects neither audit nor export. */
export interface NestView {
  readonly pieceId?: string;
  readonly hiddenSizeIds: ReadonlySet<string>;
  readonly lineMode: LineMode;
  readonly selectedPointId?: string;
  /** All sizes of this point's piece are aligned on it. */
  readonly stackPointId?: string;
}

export type NestViewStore = StoreApi<NestView>;

export function createNestViewStore(): NestViewStore {
  return createStore<NestView>(() => ({ hiddenSizeIds: new Set(), lineMode: 'sew' }));
}

export function getOutermostLineKind(lineMode: LineMode): LineKind {
  return lineMode === 'sew' ? 'sew' : 'cut';
}
