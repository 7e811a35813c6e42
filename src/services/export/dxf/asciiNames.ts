import type { StyleTree } from '@app-types/style';
import { formatRevisionSuffix } from '@services/records/labels';
import { memoizeByIdentity } from '@utils/memoize';

/** The names of a style as a DXF and a RUL can hold them. Lists are in the style's order. */
export interface AsciiNames {
  readonly styleName: string;
  readonly pieceNames: readonly string[];
  readonly sizeNames: readonly string[];
}

/** AccuMark may cut a name to this length, so names must differ within it. */
const SIGNIFICANT_LENGTH = 20;
const MAX_TEXT_LENGTH = 200;
const MAX_BLOCK_NAME_LENGTH = 31;

/** Characters that Unicode decomposition does not reduce to ASCII. */
const TRANSLITERATIONS: Partial<Record<string, string>> = {
  ß: 'ss',
  æ: 'ae',
  Æ: 'AE',
  œ: 'oe',
  Œ: 'OE',
  ø: 'o',
  Ø: 'O',
  ł: 'l',
  Ł: 'L',
  đ: 'd',
  Đ: 'D',
  ı: 'i',
  '–': '-',
  '—': '-',
  '’': "'",
  '×': 'x',
  '⁄': '/',
};

/** One line of printable ASCII, without the backslash, caret and %% that start DXF text codes. */
export function convertToAscii(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\s\\^]/g, ' ')
    .replace(/[^ -~]/g, (character) => TRANSLITERATIONS[character] ?? '')
    .replace(/([ %])\1+/g, '$1')
    .slice(0, MAX_TEXT_LENGTH)
    .trim();
}

/** Empty when the conversion leaves only punctuation of a name. */
function convertName(name: string): string {
  const asciiName = convertToAscii(name);
  return /[a-z\d]/i.test(asciiName) ? asciiName : '';
}

export const createAsciiNames = memoizeByIdentity(
  ({ style, pieces, sizes }: StyleTree): AsciiNames => {
    const revisionSuffix = formatRevisionSuffix(style);
    const pieceNames = pieces.map(({ name }, index) => convertName(name) || `Piece ${index + 1}`);
    const sizeNames = sizes.map(
      ({ name }, index) => convertName(name).replace(/ /g, '_') || `Size${index + 1}`,
    );
    return {
      styleName: (convertName(style.name) || 'Style') + revisionSuffix,
      pieceNames: pieceNames.map(createNameRegistry(SIGNIFICANT_LENGTH)),
      sizeNames: sizeNames.map(createNameRegistry(SIGNIFICANT_LENGTH)),
    };
  },
);

/** Returns a function that names each block uniquely, within the characters that R12 allows. */
export function createBlockNamer(): (pieceName: string, sizeName: string) => string {
  const registerName = createNameRegistry(MAX_BLOCK_NAME_LENGTH);
  return (pieceName, sizeName) => {
    const suffix = `_${sizeName.slice(0, SIGNIFICANT_LENGTH)}`;
    const name = pieceName.slice(0, MAX_BLOCK_NAME_LENGTH - suffix.length) + suffix;
    return registerName(name.toUpperCase().replace(/[^\w-]/g, '_'));
  };
}

/** Returns a function that numbers a name whose first `significantLength` characters are taken. */
function createNameRegistry(significantLength: number): (name: string) => string {
  const keys = new Set<string>();
  function getKey(name: string): string {
    return name.slice(0, significantLength).replace(/[ _]/g, '').toUpperCase();
  }
  return (name) => {
    let uniqueName = name;
    for (let number = 2; keys.has(getKey(uniqueName)); number += 1) {
      const suffix = `-${number}`;
      uniqueName = name.slice(0, significantLength - suffix.length) + suffix;
    }
    keys.add(getKey(uniqueName));
    return uniqueName;
  };
}
