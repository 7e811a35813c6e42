import type { TextFile } from './patternImport';

/** Where the user started the import. Only a CSV file can change the open style. */
export type ImportTarget = 'styleList' | 'openStyle';

export interface ImportRouteParams {
  readonly target: ImportTarget;
}

export type ImportFormat = 'styleFile' | 'dxf' | 'svg' | 'csv';

/** The decoded files of one import. */
export interface ImportSource {
  readonly format: ImportFormat;
  readonly file: TextFile;
  /** The RUL file of a DXF file. */
  readonly ruleTable: TextFile | null;
  /** Sentences for the user about files that were left out. */
  readonly warnings: readonly string[];
}
