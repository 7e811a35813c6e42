import type {
  ChartGrid,
  CsvRow,
  CsvTable,
  FieldMapping,
  SizeChartOptions,
  TableCell,
} from '@app-types/csvImport';
import type { LengthUnit } from '@app-types/settings';
import type { ChartColumn } from '@app-types/style';
import { CHART_COLUMN_LABELS, CHART_COLUMNS } from '@services/records/labels';
import { LENGTH_UNITS, MM_PER_UNIT, UNIT_NAMES } from '@services/units/units';
import { INPUT_RANGE, isWithinRange, type NumberRange } from '@services/validation/limits';
import { parseLength } from '@services/validation/parseNumber';
import { removeRoundingError } from '@utils/numbers';

import { countFilledCells } from './chartGrid';
import { isBlankValue } from './chartRecords';
import { findMentionedUnit, getOnlyUnit, parseUnit } from './headings';
import { createCellError } from '../csv/cells';
import { listNumberReadings, requireSingleReading } from '../csv/csvNumbers';

/** One measurement of one size, before its conversion to mm. */
export interface ChartValue {
  readonly cell: TableCell;
  readonly column: ChartColumn;
  /** One number, or the two ends of a range. */
  readonly numberTexts: readonly string[];
  /** 2 for half of a girth, otherwise 1. */
  readonly multiplier: number;
  /** From the cell, the user, the heading, a line of units or the record, in that order. */
  readonly statedUnit: LengthUnit | undefined;
}

/** From a newborn to the largest adult sizes. */
export const TYPICAL_RANGES_MM: Record<ChartColumn, NumberRange> = {
  bustMm: { min: 400, max: 1900 },
  waistMm: { min: 380, max: 1900 },
  hipMm: { min: 400, max: 2000 },
  backLengthMm: { min: 140, max: 900 },
};

const VALUE_PATTERN = /^([^]*[\d¼-¾⅐-⅞])([^]*)$/;
/** The hyphen of "36-1/2" and "36-½" is part of one number. */
const RANGE_SEPARATOR_PATTERN = /\s*(?:[-–—−~～]|\bto\b)\s*(?=\d+(?![\d/]))/i;
/** The ends of one size's range are closer than this. "12-40" is a date or a code. */
const MAX_RANGE_RATIO = 1.25;
const MAX_NOTE_CELL_COUNT = 2;

/** The values of each record, without the blank ones. */
export function listChartValues(
  grid: ChartGrid,
  mapping: FieldMapping,
  records: readonly CsvRow[],
  { unit, isMeasuredFlat }: SizeChartOptions,
): ChartValue[][] {
  const mappedColumns = CHART_COLUMNS.flatMap((column) => {
    const index = mapping[column];
    return index === null ? [] : [{ column, index, columnUnit: findColumnUnit(grid, index) }];
  });
  return records.map((record) =>
    mappedColumns
      .filter(({ index }) => !isBlankValue(record[index].text))
      .map(({ column, index, columnUnit }) => {
        const cell = record[index];
        const parts = cell.text.split(RANGE_SEPARATOR_PATTERN).map(splitUnit);
        const cellUnit = getOnlyUnit(parts.map((part) => part.unit));
        return {
          cell,
          column,
          numberTexts: parts.map((part) => (cellUnit ? part.numberText : part.text)),
          multiplier: isMeasuredFlat && column !== 'backLengthMm' ? 2 : 1,
          statedUnit: cellUnit ?? unit ?? columnUnit ?? findUnitCell(record),
        };
      }),
  );
}

function splitUnit(text: string): { text: string; numberText: string; unit?: LengthUnit } {
  const [, numberText = '', suffix = ''] = VALUE_PATTERN.exec(text) ?? [];
  const unit = parseUnit(suffix);
  return { text, numberText: unit ? numberText : text, unit };
}

/** The unit of a note unless `values` contradict it, or else the only unit in which they fit a body. */
export function inferUnit(table: CsvTable, values: readonly ChartValue[]): LengthUnit | undefined {
  const fittingUnits = LENGTH_UNITS.filter((unit) =>
    values.every((value) =>
      listReadings(table, value, unit).some((reading) =>
        isWithinRange(reading, getTypicalRange(value, unit)),
      ),
    ),
  );
  const noteUnit = findNoteUnit(table);
  if (!noteUnit) return getOnlyUnit(fittingUnits);
  return fittingUnits.length === 0 || fittingUnits.includes(noteUnit) ? noteUnit : undefined;
}

/** The one unit that the short rows of `table` mention, as in "All measurements in cm". */
export function findNoteUnit({ rows }: CsvTable): LengthUnit | undefined {
  const noteCells = rows.filter((row) => countFilledCells(row) <= MAX_NOTE_CELL_COUNT).flat();
  // A note with a number, such as "Includes 1 cm ease", is not about the unit of the chart.
  const notes = noteCells.map(({ text }) => text).filter((text) => !/\d/.test(text));
  return getOnlyUnit(notes.map(findMentionedUnit));
}

/** Throws a `UserError` that names the cell when `value` is not a number in any unit. */
export function assertNumeric(table: CsvTable, value: ChartValue): void {
  const readings = listReadings(table, value, 'in');
  requireSingleReading(readings.slice(0, 1), value.cell, CHART_COLUMN_LABELS[value.column]);
}

export function readValueMm(table: CsvTable, value: ChartValue, unit: LengthUnit): number {
  const heading = CHART_COLUMN_LABELS[value.column];
  const reading = requireSingleReading(listReadings(table, value, unit), value.cell, heading);
  const valueMm = removeRoundingError(reading * value.multiplier * MM_PER_UNIT[unit]);
  if (!isWithinRange(valueMm, INPUT_RANGE.bodyMeasurementMm)) {
    const unitName = UNIT_NAMES[unit].toLowerCase();
    throw createCellError(value.cell, heading, `That is not a body measurement in ${unitName}`);
  }
  return valueMm;
}

/** The values that a cell can mean. A range means its midpoint. */
function listReadings(table: CsvTable, value: ChartValue, unit: LengthUnit): number[] {
  const readingLists = value.numberTexts.map((text) =>
    listTextReadings(text, table, getTypicalRange(value, unit)),
  );
  if (readingLists.length === 1) return readingLists[0];
  if (readingLists.length > 2 || readingLists.some(({ length }) => length !== 1)) return [];
  const [min, max] = readingLists.flat();
  return min <= max && max <= MAX_RANGE_RATIO * min ? [(min + max) / 2] : [];
}

function listTextReadings(text: string, table: CsvTable, typicalRange: NumberRange): number[] {
  const readings = listNumberReadings(text, table, typicalRange);
  if (readings.length > 0) return readings;
  // Only the parser of inches reads fractions.
  const fraction = parseLength(text, 'in', { min: 0, max: Infinity });
  return 'value' in fraction && isMixedNumber(text) ? [fraction.value / MM_PER_UNIT.in] : [];
}

/** "36 1/2" and "36½" are numbers. "36/38" is a pair of measurements. */
function isMixedNumber(text: string): boolean {
  return !/^\d+\/\d+$/.test(text);
}

function getTypicalRange({ column, multiplier }: ChartValue, unit: LengthUnit): NumberRange {
  const mmPerValue = multiplier * MM_PER_UNIT[unit];
  const { min, max } = TYPICAL_RANGES_MM[column];
  return { min: min / mmPerValue, max: max / mmPerValue };
}

function findColumnUnit({ header, records }: ChartGrid, index: number): LengthUnit | undefined {
  return (
    findMentionedUnit(header[index].text) ?? findUnitCell(records.map((record) => record[index]))
  );
}

/** The one unit that some of `cells` consist of. */
function findUnitCell(cells: readonly TableCell[]): LengthUnit | undefined {
  return getOnlyUnit(cells.map(({ text }) => parseUnit(text)));
}
