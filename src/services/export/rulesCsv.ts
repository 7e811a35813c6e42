import type { OutputFile } from '@app-types/files';
import type { GradeRule, StyleTree } from '@app-types/style';
import { formatBreakHeading, RULES_CSV_COLUMNS } from '@services/fileFormats/csv';
import { findSizeBreak } from '@services/grading/movement';
import { sortAscending } from '@utils/arrays';

import { createCsvFile, type CsvCell } from './csvFile';
import { formatFileStem } from './fileNames';

/** One row per outline point. Each step that has a size break appends a pair of columns. */
export function exportRulesCsv({ style, pieces }: StyleTree): OutputFile {
  const breaks = pieces.flatMap((piece) =>
    piece.points.flatMap((point) => point.rule?.breaks ?? []),
  );
  const breakSteps = sortAscending(new Set(breaks.map((sizeBreak) => sizeBreak.fromStep)));

  const header = [
    ...RULES_CSV_COLUMNS,
    ...breakSteps.flatMap((step) => [
      formatBreakHeading('dx', step),
      formatBreakHeading('dy', step),
    ]),
  ];
  const rows = pieces.flatMap((piece) =>
    piece.points.map((point, index) => [
      piece.name,
      point.name,
      index + 1,
      point.xMm,
      point.yMm,
      ...listRuleCells(point.rule, breakSteps),
    ]),
  );
  return createCsvFile(`${formatFileStem(style)}-rules.csv`, [header, ...rows]);
}

function listRuleCells(rule: GradeRule | null, breakSteps: readonly number[]): CsvCell[] {
  const breakCells = breakSteps.flatMap((step) => {
    const sizeBreak = findSizeBreak(rule, step);
    return [sizeBreak?.dxPerStepMm, sizeBreak?.dyPerStepMm];
  });
  return [rule?.name, rule?.dxPerStepMm, rule?.dyPerStepMm, rule?.rationale, ...breakCells].map(
    (cell) => cell ?? null,
  );
}
