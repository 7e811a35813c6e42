import type { LengthUnit } from '@app-types/settings';

export const LENGTH_UNITS = ['mm', 'cm', 'in'] as const satisfies readonly LengthUnit[];

export const MM_PER_UNIT: Record<LengthUnit, number> = { mm: 1, cm: 10, in: 25.4 };

export const UNIT_NAMES: Record<LengthUnit, string> = {
  mm: 'Millimeters',
  cm: 'Centimeters',
  in: 'Inches',
};
