import { strToU8, Zip, ZipDeflate } from 'fflate';

import { sumBy } from '@utils/arrays';
import type { Task } from '@utils/task';

interface ZipEntry {
  readonly name: string;
  readonly chunks: readonly string[];
}

/** Without a JIT, even level 1 takes several times as long as the rest of the zip. */
const COMPRESSION_LEVEL = 0;

/** Adds one chunk at a time, so that a large export can show progress and be canceled. */
export function* zipTexts(entries: readonly ZipEntry[], modifiedAt: Date): Task<Uint8Array> {
  const parts: Uint8Array[] = [];
  const zip = new Zip((error, part) => {
    if (error) throw error;
    parts.push(part);
  });
  for (const [entryIndex, { name, chunks }] of entries.entries()) {
    const stream = new ZipDeflate(name, { level: COMPRESSION_LEVEL });
    stream.mtime = modifiedAt;
    zip.add(stream);
    for (const [index, chunk] of chunks.entries()) {
      stream.push(strToU8(chunk), index === chunks.length - 1);
      yield (entryIndex + index / chunks.length) / entries.length;
    }
  }
  zip.end();

  const bytes = new Uint8Array(sumBy(parts, (part) => part.length));
  let offset = 0;
  for (const part of parts) {
    bytes.set(part, offset);
    offset += part.length;
  }
  return bytes;
}
