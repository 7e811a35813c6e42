import type { CsvRow, CsvTable, TableCell } from '@app-types/csvImport';
import { formatLetterName, normalizeName } from '@services/validation/names';
import { UserError } from '@services/validation/userError';
import { abbreviateText, countCharacters, formatCount } from '@utils/text';

/** The cell at `columnIndex`, which is empty past the end of `row`. */
export function getCell(row: CsvRow, columnIndex: number): TableCell {
  return row[columnIndex] ?? { text: '', rowIndex: row[0].rowIndex, columnIndex };
}

/** "C4", as a spreadsheet names the cell. */
export function formatCellAddress({ rowIndex, columnIndex }: TableCell): string {
  return `${formatLetterName(columnIndex)}${rowIndex + 1}`;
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

/**
 * Rejects a row with more cells than `headerRow`, since an unquoted delimiter in a value shifts
 * every later cell. One more delimiter at the end of every row is harmless.
 */
export function assertRowsAligned(
  { cellCounts }: CsvTable,
  headerRow: CsvRow,
  rows: readonly CsvRow[],
): void {
  function countCells([{ rowIndex }]: CsvRow): number {
    return cellCounts[rowIndex];
  }
  const headingCount = countCells(headerRow);
  const isUniform = rows.every((row) => countCells(row) === countCells(rows[0]));
  const misalignedRow = rows
    .filter((row) => countCells(row) > headingCount)
    .find((row) => !isUniform || row.slice(headingCount).some(({ text }) => text !== ''));
  if (!misalignedRow) return;
  throw new UserError(
    `Row ${misalignedRow[0].rowIndex + 1} has more cells than the header. Put quotation marks around any value that contains the separator.`,
  );
}
