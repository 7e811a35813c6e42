import { parse } from 'papaparse';

import type { CsvRow, CsvTable } from '@app-types/csvImport';
import type { TextFile } from '@app-types/patternImport';
import { FORMULA_START_PATTERN } from '@services/fileFormats/csv';
import { UserError } from '@services/validation/userError';
import { findMinimumBy } from '@utils/arrays';
import { mapAsTask, type Task } from '@utils/task';
import { formatInteger } from '@utils/text';

import { isUndecoded } from '../undecodedNames';
import { findDecimalMark } from './csvNumbers';

/** The first wins a tie: a comma is the most likely to be part of a cell. */
const DELIMITERS = ['\t', ';', '|', ','];
/** A cell that was split correctly holds no delimiter, except a comma between digits. */
const SINGLE_VALUE_PATTERN = /^[^,;\t|]*(,\d[^,;\t|]*)?$/;
const SAMPLE_LENGTH = 20_000;
const MAX_ROW_COUNT = 20_000;
const MAX_COLUMN_COUNT = 200;

/** A header is looked for in this many leading rows. */
export const MAX_PREAMBLE_ROW_COUNT = 50;

/** Splits `file` into trimmed cells. Throws a `UserError` when it is cut off or too large. */
export function* parseCsvTable(file: TextFile): Task<CsvTable> {
  const text = file.text.replace(/\r\n?/g, '\n');
  const delimiter = selectDelimiter(text.slice(0, SAMPLE_LENGTH));
  const records = parseRecords({ name: file.name, text }, delimiter);
  const rows = (yield* mapAsTask(records, createRow)).filter((row) => row.length > 0);
  if (rows.length === 0) throw new UserError(`${file.name} has only empty cells.`);
  if (rows.length > MAX_ROW_COUNT || rows.some((row) => row.length > MAX_COLUMN_COUNT)) {
    throw createSizeError(file.name);
  }
  const warnings = isUndecoded(text)
    ? ['Some letters could not be read. To keep them, save the sheet as “CSV UTF-8”.']
    : [];
  return {
    fileName: file.name,
    delimiter,
    decimalMark: findDecimalMark(rows),
    rows,
    cellCounts: records.map((record) => record.length),
    warnings,
  };
}

/** Papa Parse's own guess needs rows of equal length, which a title above the table breaks. */
function selectDelimiter(sample: string): string {
  function countValues(delimiter: string): number {
    const cells = parse<string[]>(sample, { delimiter }).data.flat();
    return cells.filter((cell) => SINGLE_VALUE_PATTERN.test(cell)).length;
  }
  return findMinimumBy(DELIMITERS, (delimiter) => -countValues(delimiter)) ?? DELIMITERS[0];
}

function parseRecords({ name, text }: TextFile, delimiter: string): string[][] {
  // Papa Parse opens a quoted cell only directly after the delimiter.
  const quotedCellPattern = new RegExp(`(^|[${delimiter}\\n]) *("[^"]*(?:""[^"]*)*")`, 'g');
  const { data, errors, meta } = parse<string[]>(text.replace(quotedCellPattern, '$1$2'), {
    delimiter,
    newline: '\n',
    preview: 2 * MAX_ROW_COUNT,
  });
  if (meta.truncated) throw createSizeError(name);
  if (errors.length > 0) {
    throw new UserError(
      `${name} is cut off or damaged: row ${(errors[0].row ?? 0) + 1} has a quotation mark that is not closed.`,
    );
  }
  if (isLastRecordIncomplete(data)) {
    throw new UserError(`${name} is cut off: it ends in the middle of row ${data.length}.`);
  }
  return data;
}

/** A file that ends with a line break has an empty last record. */
function isLastRecordIncomplete(records: readonly string[][]): boolean {
  if (records.length < 2) return false;
  const [previousRecord, lastRecord] = records.slice(-2);
  return lastRecord.join('').trim() !== '' && lastRecord.length < previousRecord.length;
}

function createRow(record: readonly string[], rowIndex: number): CsvRow {
  const texts = record.map((text) => removeFormulaEscape(text.trimStart()).trim());
  return texts
    .slice(0, texts.findLastIndex((text) => text !== '') + 1)
    .map((text, columnIndex) => ({ text, rowIndex, columnIndex }));
}

function removeFormulaEscape(text: string): string {
  return text.startsWith("'") && FORMULA_START_PATTERN.test(text.slice(1)) ? text.slice(1) : text;
}

function createSizeError(fileName: string): UserError {
  return new UserError(
    `${fileName} has over ${formatInteger(MAX_ROW_COUNT)} rows or ${MAX_COLUMN_COUNT} columns, too many for a size chart or a rules file.`,
  );
}
