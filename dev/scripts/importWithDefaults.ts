import type { CsvTable } from '@app-types/csvImport';
import type { InputFile } from '@app-types/files';
import type { ImportContent, ImportFormat } from '@app-types/import';
import type { PatternDraft } from '@app-types/patternImport';
import type { StyleTree } from '@app-types/style';
import { applyAllowanceAnswer, createImportedStyle } from '@services/import/importedStyle';
import { readImport } from '@services/import/readImport';
import {
  createSizeChartDraft,
  DEFAULT_CHART_OPTIONS,
} from '@services/import/sizeChart/sizeChartDraft';
import { proposeStyleName } from '@services/import/styleName';
import { formatStyleTitle } from '@services/records/labels';
import { assertStyleWithinLimits } from '@services/validation/recordLimits';
import { UserError } from '@services/validation/userError';
import { runTaskSync } from '@utils/task';
import { describeItems } from '@utils/text';

interface DefaultImport {
  readonly tree: StyleTree;
  readonly warnings: readonly string[];
}

/** The style that the preview of `files` shows before the user makes any choice. */
export function importWithDefaults(files: readonly InputFile[]): DefaultImport {
  const { source, content } = runTaskSync(readImport(files));
  const { tree, warnings } = importContent(content, source.format);
  assertStyleWithinLimits(tree);
  return { tree, warnings: [...source.warnings, ...warnings] };
}

function importContent(content: ImportContent, format: ImportFormat): DefaultImport {
  switch (content.kind) {
    case 'styles':
      return importFirstStyle(content.trees);
    case 'sizeChart':
      return importSizeChart(content.table);
    case 'pattern':
    case 'rules':
      return importPattern(content.draft, format);
  }
}

function importFirstStyle([tree, ...otherTrees]: readonly StyleTree[]): DefaultImport {
  const otherTitles = otherTrees.map(({ style }) => formatStyleTitle(style));
  return { tree, warnings: describeItems('Other styles in the file', otherTitles) };
}

/** Layer 1 of a DXF is the cut line by definition, so it counts as including the allowance. */
function importPattern(draft: PatternDraft, format: ImportFormat): DefaultImport {
  const allowance = { isIncluded: format === 'dxf', seamAllowanceMm: null };
  const pieces = draft.pieces
    .filter(({ id }) => !draft.unselectedPieceIds.includes(id))
    .map((piece) => applyAllowanceAnswer(piece, allowance));
  const tree = createImportedStyle(draft.styleName, { pieces, sizes: draft.sizes }, new Date());
  return { tree, warnings: draft.warnings };
}

/** A question that the preview would ask has no default answer, so it rejects the import. */
function importSizeChart(table: CsvTable): DefaultImport {
  const { sizes, warnings, problem } = createSizeChartDraft(table, DEFAULT_CHART_OPTIONS);
  if (problem) throw new UserError(problem.message);
  const name = proposeStyleName(table.fileName);
  return { tree: createImportedStyle(name, { pieces: [], sizes }, new Date()), warnings };
}
