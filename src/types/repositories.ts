import type { TableChanges } from './rows';
import type { Settings } from './settings';
import type { StyleSummary, StyleTree } from './style';

export interface StyleRepository {
  /** The most recently edited style comes first. */
  listSummaries(): StyleSummary[];
  /** Loads only the first `maxPieceCount` pieces when it is given. Throws for an unknown id. */
  loadStyleTree(styleId: string, maxPieceCount?: number): StyleTree;
  /** Applies all of `changes` in order, in one transaction, or throws and applies none. */
  applyChanges(changes: readonly TableChanges[]): void;
}

export interface SettingsRepository {
  /** Null until settings are first saved. */
  loadSettings(): Settings | null;
  saveSettings(settings: Settings): void;
}

export interface Repositories {
  readonly styles: StyleRepository;
  readonly settings: SettingsRepository;
}
