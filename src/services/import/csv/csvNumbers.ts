import type { CsvRow, CsvTable, DecimalMark, TableCell } from '@app-types/csvImport';
import { MINUS_SIGN } from '@services/units/formatLength';
import { isWithinRange, type NumberRange } from '@services/validation/limits';

import { createCellError } from './cells';

export type NumberFormat = Pick<CsvTable, 'delimiter' | 'decimalMark'>;

/** Unlike typed input, a saved spreadsheet may have thousands separators and exponents. */
const NUMBER_PATTERNS: Record<DecimalMark, RegExp> = {
  '.': /^[+-]?(?=\.?\d)(\d*|[1-9]\d{0,2}([, '’]\d{3})+)(\.\d*)?(e[+-]?\d{1,2})?$/i,
  ',': /^[+-]?(?=,?\d)(\d*|[1-9]\d{0,2}([. '’]\d{3})+)(,\d*)?(e[+-]?\d{1,2})?$/i,
};
const GROUP_SEPARATOR_PATTERNS: Record<DecimalMark, RegExp> = { '.': /[, '’]/g, ',': /[. '’]/g };
/** Fixed spaces and full-width forms. A superscript is a footnote, so it must not become a digit. */
const VARIANT_CHARACTER_PATTERN = /[\s\uFF0B-\uFF19]/g;
const MARKED_DIGIT_PATTERN = /[.,]\d/;

/** The one decimal mark that the unambiguous numbers in `rows` use, or null. */
export function findDecimalMark(rows: readonly CsvRow[]): DecimalMark | null {
  const texts = rows
    .flat()
    .map((cell) => cell.text)
    .filter((text) => MARKED_DIGIT_PATTERN.test(text));
  function isMarkRequired(mark: DecimalMark, otherMark: DecimalMark): boolean {
    return texts.some(
      (text) =>
        text.includes(mark) &&
        parseDecimal(text, mark) !== null &&
        parseDecimal(text, otherMark) === null,
    );
  }
  const hasDecimalPoint = isMarkRequired('.', ',');
  if (hasDecimalPoint === isMarkRequired(',', '.')) return null;
  return hasDecimalPoint ? '.' : ',';
}

/**
 * The values that `text` can mean. "1,200" is 1200 or 1.2, unless only one of them is within
 * `typicalRange` or the file's other numbers show the decimal mark.
 */
export function listNumberReadings(
  text: string,
  { delimiter, decimalMark }: NumberFormat,
  typicalRange: NumberRange,
): number[] {
  const pointReading = parseDecimal(text, '.');
  const commaReading = parseDecimal(text, ',');
  if (pointReading === null) return commaReading === null ? [] : [commaReading];
  if (commaReading === null || commaReading === pointReading) return [pointReading];

  const readings = [pointReading, commaReading];
  const typicalReadings = readings.filter((value) => isWithinRange(value, typicalRange));
  if (typicalReadings.length === 1) return typicalReadings;
  if (decimalMark === ',') return [commaReading];
  return decimalMark === '.' || (delimiter === ',' && text.includes('.'))
    ? [pointReading]
    : readings;
}

/** Throws a `UserError` that names `cell` unless there is exactly one reading. */
export function requireSingleReading(
  readings: readonly number[],
  cell: TableCell,
  heading: string,
): number {
  if (readings.length === 0) throw createCellError(cell, heading, 'It needs one number');
  if (readings.length > 1) {
    const [smaller, larger] = [...readings].sort(
      (first, second) => Math.abs(first) - Math.abs(second),
    );
    throw createCellError(
      cell,
      heading,
      `Write ${larger} or ${smaller.toFixed(4)} to show which it is`,
    );
  }
  return readings[0];
}

function parseDecimal(text: string, mark: DecimalMark): number | null {
  const asciiText = text
    .replace(VARIANT_CHARACTER_PATTERN, (character) => character.normalize('NFKC'))
    .replace(MINUS_SIGN, '-');
  if (!NUMBER_PATTERNS[mark].test(asciiText)) return null;
  // Adding 0 turns negative zero into zero.
  return Number(asciiText.replace(GROUP_SEPARATOR_PATTERNS[mark], '').replace(',', '.')) + 0;
}
