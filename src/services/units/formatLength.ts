import type { LengthUnit } from '@app-types/settings';
import { removeRoundingError, roundToDecimals } from '@utils/numbers';

import { MM_PER_UNIT } from './units';

export const MINUS_SIGN = '−';

const MAX_DECIMAL_COUNT: Record<LengthUnit, number> = { mm: 2, cm: 3, in: 3 };
/** About 0.1 mm in each unit. */
const MEASURED_DECIMAL_COUNT: Record<LengthUnit, number> = { mm: 1, cm: 2, in: 3 };
const INCH_DENOMINATORS = [1, 2, 4, 8, 16, 32];

/** A typed or stored length without trailing zeros: "12.5", "−3", "1 3/8". */
export function formatLength(lengthMm: number, unit: LengthUnit): string {
  const value = lengthMm / MM_PER_UNIT[unit];
  const roundedValue = roundToDecimals(value, MAX_DECIMAL_COUNT[unit]);
  const fraction = unit === 'in' ? formatInchFraction(Math.abs(value)) : null;
  return (roundedValue < 0 ? MINUS_SIGN : '') + (fraction ?? Math.abs(roundedValue));
}

export function formatLengthWithUnit(lengthMm: number, unit: LengthUnit): string {
  return `${formatLength(lengthMm, unit)} ${unit}`;
}

/** "0 to 1.968 in". The ends are rounded inward, so that typing either gives a length in range. */
export function formatLengthRange(minMm: number, maxMm: number, unit: LengthUnit): string {
  const resolutionMm = MM_PER_UNIT[unit] / 10 ** MAX_DECIMAL_COUNT[unit];
  const startMm = Math.ceil(removeRoundingError(minMm / resolutionMm)) * resolutionMm;
  const endMm = Math.floor(removeRoundingError(maxMm / resolutionMm)) * resolutionMm;
  return `${formatLength(startMm, unit)} to ${formatLengthWithUnit(endMm, unit)}`;
}

export function formatSignedLength(lengthMm: number, unit: LengthUnit): string {
  return addPlusSign(formatLength(lengthMm, unit));
}

/** A computed length with a fixed number of decimals, so that a column lines up: "860.6". */
export function formatMeasuredLength(lengthMm: number, unit: LengthUnit): string {
  const decimalCount = MEASURED_DECIMAL_COUNT[unit];
  const value = roundToDecimals(lengthMm / MM_PER_UNIT[unit], decimalCount);
  return value.toFixed(decimalCount).replace('-', MINUS_SIGN);
}

export function formatMeasuredLengthWithUnit(lengthMm: number, unit: LengthUnit): string {
  return `${formatMeasuredLength(lengthMm, unit)} ${unit}`;
}

/** "+5.0", "−5.0", "0.0". */
export function formatMeasuredDifference(differenceMm: number, unit: LengthUnit): string {
  return addPlusSign(formatMeasuredLength(differenceMm, unit));
}

/** "+1", "0", "−1". */
export function formatStep(step: number): string {
  return addPlusSign(String(step).replace('-', MINUS_SIGN));
}

function addPlusSign(numberText: string): string {
  const isPositive = /[1-9]/.test(numberText) && !numberText.startsWith(MINUS_SIGN);
  return isPositive ? `+${numberText}` : numberText;
}

/** Null unless `inches` is an exact multiple of 1/32. */
function formatInchFraction(inches: number): string | null {
  const exactInches = removeRoundingError(inches);
  const denominator = INCH_DENOMINATORS.find((candidate) =>
    Number.isInteger(exactInches * candidate),
  );
  if (denominator === undefined) return null;
  const wholeInches = Math.floor(exactInches);
  if (denominator === 1) return String(wholeInches);
  const fraction = `${(exactInches - wholeInches) * denominator}/${denominator}`;
  return wholeInches === 0 ? fraction : `${wholeInches} ${fraction}`;
}
