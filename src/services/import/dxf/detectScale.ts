import type { PatternDraft } from '@app-types/patternImport';
import type { LengthUnit } from '@app-types/settings';
import { computeExtentMm } from '@services/geometry/bounds';
import { LENGTH_UNITS, MM_PER_UNIT, UNIT_NAMES } from '@services/units/units';

import { type Entity, getNumberAt } from './entity';
import type { DxfContent } from './readContent';

export type FileScale = Pick<PatternDraft, 'fileUnit' | 'mmPerFileUnit' | 'warnings'>;

const UNIT_PATTERNS: Record<LengthUnit, RegExp> = {
  mm: /^(metric|mm|millimet\w+)$/i,
  cm: /^(cm|centimet\w+)$/i,
  in: /^(english|imperial|in|inch|inches)$/i,
};
const MM_PER_INSERTION_UNIT: Partial<Record<number, number>> = {
  1: 25.4,
  2: 304.8,
  4: 1,
  5: 10,
  6: 1000,
};
/** Programs leave a default in $INSUNITS, so it counts only if the longest line is in this range. */
const PLAUSIBLE_EXTENT_MM = { min: 20, max: 5000 };
/** A longer line would be over 2 m in any unit but mm. */
const MIN_MILLIMETER_EXTENT = 200;

/** The unit that the value of a "Units" key names. */
export function parseUnit(text = ''): LengthUnit | undefined {
  return LENGTH_UNITS.find((unit) => UNIT_PATTERNS[unit].test(text));
}

/** Takes the unit from the style text, else from the header, else from the size of `contents`. */
export function detectScale(
  declaredUnit: LengthUnit | undefined,
  header: Entity | undefined,
  contents: readonly DxfContent[],
  isPlainCadExport: boolean,
): FileScale {
  if (declaredUnit)
    return { fileUnit: declaredUnit, mmPerFileUnit: MM_PER_UNIT[declaredUnit], warnings: [] };

  const extent = contents
    .flatMap(({ paths }) => paths)
    .reduce((maxExtent, { nodes }) => Math.max(maxExtent, computeExtentMm(nodes)), 0);
  // Optitex writes its plain DXF in centimeters, whatever the header says.
  if (isPlainCadExport && extent < MIN_MILLIMETER_EXTENT) return assumeUnit('cm');

  const mmPerFileUnit = (header && readInsertionUnitMm(header)) ?? 0;
  const extentMm = extent * mmPerFileUnit;
  if (extentMm >= PLAUSIBLE_EXTENT_MM.min && extentMm <= PLAUSIBLE_EXTENT_MM.max) {
    const fileUnit = LENGTH_UNITS.find((unit) => MM_PER_UNIT[unit] === mmPerFileUnit) ?? 'other';
    return { fileUnit, mmPerFileUnit, warnings: [] };
  }
  return { ...assumeUnit('mm'), fileUnit: extent >= MIN_MILLIMETER_EXTENT ? 'mm' : 'unknown' };
}

function assumeUnit(unit: LengthUnit): FileScale {
  const warning = `The file does not state its unit, so it was read in ${UNIT_NAMES[unit].toLowerCase()}. Check the dimensions of the pieces.`;
  return { fileUnit: unit, mmPerFileUnit: MM_PER_UNIT[unit], warnings: [warning] };
}

function readInsertionUnitMm(header: Entity): number | undefined {
  const valueIndex = header.values.findIndex((value) => value.trim() === '$INSUNITS') + 1;
  const hasValue = valueIndex > 0 && valueIndex < header.values.length;
  return hasValue ? MM_PER_INSERTION_UNIT[getNumberAt(header, valueIndex)] : undefined;
}
