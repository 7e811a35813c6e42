import { unparse } from 'papaparse';

import type { OutputFile } from '@app-types/files';
import { FORMULA_START_PATTERN } from '@services/fileFormats/csv';
import { roundToDecimals } from '@utils/numbers';

/** Null is an empty cell. */
export type CsvCell = string | number | null;

const MAX_DECIMAL_COUNT = 4;
const LINE_END = '\r\n';
const BYTE_ORDER_MARK = '\uFEFF';
const NON_ASCII_PATTERN = /[\u0080-\uFFFF]/;

/** RFC 4180 in UTF-8. Excel needs the byte order mark to read text outside ASCII. */
export function createCsvFile(name: string, rows: readonly (readonly CsvCell[])[]): OutputFile {
  const roundedRows = rows.map((row) =>
    row.map((cell) => (typeof cell === 'number' ? roundToDecimals(cell, MAX_DECIMAL_COUNT) : cell)),
  );
  const text =
    unparse(roundedRows, { newline: LINE_END, escapeFormulae: FORMULA_START_PATTERN }) + LINE_END;
  return {
    name,
    mimeType: 'text/csv',
    uti: 'public.comma-separated-values-text',
    content: NON_ASCII_PATTERN.test(text) ? BYTE_ORDER_MARK + text : text,
  };
}
