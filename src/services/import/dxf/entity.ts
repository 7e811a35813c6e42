import type { Position } from '@app-types/geometry';
import { UserError } from '@services/validation/userError';
import { abbreviateText, formatInteger } from '@utils/text';

/** A record: the group with code 0, and the groups that follow it. */
export interface Entity {
  readonly type: string;
  /** The line of the file that holds `type`. */
  readonly lineNumber: number;
  readonly codes: number[];
  readonly values: string[];
  /** The vertices of a POLYLINE, or the entities of a BLOCK. */
  readonly children: Entity[];
}

export const GROUP_CODE = {
  type: 0,
  text: 1,
  name: 2,
  layer: 8,
  position: 10,
  secondPosition: 11,
  flags: 70,
} as const;

/** The bits of `GROUP_CODE.flags`. */
export const FLAG = { closed: 1, frozenLayer: 1, splineControlVertex: 16 } as const;
/** The group code of a y coordinate is that of its x coordinate plus this. */
const Y_CODE_OFFSET = 10;

export function quoteValue(value: string): string {
  return value.trim() === '' ? 'an empty line' : `“${abbreviateText(value.trim())}”`;
}

export function createDamageError(lineNumber: number, cause: string): UserError {
  return new UserError(`This DXF is damaged at line ${formatInteger(lineNumber)}: ${cause}.`);
}

/** The empty string when `entity` has no group with `code`. */
export function getString(entity: Entity, code: number): string {
  const index = entity.codes.indexOf(code);
  return index === -1 ? '' : entity.values[index].trim();
}

/** Accepts a decimal comma, which some programs write under a European locale. */
export function getNumberAt(entity: Entity, groupIndex: number): number {
  const text = entity.values[groupIndex];
  const value = Number(text.includes(',') ? text.replace(',', '.') : text);
  const isBlank = value === 0 && text.trim() === '';
  if (Number.isFinite(value) && !isBlank) return value;
  throw createDamageError(
    entity.lineNumber + 2 * (groupIndex + 1),
    `${quoteValue(text)} is not a number`,
  );
}

/** Without a `defaultValue`, the group is required. */
export function getNumber(entity: Entity, code: number, defaultValue?: number): number {
  const index = entity.codes.indexOf(code);
  if (index !== -1) return getNumberAt(entity, index);
  if (defaultValue !== undefined) return defaultValue;
  throw createDamageError(entity.lineNumber, `${entity.type} has no value for group code ${code}`);
}

export function hasFlag(entity: Entity, flag: number): boolean {
  return (getNumber(entity, GROUP_CODE.flags, 0) & flag) !== 0;
}

export function listNumbers(entity: Entity, code: number): number[] {
  return entity.codes.flatMap((groupCode, index) =>
    groupCode === code ? getNumberAt(entity, index) : [],
  );
}

/** In the file's units and axes. */
export function getPosition(
  entity: Entity,
  xCode: number = GROUP_CODE.position,
  defaultValue?: number,
): Position {
  return {
    xMm: getNumber(entity, xCode, defaultValue),
    yMm: getNumber(entity, xCode + Y_CODE_OFFSET, defaultValue),
  };
}

export function listPositions(entity: Entity, xCode: number): Position[] {
  const [xValues, yValues] = [xCode, xCode + Y_CODE_OFFSET].map((code) =>
    listNumbers(entity, code),
  );
  if (xValues.length !== yValues.length)
    throw createDamageError(entity.lineNumber, `${entity.type} lacks a coordinate`);
  return xValues.map((xMm, index) => ({ xMm, yMm: yValues[index] }));
}
