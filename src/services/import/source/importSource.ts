import type { InputFile } from '@app-types/files';
import type { ImportFormat, ImportSource } from '@app-types/import';
import { getNameKey } from '@services/validation/names';
import { UserError } from '@services/validation/userError';
import { mapAsTask, type Task } from '@utils/task';
import { describeItems, formatShortList } from '@utils/text';

import { getFileStem } from '../styleName';
import { type RecognizedFile, recognizeFile } from './formats';
import { extractZip, isZipFile, type ZipContent } from './zip';

interface DecodedFiles {
  readonly files: readonly RecognizedFile[];
  readonly skippedNames: readonly string[];
}

/** From the format that holds the most of a style to the one that holds the least. */
const FORMAT_PRIORITY: readonly ImportFormat[] = ['styleFile', 'dxf', 'svg', 'csv'];

/** Selects the one file to import from `inputFiles` and their zip entries, with its RUL file. */
export function* openImportSource(inputFiles: readonly InputFile[]): Task<ImportSource> {
  const { files, skippedNames } = yield* decodeFiles(inputFiles);
  const format = FORMAT_PRIORITY.find((item) => files.some((file) => file.format === item));
  if (!format) {
    throw new UserError(
      `${files[0].name} has grade rules but no pieces. Choose it together with its DXF file.`,
    );
  }
  const candidates = files.filter((file) => file.format === format);
  if (candidates.length > 1) {
    throw new UserError(
      `${formatFileNames(candidates)} are separate imports. Choose one at a time.`,
    );
  }
  const [file] = candidates;
  const ruleTable = format === 'dxf' ? findRuleTable(file.name, files) : null;
  const unusedFiles = files.filter((item) => item !== file && item !== ruleTable);
  const unusedNames = [...unusedFiles.map(({ name }) => name), ...skippedNames];
  return { format, file, ruleTable, warnings: describeItems('Files left out', unusedNames) };
}

/** `source`, a DXF file, with the RUL file among `inputFiles`. */
export function* attachRuleTable(
  source: ImportSource,
  inputFiles: readonly InputFile[],
): Task<ImportSource> {
  const { files } = yield* decodeFiles(inputFiles);
  const ruleTable = findRuleTable(source.file.name, files);
  if (!ruleTable) throw new UserError(`${files[0].name} is not a RUL file.`);
  return { ...source, ruleTable };
}

function* decodeFiles(inputFiles: readonly InputFile[]): Task<DecodedFiles> {
  const contents = inputFiles.map((file): ZipContent =>
    isZipFile(file) ? extractZip(file) : { files: [file], skippedNames: [] },
  );
  return {
    files: yield* mapAsTask(
      contents.flatMap(({ files }) => files),
      recognizeFile,
    ),
    skippedNames: contents.flatMap(({ skippedNames }) => skippedNames),
  };
}

/** A single RUL file is taken whatever its name. Among several, the name decides. */
function findRuleTable(dxfName: string, files: readonly RecognizedFile[]): RecognizedFile | null {
  const ruleTables = files.filter((file) => file.format === 'rul');
  if (ruleTables.length <= 1) return ruleTables[0] ?? null;
  const stemKey = getNameKey(getFileStem(dxfName));
  const ruleTable = ruleTables.find(({ name }) => getNameKey(getFileStem(name)) === stemKey);
  if (!ruleTable) {
    throw new UserError(
      `${formatFileNames(ruleTables)} are all RUL files. Choose only the one for ${dxfName}.`,
    );
  }
  return ruleTable;
}

function formatFileNames(files: readonly RecognizedFile[]): string {
  return formatShortList(files.map(({ name }) => name));
}
