import type { LengthUnit } from '@app-types/settings';
import { formatLengthWithUnit } from '@services/units/formatLength';

/** Stored lengths that are closer than this differ only by the rounding of a file or a unit. */
const LENGTH_TOLERANCE_MM = 0.005;

/** A property of a record that is compared. A number is a length in mm; null is a blank. */
export interface ComparedField<Item> {
  readonly label: string;
  getValue(item: Item): FieldValue;
}

type FieldValue = string | number | null;

export function areLengthsEqual(firstMm: number, secondMm: number): boolean {
  return Math.abs(firstMm - secondMm) < LENGTH_TOLERANCE_MM;
}

/** "Seam allowance: 15 mm (was 10 mm)". */
export function formatFieldChange(label: string, beforeText: string, afterText: string): string {
  return `${label}: ${afterText} (was ${beforeText})`;
}

/** One phrase for each of `fields` that differs. */
export function describeFieldChanges<Item>(
  fields: readonly ComparedField<Item>[],
  before: Item,
  after: Item,
  unit: LengthUnit,
): string[] {
  return fields
    .filter(({ getValue }) => !areValuesEqual(getValue(before), getValue(after)))
    .map(({ label, getValue }) =>
      formatFieldChange(
        label,
        formatValue(getValue(before), unit),
        formatValue(getValue(after), unit),
      ),
    );
}

function areValuesEqual(first: FieldValue, second: FieldValue): boolean {
  const areLengths = typeof first === 'number' && typeof second === 'number';
  return areLengths ? areLengthsEqual(first, second) : first === second;
}

function formatValue(value: FieldValue, unit: LengthUnit): string {
  return typeof value === 'number' ? formatLengthWithUnit(value, unit) : (value ?? 'not set');
}
