import type { CsvTable, RulesTable } from './csvImport';
import type { PatternDraft, TextFile } from './patternImport';
import type { StyleTree } from './style';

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

/** What the files hold, as read with default options. */
export type ImportContent =
  | { readonly kind: 'styles'; readonly trees: readonly StyleTree[] }
  | { readonly kind: 'pattern'; readonly draft: PatternDraft }
  | { readonly kind: 'rules'; readonly draft: PatternDraft; readonly table: RulesTable }
  | { readonly kind: 'sizeChart'; readonly table: CsvTable };

export interface ParsedImport {
  readonly source: ImportSource;
  readonly content: ImportContent;
}
