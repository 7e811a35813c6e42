import type { CsvRow, TableCell } from '@app-types/csvImport';
import {
  countCharacters,
  formatLetterName,
  normalizeName,
  truncateText,
} from '@services/validation/names';
import { UserError } from '@services/validation/userError';
import { formatCount } from '@utils/text';

const MAX_QUOTED_LENGTH = 30;

/** The cell at `columnIndex`, which is empty past the end of `row`. */
export function getCell(row: CsvRow, columnIndex: number): TableCell {
  return row[columnIndex] ?? { text: '', rowIndex: row[0].rowIndex, columnIndex };
}

/** "C4", as a spreadsheet names the cell. */
export function formatCellAddress({ rowIndex, columnIndex }: TableCell): string {
  return `${formatLetterName(columnIndex)}${rowIndex + 1}`;
}

/** The start of `text` on one line, for a message or a label. */
export function abbreviateText(text: string): string {
  const line = text.slice(0, 2 * MAX_QUOTED_LENGTH).replace(/\s+/g, ' ');
  return line.length > MAX_QUOTED_LENGTH ? `${truncateText(line, MAX_QUOTED_LENGTH)}…` : line;
}

/** An error that names `cell` and its content. `advice` is a sentence without its final period. */
export function createCellError(cell: TableCell, heading: string, advice: string): UserError {
  const content = cell.text === '' ? 'is empty' : `has “${abbreviateText(cell.text)}”`;
  return new UserError(`Cell ${formatCellAddress(cell)} (${heading}) ${content}. ${advice}.`);
}

export function readCellText(cell: TableCell, heading: string, maxLength: number): string {
  const text = normalizeName(cell.text);
  if (text.length > maxLength && countCharacters(text) > maxLength) {
    throw createCellError(cell, heading, `Use at most ${formatCount(maxLength, 'character')}`);
  }
  return text;
}

export function readCellName(cell: TableCell, heading: string, maxLength: number): string {
  if (cell.text === '') throw createCellError(cell, heading, 'It needs a name');
  return readCellText(cell, heading, maxLength);
}
