import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';

import type { InputFile } from '@app-types/files';
import type { ImportFormat } from '@app-types/import';
import type { TextFile } from '@app-types/patternImport';
import { UserError } from '@services/validation/userError';

export interface RecognizedFile extends TextFile {
  readonly format: ImportFormat | 'rul';
}

interface FormatDefinition {
  readonly format: RecognizedFile['format'];
  readonly namePattern: RegExp;
  /** Matches the start of the text. */
  readonly signature?: RegExp;
}

const FORMATS: readonly FormatDefinition[] = [
  { format: 'styleFile', namePattern: /\.(json|sizerun)$/i, signature: /^\{\s*"/ },
  { format: 'svg', namePattern: /\.svg$/i, signature: /^(<[?!][^]*)?<svg[\s>]/ },
  { format: 'dxf', namePattern: /\.(dxf|aam)$/i, signature: /^(999\s[^]*\s)?0\s+SECTION\s/ },
  { format: 'rul', namePattern: /\.rul$/i, signature: /^ *(GRADE RULE TABLE:|RULE: *DELTA)/im },
  { format: 'csv', namePattern: /\.(csv|tsv|txt)$/i },
];

const SIGNATURE_LENGTH = 8000;
const BINARY_DXF_SIGNATURE = 'AutoCAD Binary DXF';
const SPREADSHEET_NAME_PATTERN = /\.(xls[xmb]?|ods|numbers)$/i;
const ARTWORK_NAME_PATTERN = /\.(pdf|ai|eps|cdr|svgz|afdesign)$/i;

export function hasSupportedExtension(name: string): boolean {
  return FORMATS.some(({ namePattern }) => namePattern.test(name));
}

/** The content decides the format before the extension does, since apps rename shared files. */
export function recognizeFile({ name, bytes }: InputFile): RecognizedFile {
  const text = legacyHookDecode(bytes, 'utf-8');
  const start = text.trimStart().slice(0, SIGNATURE_LENGTH);
  if (start === '') throw new UserError(`${name} is empty.`);

  const definition =
    FORMATS.find(({ signature }) => signature?.test(start)) ??
    FORMATS.find(({ namePattern }) => namePattern.test(name));
  if (!definition) throw new UserError(describeUnsupportedFile(name));
  if (start.startsWith(BINARY_DXF_SIGNATURE)) {
    throw new UserError(`${name} is a binary DXF file. Export it again as ASCII (text) DXF.`);
  }
  if (start.includes('\0')) {
    throw new UserError(`${name} holds binary data, not text. Export it again from its program.`);
  }
  return { name, text, format: definition.format };
}

function describeUnsupportedFile(name: string): string {
  if (SPREADSHEET_NAME_PATTERN.test(name)) {
    return `${name} is a spreadsheet workbook. Save the sheet as CSV and import that.`;
  }
  if (ARTWORK_NAME_PATTERN.test(name)) {
    return `Sizerun cannot read the drawing in ${name}. Save it as plain SVG or DXF and import that.`;
  }
  return `${name} is not a DXF, RUL, SVG, CSV, zip or Sizerun style file.`;
}
