import type {
  ChartField,
  ChartGrid,
  ChartOrientation,
  CsvRow,
  CsvTable,
  FieldMapping,
} from '@app-types/csvImport';
import { formatLetterName } from '@services/validation/names';
import { UserError } from '@services/validation/userError';
import { findMinimumBy, groupBy } from '@utils/arrays';
import { memoizeByIdentity } from '@utils/memoize';
import { abbreviateText, formatInteger } from '@utils/text';

import { isTypicalSizeName, recognizeField } from './headings';
import { getCell } from '../csv/cells';
import { MAX_PREAMBLE_ROW_COUNT } from '../csv/csvTable';

const MAX_ROW_COUNT = 2000;
/** Enough records to tell size names from other text. */
const SAMPLE_RECORD_COUNT = 50;
const GENERIC_HEADING_PATTERN = /^(name|label|measurements?)?$/i;

/** The preview reads a chart again on each choice, in one synchronous step. */
export function assertChartSize({ fileName, rows }: CsvTable): void {
  if (rows.length <= MAX_ROW_COUNT) return;
  throw new UserError(
    `${fileName} lacks the headings of a rules file, and has over ${formatInteger(MAX_ROW_COUNT)} rows, too many for a size chart.`,
  );
}

export const createChartGrid = memoizeByIdentity(
  ({ rows }: CsvTable, orientation: ChartOrientation): ChartGrid => {
    const columnCount = rows.reduce((count, row) => Math.max(count, row.length), 0);
    const columnIndexes = Array.from({ length: columnCount }, (_, index) => index);
    const lines: CsvRow[] =
      orientation === 'rows'
        ? rows.map((row) => columnIndexes.map((index) => getCell(row, index)))
        : columnIndexes.map((index) => rows.map((row) => getCell(row, index)));
    const header = findHeader(lines.slice(0, MAX_PREAMBLE_ROW_COUNT));
    const records = lines
      .slice(lines.indexOf(header) + 1)
      .filter((line) => countFilledCells(line) > 0);
    return { orientation, header, records };
  },
);

/** The orientation with more known headings, or else with more typical size names. */
export function detectOrientation(table: CsvTable): ChartOrientation {
  function scoreOrientation(orientation: ChartOrientation): number {
    const grid = createChartGrid(table, orientation);
    const nameIndex = findFieldIndex(grid, 'name') ?? 0;
    return 2 * countKnownFields(grid.header) + computeSizeNameFraction(grid, nameIndex);
  }
  return scoreOrientation('columns') > scoreOrientation('rows') ? 'columns' : 'rows';
}

export function proposeMapping(grid: ChartGrid): FieldMapping {
  const nameIndex = findFieldIndex(grid, 'name') ?? guessNameIndex(grid);
  const endIndex = nameIndex === null ? Infinity : findNextChartIndex(grid, nameIndex);
  function findIndex(field: ChartField): number | null {
    const index = findFieldIndex(grid, field);
    return index !== null && index < endIndex ? index : null;
  }
  return {
    name: nameIndex,
    step: findIndex('step'),
    bustMm: findIndex('bustMm'),
    waistMm: findIndex('waistMm'),
    hipMm: findIndex('hipMm'),
    backLengthMm: findIndex('backLengthMm'),
  };
}

/** The indexes at which some record has text. */
export const listFilledIndexes = memoizeByIdentity(({ header, records }: ChartGrid): number[] =>
  header
    .map((_, index) => index)
    .filter((index) => records.some((record) => record[index].text !== '')),
);

/** "Column C" or "Row 3": where the values at `index` are in the file. */
function formatFieldLocation({ orientation, header }: ChartGrid, index: number): string {
  const { rowIndex, columnIndex } = header[index];
  return orientation === 'rows' ? `Column ${formatLetterName(columnIndex)}` : `Row ${rowIndex + 1}`;
}

/** The heading at `index`, with its location when it is empty or repeated. */
export function formatHeading(grid: ChartGrid, index: number): string {
  const { text } = grid.header[index];
  const location = formatFieldLocation(grid, index);
  if (text === '') return location;
  const isRepeated = listRepeatedHeadings(grid).has(text);
  return isRepeated ? `${abbreviateText(text)} (${location})` : abbreviateText(text);
}

export function countFilledCells(line: CsvRow): number {
  return line.filter(({ text }) => text !== '').length;
}

const listRepeatedHeadings = memoizeByIdentity(({ header }: ChartGrid): ReadonlySet<string> => {
  const groups = [...groupBy(header, ({ text }) => text)];
  return new Set(groups.filter(([, cells]) => cells.length > 1).map(([text]) => text));
});

/** The line with the most known headings, or else the first of the fullest lines. */
function findHeader(lines: readonly CsvRow[]): CsvRow {
  const maxFilledCount = Math.max(...lines.map(countFilledCells));
  const minFilledCount = Math.max(maxFilledCount - 1, Math.min(2, maxFilledCount));
  const tableLines = lines.filter((line) => countFilledCells(line) >= Math.min(2, maxFilledCount));
  return (
    findMinimumBy(tableLines, (line) => -countKnownFields(line), 0) ??
    findMinimumBy(lines, (line) => -countKnownFields(line), 0) ??
    lines.filter((line) => countFilledCells(line) >= minFilledCount)[0]
  );
}

function countKnownFields(line: CsvRow): number {
  return new Set(listFields(line).filter((field) => field !== undefined)).size;
}

const listFields = memoizeByIdentity((line: CsvRow) =>
  line.map(({ text }) => recognizeField(text)),
);

function findFieldIndex(grid: ChartGrid, field: ChartField): number | null {
  const fields = listFields(grid.header);
  return listFilledIndexes(grid).find((index) => fields[index] === field) ?? null;
}

/** The first field before the measurements that is as full as they are and looks like size names. */
function guessNameIndex(grid: ChartGrid): number | null {
  const fields = listFields(grid.header);
  const indexes = listFilledIndexes(grid);
  const measurementIndex = indexes.find((index) => fields[index]);
  const candidates =
    measurementIndex === undefined
      ? indexes.slice(0, 1)
      : indexes.filter(
          (index) =>
            index < measurementIndex && isFilledInSameRecords(grid, index, measurementIndex),
        );
  return (
    candidates.find(
      (index) =>
        GENERIC_HEADING_PATTERN.test(grid.header[index].text) ||
        computeSizeNameFraction(grid, index) > 0.5,
    ) ?? null
  );
}

function isFilledInSameRecords(
  { records }: ChartGrid,
  index: number,
  measurementIndex: number,
): boolean {
  return records.every(
    (record) => record[index].text !== '' || !/\d/.test(record[measurementIndex].text),
  );
}

/** A repeat of the size heading starts another chart, whose measurements belong to other sizes. */
function findNextChartIndex(grid: ChartGrid, nameIndex: number): number {
  const { text } = grid.header[nameIndex];
  return (
    listFilledIndexes(grid).find(
      (index) => index > nameIndex && grid.header[index].text === text,
    ) ?? Infinity
  );
}

function computeSizeNameFraction({ records }: ChartGrid, index: number): number {
  const names = records
    .slice(0, SAMPLE_RECORD_COUNT)
    .map((record) => record[index].text)
    .filter((text) => text !== '');
  return names.filter(isTypicalSizeName).length / Math.max(1, names.length);
}
