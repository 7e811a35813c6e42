import type { InputFile } from '@app-types/files';
import type { ImportContent, ImportSource, ParsedImport } from '@app-types/import';
import type { PatternDraft, ScaleOverride, TextFile } from '@app-types/patternImport';
import { parseStyleFile } from '@services/styleFile/styleFile';
import { scaleProgress, type Task } from '@utils/task';

import { parseCsvTable } from './csv/csvTable';
import { importDxf } from './dxf/importDxf';
import { createRulesDraft } from './rules/rulesDraft';
import { findRulesHeaderRow } from './rules/rulesHeader';
import { parseRulesTable } from './rules/rulesTable';
import { assertChartSize } from './sizeChart/chartGrid';
import { openImportSource } from './source/importSource';
import { importSvg } from './svg/importSvg';

const DECODING_FRACTION = 0.1;

/** Reads `files` as one import and stores nothing. Throws a `UserError` to reject them. */
export function* readImport(files: readonly InputFile[]): Task<ParsedImport> {
  const source = yield* scaleProgress(openImportSource(files), 0, DECODING_FRACTION);
  const content = yield* scaleProgress(readContent(source, null), DECODING_FRACTION, 1);
  return { source, content };
}

/** Reads a DXF, SVG or rules file again at another scale. */
export function* readPatternDraft(
  source: ImportSource,
  scaleOverride: ScaleOverride,
): Task<PatternDraft> {
  const content = yield* readContent(source, scaleOverride);
  if ('draft' in content) return content.draft;
  throw new Error(`Content of kind "${content.kind}" in ${source.file.name} has no pattern draft`);
}

function* readContent(
  { format, file, ruleTable }: ImportSource,
  scaleOverride: ScaleOverride,
): Task<ImportContent> {
  switch (format) {
    case 'styleFile':
      return { kind: 'styles', trees: yield* parseStyleFile(file.text) };
    case 'dxf':
      return { kind: 'pattern', draft: yield* importDxf(file, ruleTable, scaleOverride) };
    case 'svg':
      return { kind: 'pattern', draft: yield* importSvg(file, scaleOverride) };
    case 'csv':
      return yield* readCsvContent(file, scaleOverride);
  }
}

function* readCsvContent(file: TextFile, scaleOverride: ScaleOverride): Task<ImportContent> {
  const csvTable = yield* scaleProgress(parseCsvTable(file), 0, 0.3);
  const headerRow = findRulesHeaderRow(csvTable);
  if (!headerRow) {
    assertChartSize(csvTable);
    return { kind: 'sizeChart', table: csvTable };
  }
  const table = yield* scaleProgress(parseRulesTable(csvTable, headerRow), 0.3, 0.9);
  return {
    kind: 'rules',
    table,
    draft: yield* scaleProgress(createRulesDraft(table, scaleOverride), 0.9, 1),
  };
}
