import type { InputFile, PickedFile } from '@app-types/files';
import { MAX_IMPORT_BYTE_COUNT, MAX_IMPORT_MEGABYTES } from '@services/validation/limits';
import { UserError } from '@services/validation/userError';
import { sumBy } from '@utils/arrays';

/** Rejects with a `UserError`, before any content is read, when `files` exceed the size limit. */
export async function readPickedFiles(files: readonly PickedFile[]): Promise<InputFile[]> {
  if (sumBy(files, (file) => file.byteCount) > MAX_IMPORT_BYTE_COUNT) {
    const largeFile = files.find((file) => file.byteCount > MAX_IMPORT_BYTE_COUNT);
    const subject = largeFile ? `${largeFile.name} is` : 'Together these files are';
    throw new UserError(`${subject} over ${MAX_IMPORT_MEGABYTES} MB, too large to import.`);
  }
  return Promise.all(
    files.map(async (file) => ({ name: file.name, bytes: await file.readBytes() })),
  );
}
