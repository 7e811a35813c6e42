import type { TextFile } from '@app-types/patternImport';
import { UserError } from '@services/validation/userError';
import type { Task } from '@utils/task';

import { createDamageError, type Entity, getString, GROUP_CODE, quoteValue } from './entity';
import { markUndecodedText } from '../undecodedNames';

export interface DxfDocument {
  readonly header: Entity | undefined;
  readonly layers: readonly Entity[];
  readonly blocks: readonly Entity[];
  readonly entities: readonly Entity[];
}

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
