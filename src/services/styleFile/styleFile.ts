import { z } from 'zod';

import type { OutputFile } from '@app-types/files';
import type { StyleTree } from '@app-types/style';
import { MAX_IMPORT_BYTE_COUNT, MAX_IMPORT_MEGABYTES } from '@services/validation/limits';
import { assertStyleWithinLimits } from '@services/validation/recordLimits';
import { UserError } from '@services/validation/userError';
import { mapAsTask, mapSubtasks, type Task } from '@utils/task';

import { findIntegrityProblem } from './integrity';
import { pieceSchema, styleTreeSchema } from './styleSchema';

const FORMAT_NAME = 'sizerun';
const FORMAT_VERSION = 1;

const headerSchema = z.looseObject({ format: z.literal(FORMAT_NAME), version: z.int().min(1) });
/** The pieces are validated one at a time, so that a large style does not block the screen. */
const shallowTreeSchema = styleTreeSchema.extend({ pieces: z.array(z.unknown()) });

/** A lossless file of `trees`. Throws a `UserError` rather than write a file too large to import. */
export function createStyleFile(fileStem: string, trees: readonly StyleTree[]): OutputFile {
  const text = JSON.stringify({ format: FORMAT_NAME, version: FORMAT_VERSION, styles: trees });
  const content = new TextEncoder().encode(text);
  if (content.length > MAX_IMPORT_BYTE_COUNT) {
    throw new UserError(
      `This file would be over ${MAX_IMPORT_MEGABYTES} MB, which is too large to import again. Share the styles one at a time.`,
    );
  }
  return {
    name: `${fileStem}.sizerun.json`,
    mimeType: 'application/json',
    uti: 'public.json',
    content,
  };
}

/** Validates the whole file and returns its styles with the ids that they have in the file. */
export function parseStyleFile(text: string): Task<StyleTree[]> {
  return readStyleFileContent(parseJson(text));
}

/** `parseStyleFile` for JSON that is already parsed. */
export function* readStyleFileContent(content: unknown): Task<StyleTree[]> {
  const { data: header } = headerSchema.safeParse(content);
  if (!header) throw new UserError('This is not a Sizerun style file.');
  if (header.version > FORMAT_VERSION) {
    throw new UserError(
      'This file was made by a newer version of Sizerun. Update the app to open it.',
    );
  }
  if (!Array.isArray(header.styles) || header.styles.length === 0) {
    throw new UserError('This style file has no styles in it.');
  }

  return yield* mapSubtasks(header.styles, (style, index) =>
    readStyleTree(style, ['styles', index]),
  );
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw createDamageError('it is cut off or is not valid JSON');
  }
}

function* readStyleTree(content: unknown, path: readonly PropertyKey[]): Task<StyleTree> {
  const shallowTree = readValue(shallowTreeSchema, content, path);
  const pieces = yield* mapAsTask(shallowTree.pieces, (piece, index) =>
    readValue(pieceSchema, piece, [...path, 'pieces', index]),
  );
  const tree = { ...shallowTree, pieces };
  assertStyleWithinLimits(tree);
  const problem = findIntegrityProblem(tree);
  if (problem) throw createDamageError(`in ${tree.style.name}, ${problem}`);
  return tree;
}

/** `path` locates `content` in the file, for the error message. */
function readValue<Value>(
  schema: z.ZodType<Value>,
  content: unknown,
  path: readonly PropertyKey[],
): Value {
  const result = schema.safeParse(content);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw createDamageError(
    `${z.core.toDotPath([...path, ...issue.path])} is wrong. ${issue.message}`,
  );
}

function createDamageError(cause: string): UserError {
  return new UserError(`This style file is damaged: ${cause}.`);
}
