import { crc32 } from '@exodus/bytes/crc.js';
import { type UnzipFileFilter, type UnzipFileInfo, type Unzipped, unzipSync } from 'fflate';

import type { InputFile } from '@app-types/files';
import { MAX_IMPORT_BYTE_COUNT, MAX_IMPORT_MEGABYTES } from '@services/validation/limits';
import { UserError } from '@services/validation/userError';
import { sumBy } from '@utils/arrays';

import { hasSupportedExtension } from './formats';
import { listStoredChecksums } from './zipChecksums';

export interface ZipContent {
  readonly files: readonly InputFile[];
  /** Entries of other types, which were not extracted. */
  readonly skippedNames: readonly string[];
}

/** Directories, hidden files, and the metadata that macOS and Windows add to an archive. */
const SYSTEM_ENTRY_PATTERN = /(^|[/\\])(__MACOSX[/\\].*|\.[^/\\]*|Thumbs\.db|desktop\.ini|)$/i;
const DIRECTORY_PATTERN = /^.*[/\\]/;

export function isZipFile({ name }: InputFile): boolean {
  return /\.zip$/i.test(name);
}

/** Checks the expanded size before it inflates any entry. */
export function extractZip(zip: InputFile): ZipContent {
  if (zip.bytes.length === 0) throw new UserError(`${zip.name} is empty.`);
  const entries = listEntries(zip);
  if (sumBy(entries, (entry) => entry.originalSize) > MAX_IMPORT_BYTE_COUNT) {
    throw new UserError(
      `${zip.name} expands to over ${MAX_IMPORT_MEGABYTES} MB, too large to import.`,
    );
  }
  const paths = entries.map(({ name }) => name).filter((path) => !SYSTEM_ENTRY_PATTERN.test(path));
  const supportedPaths = new Set(paths.filter(hasSupportedExtension));
  if (supportedPaths.size === 0) {
    throw new UserError(`${zip.name} has no DXF, SVG, CSV or Sizerun style file in it.`);
  }
  const bytesByPath = unzipEntries(zip, ({ name }) => supportedPaths.has(name));
  const checksums = listStoredChecksums(zip.bytes, entries.length);
  if (!Object.values(bytesByPath).every((bytes) => checksums.includes(crc32(bytes)))) {
    throw createDamageError(zip);
  }
  return {
    files: Object.entries(bytesByPath).map(([path, bytes]) => ({ name: getBaseName(path), bytes })),
    skippedNames: paths.filter((path) => !supportedPaths.has(path)).map(getBaseName),
  };
}

function listEntries(zip: InputFile): UnzipFileInfo[] {
  const entries: UnzipFileInfo[] = [];
  unzipEntries(zip, (entry) => {
    entries.push(entry);
    return false;
  });
  return entries;
}

function unzipEntries(zip: InputFile, filter: UnzipFileFilter): Unzipped {
  try {
    return unzipSync(zip.bytes, { filter });
  } catch {
    throw createDamageError(zip);
  }
}

function createDamageError({ name }: InputFile): UserError {
  return new UserError(
    `${name} cannot be unzipped. It is cut off, damaged or protected by a password.`,
  );
}

function getBaseName(path: string): string {
  return path.replace(DIRECTORY_PATTERN, '');
}
