import type { Position } from '@app-types/geometry';
import type { LengthUnit } from '@app-types/settings';
import { formatLength } from '@services/units/formatLength';

/** "x 255, y 215". */
export function formatPosition({ xMm, yMm }: Position, unit: LengthUnit): string {
  return `x ${formatLength(xMm, unit)}, y ${formatLength(yMm, unit)}`;
}
