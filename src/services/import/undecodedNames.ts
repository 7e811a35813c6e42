import type { Piece, Size, StyleTree } from '@app-types/style';
import { createNameField } from '@services/validation/fields';
import { MAX_TEXT_LENGTH } from '@services/validation/limits';
import { normalizeName } from '@services/validation/names';

type NamedRecords = Pick<StyleTree, 'pieces' | 'sizes'>;

/** Typed text by the `getRetypeKey` of a piece or a size. */
export type RetypedNames = ReadonlyMap<string, string>;

const REPLACEMENT_CHARACTER = '\uFFFD';

/** True when `text` had bytes that are not UTF-8. */
export function isUndecoded(text: string): boolean {
  return text.includes(REPLACEMENT_CHARACTER);
}

/** In a file that is not UTF-8, bytes that happen to be valid UTF-8 decode to wrong characters. */
export function markUndecodedText(text: string): string {
  return isUndecoded(text) ? text.replace(/[\u0080-\uFFFF]/g, REPLACEMENT_CHARACTER) : text;
}

/** Bytes of another encoding can also form valid UTF-8 by chance, but never ASCII. */
export function isRetypable({ name }: Piece | Size): boolean {
  return /\P{ASCII}/u.test(name);
}

export function countUndecodedNames({ pieces, sizes }: NamedRecords): number {
  return [...pieces, ...sizes].filter(({ name }) => isUndecoded(name)).length;
}

/** Adding a RUL file changes the ids of the sizes, but the sample size keeps its step. */
export function getRetypeKey(record: Piece | Size): string {
  return 'step' in record ? `step ${record.step}` : record.id;
}

export function renameRecords({ pieces, sizes }: NamedRecords, names: RetypedNames): NamedRecords {
  function renameRecord<Item extends Piece | Size>(record: Item): Item {
    const text = isRetypable(record) ? names.get(getRetypeKey(record)) : undefined;
    return text === undefined ? record : { ...record, name: normalizeName(text) };
  }
  return { pieces: pieces.map(renameRecord), sizes: sizes.map(renameRecord) };
}

/** Why the piece or size `recordId` cannot keep its name, as a message for the user. */
export function findNameError(
  { pieces, sizes }: NamedRecords,
  recordId: string,
): string | undefined {
  const isPiece = pieces.some(({ id }) => id === recordId);
  const siblings: readonly (Piece | Size)[] = isPiece ? pieces : sizes;
  const { schema } = createNameField('', {
    otherNames: siblings.filter(({ id }) => id !== recordId).map(({ name }) => name),
    maxLength: isPiece ? MAX_TEXT_LENGTH.name : MAX_TEXT_LENGTH.sizeName,
  });
  return schema.safeParse(siblings.find(({ id }) => id === recordId)?.name).error?.issues[0]
    .message;
}

/** A name that was valid when it was retyped can repeat one that a RUL file adds later. */
export function findRetypeProblem(
  renamedRecords: NamedRecords,
  names: RetypedNames,
): string | null {
  const hasError = [...renamedRecords.pieces, ...renamedRecords.sizes].some(
    (record) => names.has(getRetypeKey(record)) && findNameError(renamedRecords, record.id),
  );
  return hasError ? 'A retyped name is already in use. Retype it.' : null;
}
