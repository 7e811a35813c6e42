import type { OutputFile } from '@app-types/files';
import type { ChartColumn, Piece, Size, StyleTree } from '@app-types/style';
import { computePerimeterMm } from '@services/grading/perimeter';
import { BASE_STEP } from '@services/grading/steps';
import { CHART_COLUMNS } from '@services/records/labels';
import { roundToDecimals } from '@utils/numbers';
import { mapAsTask, type Task } from '@utils/task';

import { createCsvFile, type CsvCell } from './csvFile';
import { formatFileStem } from './fileNames';

const PERIMETER_DECIMAL_COUNT = 1;

const CHART_HEADINGS: Record<ChartColumn, string> = {
  bustMm: 'bust_mm',
  waistMm: 'waist_mm',
  hipMm: 'hip_mm',
  backLengthMm: 'back_length_mm',
};

/** One table with a column per size: the size chart, then two rows per piece. */
export function* exportSizeChartCsv({ style, pieces, sizes }: StyleTree): Task<OutputFile> {
  const pieceRows = yield* mapAsTask(pieces, (piece) => listPerimeterRows(piece, sizes));
  return createCsvFile(`${formatFileStem(style)}-sizes.csv`, [
    ['size', ...sizes.map((size) => size.name)],
    ['step', ...sizes.map((size) => size.step)],
    ...CHART_COLUMNS.map((column) => [
      CHART_HEADINGS[column],
      ...sizes.map((size) => size[column]),
    ]),
    ...pieceRows.flat(),
  ]);
}

function listPerimeterRows(piece: Piece, sizes: readonly Size[]): CsvCell[][] {
  function listDifferencesMm(referenceMm: number): number[] {
    return sizes.map(({ step }) =>
      roundToDecimals(computePerimeterMm(piece, step) - referenceMm, PERIMETER_DECIMAL_COUNT),
    );
  }
  return [
    [`${piece.name} perimeter_mm`, ...listDifferencesMm(0)],
    [
      `${piece.name} perimeter_from_base_mm`,
      ...listDifferencesMm(computePerimeterMm(piece, BASE_STEP)),
    ],
  ];
}
