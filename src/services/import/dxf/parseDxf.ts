import type { Position } from '@app-types/geometry';
import type { TextFile } from '@app-types/patternImport';
import { UserError } from '@services/validation/userError';
import type { Task } from '@utils/task';
import { abbreviateText, formatInteger } from '@utils/text';

import { markUndecodedText } from '../undecodedNames';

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

export interface DxfDocument {
  readonly header: Entity | undefined;
  readonly layers: readonly Entity[];
  readonly blocks: readonly Entity[];
  readonly entities: readonly Entity[];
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
const LINES_PER_YIELD = 20_000;

/** Drops the end-of-file character that DOS programs append. */
export function splitLines(text: string): string[] {
  return text
    .replace('\x1A', '')
    .trimEnd()
    .split(text.includes('\n') ? '\n' : '\r');
}

export function* parseDxf(file: TextFile): Task<DxfDocument> {
  const records = yield* readRecords(file);
  const blocks: Entity[] = [];
  const entities: Entity[] = [];
  const sections = new Map<string, Entity>();
  let container: Entity[] = [];

  for (const record of records) {
    if (record.type === 'SECTION') {
      const name = getString(record, GROUP_CODE.name).toUpperCase();
      sections.set(name, record);
      container = name === 'ENTITIES' ? entities : [];
    } else if (record.type === 'BLOCK') {
      blocks.push(record);
      container = record.children;
    } else if (record.type === 'VERTEX') {
      const polyline = container[container.length - 1];
      if (polyline?.type !== 'POLYLINE')
        throw createDamageError(record.lineNumber, 'a vertex has no polyline');
      polyline.children.push(record);
    } else {
      container.push(record);
    }
  }

  const lastType = records[records.length - 1].type;
  if (lastType !== 'EOF' && !(lastType === 'ENDSEC' && sections.has('ENTITIES'))) {
    throw new UserError(`${file.name} is cut off before its end. Export or copy it again.`);
  }
  const layers = records.filter(({ type }) => type === 'LAYER');
  return { header: sections.get('HEADER'), layers, blocks, entities };
}

function* readRecords({ name, text }: TextFile): Task<Entity[]> {
  const lines = splitLines(markUndecodedText(text));
  const records: Entity[] = [];
  let record: Entity | undefined;
  const firstIndex = Math.max(
    0,
    lines.findIndex((line) => line.trim() !== ''),
  );

  for (let index = firstIndex; index + 1 < lines.length && record?.type !== 'EOF'; index += 2) {
    const code = Number(lines[index]);
    if (!Number.isInteger(code) || (code === 0 && lines[index].trim() === '')) {
      if (!record) break;
      throw createDamageError(index + 1, `${quoteValue(lines[index])} is not a group code`);
    }
    if (code === GROUP_CODE.type) {
      const type = lines[index + 1].trim().toUpperCase();
      record = { type, lineNumber: index + 2, codes: [], values: [], children: [] };
      records.push(record);
    } else if (record) {
      record.codes.push(code);
      record.values.push(lines[index + 1]);
    }
    if (index % LINES_PER_YIELD < 2) yield index / lines.length;
  }
  if (records[0]?.type !== 'SECTION') throw new UserError(`${name} is not a DXF text file.`);
  return records;
}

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
  const value = Number(text) || Number(text.trim().replace(',', '.') || NaN);
  if (Number.isFinite(value)) return value;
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
