import type { ChartGrid, CsvRow, FieldMapping } from '@app-types/csvImport';
import { CHART_COLUMNS } from '@services/records/labels';
import { getNameKey } from '@services/validation/names';
import { UserError } from '@services/validation/userError';
import { abbreviateText, joinCaption } from '@utils/text';

import { isTypicalSizeName, parseUnit, recognizeField } from './headings';
import { formatCellAddress } from '../csv/cells';

/** The records of one size chart. A file may hold several, one after another. */
export interface Chart {
  readonly label: string;
  readonly records: readonly CsvRow[];
}

const BLANK_PATTERN = /^([-–—]*|n\/?a)$/i;
/** Spec sheets put these among the sizes. */
const SUMMARY_NAME_PATTERN =
  /^(\+\/?-|±|(grand |sub)?totals?|sum|tol|tolerance|grade|grading|increment|notes?|comments?|remarks?|description)[^\p{L}\d]*$/iu;
const MAX_DESCRIPTOR_LENGTH = 24;

export function isBlankValue(text: string): boolean {
  return BLANK_PATTERN.test(text);
}

/** The records that are sizes, up to a header that starts a table with other columns. */
export function listSizeRecords(
  grid: ChartGrid,
  mapping: FieldMapping,
  nameIndex: number,
): CsvRow[] {
  const valueIndexes = [...CHART_COLUMNS, 'step' as const].flatMap((field) => mapping[field] ?? []);
  const sizeRecords: CsvRow[] = [];
  let isFirstBlock = true;

  for (const record of grid.records) {
    const name = record[nameIndex].text;
    const values = valueIndexes
      .map((index) => record[index].text)
      .filter((text) => !isBlankValue(text));
    const isHeader =
      values.some(recognizeField) ||
      (recognizeField(name) === 'name' && !values.some(startsWithDigit));
    if (
      isHeader &&
      [nameIndex, ...valueIndexes].some((index) => !isSameHeading(grid, record, index))
    )
      break;
    if (isHeader || SUMMARY_NAME_PATTERN.test(name) || values.some(parseUnit)) continue;

    if (values.length > 0 || (isFirstBlock && isSizeWithoutValues(record, nameIndex))) {
      sizeRecords.push(record);
    } else if (sizeRecords.length > 0) {
      isFirstBlock = false;
    }
  }
  return sizeRecords;
}

/**
 * Where size names repeat, a new chart starts at each repeated name and at each change in a
 * descriptor: a column, such as a year or a gender, that is constant up to the first repeat.
 */
export function splitCharts(
  records: readonly CsvRow[],
  mapping: FieldMapping,
  nameIndex: number,
): Chart[] {
  const [firstRun, secondRun] = splitRuns(records, nameIndex, []);
  if (!secondRun) return [{ label: formatNameRange(records, nameIndex), records }];

  const descriptorIndexes = firstRun[0]
    .map((_, index) => index)
    .filter((index) => !Object.values(mapping).includes(index))
    .filter((index) => firstRun[0][index].text !== '')
    .filter((index) => isConstant(firstRun, index) && !isConstant(records, index));
  const runs = splitRuns(records, nameIndex, descriptorIndexes);
  if (runs.some((run) => run.length === 1))
    throw createRepeatError(firstRun, secondRun[0], nameIndex);

  return runs.map((run, runIndex) => {
    const descriptors = descriptorIndexes
      .map((index) => run[0][index].text)
      .filter((text) => text !== '' && text.length <= MAX_DESCRIPTOR_LENGTH);
    const title = descriptors.join(' ') || `Chart ${runIndex + 1}`;
    return { label: joinCaption(title, formatNameRange(run, nameIndex)), records: run };
  });
}

function startsWithDigit(text: string): boolean {
  return /^[+-]?\d/.test(text);
}

function isSameHeading({ header }: ChartGrid, record: CsvRow, index: number): boolean {
  return getNameKey(record[index].text) === getNameKey(header[index].text);
}

/** Tells a size whose measurements are blank or not mapped from a line of notes. */
function isSizeWithoutValues(record: CsvRow, nameIndex: number): boolean {
  const name = record[nameIndex].text;
  const hasNumber = record.some(({ text }, index) => index !== nameIndex && startsWithDigit(text));
  return name !== '' && (hasNumber || record.length === 1 || isTypicalSizeName(name));
}

function splitRuns(
  records: readonly CsvRow[],
  nameIndex: number,
  descriptorIndexes: readonly number[],
): CsvRow[][] {
  const runs: CsvRow[][] = [];
  const nameKeys = new Set<string>();
  for (const [recordIndex, record] of records.entries()) {
    const nameKey = getNameKey(record[nameIndex].text);
    const startsRun =
      recordIndex === 0 ||
      nameKeys.has(nameKey) ||
      descriptorIndexes.some(
        (index) => record[index].text !== records[recordIndex - 1][index].text,
      );
    if (startsRun) {
      runs.push([]);
      nameKeys.clear();
    }
    runs[runs.length - 1].push(record);
    nameKeys.add(nameKey);
  }
  return runs;
}

function isConstant(records: readonly CsvRow[], index: number): boolean {
  return records.every((record) => record[index].text === records[0][index].text);
}

function formatNameRange(records: readonly CsvRow[], nameIndex: number): string {
  return `${records[0][nameIndex].text}–${records[records.length - 1][nameIndex].text}`;
}

function createRepeatError(
  earlierRecords: readonly CsvRow[],
  record: CsvRow,
  nameIndex: number,
): UserError {
  const cell = record[nameIndex];
  const [earlierCell] = earlierRecords
    .map((earlierRecord) => earlierRecord[nameIndex])
    .filter(({ text }) => getNameKey(text) === getNameKey(cell.text));
  return new UserError(
    `Cells ${formatCellAddress(earlierCell)} and ${formatCellAddress(cell)} both name the size “${abbreviateText(cell.text)}”. Rename or remove one.`,
  );
}
