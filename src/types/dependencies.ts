import type { OutputFile, PickedFile } from './files';
import type { Repositories } from './repositories';
import type { CreateId } from './style';

export interface FileGateway {
  /** Writes `file` to the cache and opens the share sheet. Rejects when the write fails. */
  shareFile(file: OutputFile): Promise<void>;
  /** Resolves to an empty list when the user cancels. */
  pickFiles(): Promise<PickedFile[]>;
}

export interface Haptics {
  playLightImpact(): void;
}

export type EmbeddedFontWeight = 'regular' | 'bold';

/** Everything that differs between the phone, the browser preview and the tests. */
export interface AppDependencies {
  /** Opens and migrates the database. May be called again after a rejection. */
  openRepositories(): Promise<Repositories>;
  readonly files: FileGateway;
  readonly haptics: Haptics;
  loadFontBytes(weight: EmbeddedFontWeight): Promise<Uint8Array>;
  readonly createId: CreateId;
  getCurrentDate(): Date;
}
