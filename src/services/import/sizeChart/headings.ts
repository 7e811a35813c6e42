import type { ChartField } from '@app-types/csvImport';
import type { LengthUnit } from '@app-types/settings';
import { CHART_COLUMN_LABELS, CHART_COLUMNS } from '@services/records/labels';
import { LENGTH_UNITS } from '@services/units/units';

export const CHART_FIELDS: readonly ChartField[] = ['name', ...CHART_COLUMNS, 'step'];

export const CHART_FIELD_LABELS: Record<ChartField, string> = {
  name: 'Size name',
  step: 'Step',
  ...CHART_COLUMN_LABELS,
};

/**
 * Each matches a whole heading key, so "Half chest", "Under bust" and "Waist to hip" match nothing.
 * "Taille" alone is absent because it is the size in French and the waist in German.
 */
const FIELD_PATTERNS: Record<ChartField, RegExp> = {
  name: /^((uk|us|eu|au)?sizes?(name|label|uk|us|eu|au)?|groe?(ß|ss)en?|talla|taglia|tamanho|maat|尺码|尺寸)$/,
  step: /^(size|grade)?step$/,
  bustMm:
    /^(tour)?(busto?|chest|poitrine|brust|oberweite|pecho|petto|torace|胸围){1,2}(size|umfang|weite)?$/,
  waistMm: /^(waist(size|line)?|tourtaille|taillen(umfang|weite)|cintura|vita|腰围)$/,
  hipMm:
    /^(tour)?(hips?|seat|hanches?|bassin|hue?fte?|cadera|fianchi|quadril|臀围){1,2}(size|umfang|weite)?$/,
  backLengthMm:
    /^(back(waist)?length|(nape|backneck)towaist|longueurdos|rue?ckenlae?nge|(largo|talle)espalda|背长)$/,
};

const UNIT_WORD_PATTERNS: Record<LengthUnit, RegExp> = {
  mm: /^(mm|millimet(er|re)s?)$/,
  cm: /^(cms?|centimet(er|re)s?)$/,
  in: /^(ins?|inch(es)?|zoll|pouces?|pulgadas?)$/,
};

/** Words that do not change which measurement a heading names. A single letter is a diagram key. */
const FILLER_WORD_PATTERN =
  /^([a-z]|girth|circ(umference)?|around|full|natural|body|measurements?|d[eu]s?|la|contorno|circonferenza)$/;
const ABBREVIATION_PATTERN = /\([A-Z]{2,3}\)/;
const SIZE_NAME_PATTERN = /^(\d?x{0,5}[sl]|m|\d{1,3} ?[a-z]?)$/i;
const MAX_HEADING_LENGTH = 200;

export function recognizeField(heading: string): ChartField | undefined {
  const key = listWords(heading.replace(ABBREVIATION_PATTERN, ''))
    .filter((word) => !FILLER_WORD_PATTERN.test(word) && !findWordUnit(word))
    .join('');
  return CHART_FIELDS.find((field) => FIELD_PATTERNS[field].test(key));
}

/** The one unit that `text` mentions. "in" is a unit only as the last word. */
export function findMentionedUnit(text: string): LengthUnit | undefined {
  const words = listWords(text).filter(
    (word, index, all) => word !== 'in' || index === all.length - 1,
  );
  return getOnlyUnit(words.map(findWordUnit));
}

/** Undefined unless `candidates` hold exactly one distinct unit. */
export function getOnlyUnit(
  candidates: readonly (LengthUnit | undefined)[],
): LengthUnit | undefined {
  const units = LENGTH_UNITS.filter((unit) => candidates.includes(unit));
  return units.length === 1 ? units[0] : undefined;
}

/** The unit that `text` names when it says nothing else: "cm", "(in)" or an inch mark. */
export function parseUnit(text: string): LengthUnit | undefined {
  return findWordUnit(listWords(text).join(' '));
}

/** True for names such as "XS", "2XL", "12" and "14W". */
export function isTypicalSizeName(text: string): boolean {
  return SIZE_NAME_PATTERN.test(text);
}

function findWordUnit(word: string): LengthUnit | undefined {
  return LENGTH_UNITS.find((unit) => UNIT_WORD_PATTERNS[unit].test(word));
}

/** Lowercase words without accents. "backLengthMm" has three, and "胸围cm" two. */
function listWords(text: string): string[] {
  const plainText = text
    .slice(0, MAX_HEADING_LENGTH)
    .replace(/(["”″]|'')(?=\)?$)/, ' inch')
    .normalize('NFKD')
    .replace(/\p{M}/gu, '')
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .replace(/(\P{ASCII})([cm]m)$/iu, '$1 $2');
  return plainText.toLowerCase().match(/[\p{L}\d]+/gu) ?? [];
}
