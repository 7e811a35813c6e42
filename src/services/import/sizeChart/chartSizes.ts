import type {
  ChartGrid,
  CsvRow,
  CsvTable,
  FieldMapping,
  SizeChartDraft,
  SizeChartOptions,
  TableCell,
} from '@app-types/csvImport';
import type { LengthUnit } from '@app-types/settings';
import type { Size } from '@app-types/style';
import { BASE_STEP, sortSizes } from '@services/grading/steps';
import { createSize } from '@services/records/factories';
import { CHART_COLUMN_LABELS, CHART_COLUMNS } from '@services/records/labels';
import { UNIT_NAMES } from '@services/units/units';
import { INPUT_RANGE, isWithinRange } from '@services/validation/limits';
import { normalizeName } from '@services/validation/names';
import { describeItems } from '@utils/text';

import { assignConsecutiveSteps, isAscending, rebaseSteps, sortChartSizes } from './chartSteps';
import {
  assertNumeric,
  type ChartValue,
  findNoteUnit,
  inferUnit,
  listChartValues,
  readValueMm,
  TYPICAL_RANGES_MM,
} from './chartValues';
import { createCellError, formatCellAddress } from '../csv/cells';
import { listNumberReadings } from '../csv/csvNumbers';

export interface ChartContext {
  readonly table: CsvTable;
  readonly grid: ChartGrid;
  readonly mapping: FieldMapping;
  readonly nameIndex: number;
}

type ChartSizes = Pick<SizeChartDraft, 'unit' | 'sizes' | 'warnings'>;

/** Returns null when the unit is unknown. Throws a `UserError` for a cell that cannot be read. */
export function readChartSizes(
  context: ChartContext,
  records: readonly CsvRow[],
  options: SizeChartOptions,
): ChartSizes | null {
  const { table, grid, mapping } = context;
  const valuesByRecord = listChartValues(grid, mapping, records, options);
  const values = valuesByRecord.flat();
  values.forEach((value) => assertNumeric(table, value));

  const unitlessValues = values.filter((value) => !value.statedUnit);
  const defaultUnit = unitlessValues.length === 0 ? 'mm' : inferUnit(table, unitlessValues);
  if (!defaultUnit) return null;

  const listedSizes = records.map((record, index) =>
    readSize(context, record, valuesByRecord[index], defaultUnit),
  );
  const sizes =
    mapping.step === null
      ? assignConsecutiveSteps(sortChartSizes(listedSizes))
      : sortSizes(listedSizes);
  const isUnitGuessed = unitlessValues.length > 0 && !findNoteUnit(table);
  const unitWarning = `The file does not name its unit. Only ${UNIT_NAMES[defaultUnit].toLowerCase()} fit these measurements.`;
  return {
    unit: values.length === 0 ? null : (values[0].statedUnit ?? defaultUnit),
    sizes: rebaseSteps(sizes, options.baseSizeName),
    warnings: [
      ...(isUnitGuessed ? [unitWarning] : []),
      ...describeRanges(values),
      ...describeOrder(listedSizes, sizes),
      ...describeAtypicalValues(sizes),
    ],
  };
}

function readSize(
  { table, mapping, nameIndex }: ChartContext,
  record: CsvRow,
  values: readonly ChartValue[],
  defaultUnit: LengthUnit,
): Size {
  const measurements = values.map((value) => [
    value.column,
    readValueMm(table, value, value.statedUnit ?? defaultUnit),
  ]);
  return createSize({
    id: `size-${formatCellAddress(record[nameIndex])}`,
    name: normalizeName(record[nameIndex].text),
    step: mapping.step === null ? BASE_STEP : readStep(table, record[mapping.step]),
    ...Object.fromEntries(measurements),
  });
}

function readStep(table: CsvTable, cell: TableCell): number {
  const [step] = listNumberReadings(cell.text, table, INPUT_RANGE.step);
  if (!Number.isInteger(step) || !isWithinRange(step, INPUT_RANGE.step)) {
    throw createCellError(cell, 'Step', 'It needs a whole number from −15 to 15');
  }
  return step;
}

function describeRanges(values: readonly ChartValue[]): string[] {
  const ranges = values.filter(({ numberTexts }) => numberTexts.length > 1);
  return describeItems(
    'Each range was read as its midpoint',
    ranges.map(({ cell }) => cell.text),
  );
}

function describeOrder(listedSizes: readonly Size[], sizes: readonly Size[]): string[] {
  if (!isAscending(sizes))
    return [
      'A measurement gets smaller from one size to the next. Check the order and the values.',
    ];
  const isReordered = sizes.some((size, index) => size.id !== listedSizes[index].id);
  return isReordered ? ['The sizes were put in order from the smallest to the largest.'] : [];
}

function describeAtypicalValues(sizes: readonly Size[]): string[] {
  const items = CHART_COLUMNS.flatMap((column) =>
    sizes
      .filter(
        ({ [column]: valueMm }) =>
          valueMm !== null && !isWithinRange(valueMm, TYPICAL_RANGES_MM[column]),
      )
      .map(({ name }) => `${CHART_COLUMN_LABELS[column].toLowerCase()} of ${name}`),
  );
  return describeItems('Check the unit and these unusual measurements', items);
}
