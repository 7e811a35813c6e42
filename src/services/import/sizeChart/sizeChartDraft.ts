import type {
  CsvTable,
  FieldMapping,
  SizeChartDraft,
  SizeChartOptions,
  SizeChartProblem,
} from '@app-types/csvImport';
import type { ChartColumn } from '@app-types/style';
import { CHART_COLUMNS } from '@services/records/labels';
import { MAX_TEXT_LENGTH } from '@services/validation/limits';
import { formatLetterName } from '@services/validation/names';
import { UserError } from '@services/validation/userError';
import { describeItems } from '@utils/text';

import {
  createChartGrid,
  detectOrientation,
  formatHeading,
  listFilledIndexes,
  proposeMapping,
} from './chartGrid';
import { type Chart, listSizeRecords, splitCharts } from './chartRecords';
import { type ChartContext, readChartSizes } from './chartSizes';
import { CHART_FIELD_LABELS } from './headings';
import { assertRowsAligned, readCellName } from '../csv/cells';

export const DEFAULT_CHART_OPTIONS: SizeChartOptions = {
  orientation: null,
  mapping: null,
  chartIndex: null,
  unit: null,
  isMeasuredFlat: false,
  baseSizeName: null,
};

const MAPPING_PROBLEM: SizeChartProblem = {
  kind: 'mapping',
  message: 'No heading says where the size names are. Which one holds them?',
};
const UNIT_PROBLEM: SizeChartProblem = {
  kind: 'unit',
  message: 'The file does not name its unit. Is it in millimeters, centimeters or inches?',
};
const NO_MEASUREMENT_WARNING =
  'No heading was recognized as bust, waist, hip or back length, so the sizes have no measurements.';

type DraftFields = Partial<SizeChartDraft>;

/** Reads as far as `options` allow. An open choice or an unreadable cell becomes the `problem`. */
export function createSizeChartDraft(table: CsvTable, options: SizeChartOptions): SizeChartDraft {
  const grid = createChartGrid(table, options.orientation ?? detectOrientation(table));
  const mapping = options.mapping ?? proposeMapping(grid);
  const emptyDraft = {
    grid,
    mapping,
    chartLabels: [],
    unit: options.unit,
    sizes: [],
    warnings: [],
    problem: null,
  };
  const fields = captureProblem(() => {
    if (grid.records.length === 0) throw createNoSizesError(table);
    if (mapping.name === null) return { problem: MAPPING_PROBLEM };
    return readCharts({ table, grid, mapping, nameIndex: mapping.name }, options);
  });
  return { ...emptyDraft, ...fields };
}

export function listMappedColumns(mapping: FieldMapping): ChartColumn[] {
  return CHART_COLUMNS.filter((column) => mapping[column] !== null);
}

function captureProblem(readFields: () => DraftFields): DraftFields {
  try {
    return readFields();
  } catch (error) {
    if (!(error instanceof UserError)) throw error;
    return { problem: { kind: 'content', message: error.message } };
  }
}

function readCharts(context: ChartContext, options: SizeChartOptions): DraftFields {
  const charts = listCharts(context);
  const chartLabels = charts.map(({ label }) => label);
  const chartIndex = charts.length === 1 ? 0 : options.chartIndex;
  if (chartIndex === null || chartIndex >= charts.length) {
    const message = `The file holds ${charts.length} size charts. Which one do you want?`;
    return { chartLabels, problem: { kind: 'chart', message } };
  }
  const fields = captureProblem(() => {
    const chartSizes = readChartSizes(context, charts[chartIndex].records, options);
    if (!chartSizes) return { problem: UNIT_PROBLEM };
    return {
      ...chartSizes,
      warnings: [...chartSizes.warnings, ...describeOmissions(context, charts)],
    };
  });
  return { chartLabels, ...fields };
}

function listCharts({ table, grid, mapping, nameIndex }: ChartContext): Chart[] {
  const records = listSizeRecords(grid, mapping, nameIndex);
  if (records.length === 0) throw createNoSizesError(table);
  if (grid.orientation === 'rows') assertRowsAligned(table, grid.header, records);
  for (const record of records) {
    readCellName(record[nameIndex], CHART_FIELD_LABELS.name, MAX_TEXT_LENGTH.sizeName);
  }
  return splitCharts(records, mapping, nameIndex);
}

function createNoSizesError({ fileName }: CsvTable): UserError {
  return new UserError(
    `No sizes were found in ${fileName}. It needs headings and at least one size.`,
  );
}

function describeOmissions(context: ChartContext, charts: readonly Chart[]): string[] {
  const { table, grid, mapping } = context;
  const unusedIndexes = listFilledIndexes(grid).filter(
    (index) => !Object.values(mapping).includes(index),
  );
  const sizeRecords = new Set(charts.flatMap(({ records }) => records));
  const isInRows = grid.orientation === 'rows';
  const otherRecordNames = grid.records
    .filter((record) => !sizeRecords.has(record))
    .map(([{ rowIndex, columnIndex }]) =>
      isInRows ? String(rowIndex + 1) : formatLetterName(columnIndex),
    );
  return [
    ...table.warnings,
    ...(listMappedColumns(mapping).length > 0 ? [] : [NO_MEASUREMENT_WARNING]),
    ...describeItems(
      'Left out',
      unusedIndexes.map((index) => formatHeading(grid, index)),
    ),
    ...describeItems(`${isInRows ? 'Rows' : 'Columns'} not read as sizes`, otherRecordNames),
  ];
}
