import type { LengthUnit } from '@app-types/settings';
import { formatLengthRange, MINUS_SIGN } from '@services/units/formatLength';
import { MM_PER_UNIT } from '@services/units/units';
import { removeRoundingError } from '@utils/numbers';

import { isWithinRange, type NumberRange } from './limits';

/** `error` is a message for the user. */
export type ParsedNumber = { readonly value: number } | { readonly error: string };

const DECIMAL_PATTERN = /^[+-]?(\d+([.,]\d*)?|[.,]\d+)$/;
const THOUSANDS_PATTERN = /^[+-]?[1-9]\d{0,2},\d{3}$/;
const FRACTION_PATTERN = /^([+-]?)\s*(?:(\d+)[\s-]+)?(\d+)\/(\d+)$/;
const FRACTION_GLYPH_PATTERN = /[¼-¾⅐-⅞](?!\d)/;
const FRACTION_SLASH = '⁄';
const NOT_A_NUMBER = 'Enter a number';

/** Parses a decimal with a point or a comma. The whole of `text` must match. */
export function parseNumber(text: string, range: NumberRange): ParsedNumber {
  return selectReading(listDecimalReadings(text), range, 1, `Enter a number ${formatRange(range)}`);
}

export function parseInteger(text: string, range: NumberRange): ParsedNumber {
  const parsed = parseNumber(text, range);
  if ('value' in parsed && Number.isInteger(parsed.value)) return parsed;
  return { error: `Enter a whole number ${formatRange(range)}` };
}

/** Parses a length typed in `unit` and returns it in mm. Inches also accept fractions. */
export function parseLength(text: string, unit: LengthUnit, rangeMm: NumberRange): ParsedNumber {
  const fractionReadings = unit === 'in' ? listFractionReadings(text) : [];
  return selectReading(
    [...listDecimalReadings(text), ...fractionReadings],
    rangeMm,
    MM_PER_UNIT[unit],
    `Enter ${formatLengthRange(rangeMm.min, rangeMm.max, unit)}`,
  );
}

function formatRange({ min, max }: NumberRange): string {
  return `from ${min} to ${max}`.replace(/-/g, MINUS_SIGN);
}

function normalizeNumberText(text: string): string {
  return text.trim().replace(MINUS_SIGN, '-');
}

/** "1,200" has two readings: 1200 and 1.2. */
function listDecimalReadings(text: string): number[] {
  const numberText = normalizeNumberText(text);
  if (!DECIMAL_PATTERN.test(numberText)) return [];
  const decimalReading = Number(numberText.replace(',', '.'));
  if (!THOUSANDS_PATTERN.test(numberText)) return [decimalReading];
  return [Number(numberText.replace(',', '')), decimalReading];
}

function listFractionReadings(text: string): number[] {
  const asciiText = text
    .replace(FRACTION_GLYPH_PATTERN, (glyph) => ` ${glyph.normalize('NFKD')}`)
    .replace(FRACTION_SLASH, '/');
  const match = FRACTION_PATTERN.exec(normalizeNumberText(asciiText));
  if (!match) return [];
  const [, sign, whole = '0', numerator, denominator] = match;
  if (Number(denominator) === 0) return [];
  const magnitude = Number(whole) + Number(numerator) / Number(denominator);
  return [sign === '-' ? -magnitude : magnitude];
}

function selectReading(
  readings: readonly number[],
  range: NumberRange,
  factor: number,
  rangeError: string,
): ParsedNumber {
  if (readings.length === 0) return { error: NOT_A_NUMBER };
  const values = readings
    .map((reading) => removeRoundingError(reading * factor))
    .filter((value) => isWithinRange(value, range));
  if (values.length === 0) return { error: rangeError };
  if (values.length > 1) return { error: `Type ${readings.join(' or ')}` };
  return { value: values[0] };
}
