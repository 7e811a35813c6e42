import { INPUT_RANGE } from '@services/validation/limits';

const CUT_QUANTITY_PATTERN = /\bcut\s*[x×:,]?\s*(\d{1,2})\b/i;
const NOTE_PATTERN = /^(?=.*\p{L}).{3,}$/u;
/** Text that labels a line of a piece, or gives an instruction or a length. */
const ANNOTATION_PATTERN =
  /grain|\bon ?(the )?fold|^fold( ?line)?$|allowance|lengthen|^(waist|hip|bust|hem) ?line$|\d ?(mm|cm|in)$/i;
const MAX_NAME_LENGTH = 40;

/** The first of the `texts` on a piece that can be its name. */
export function findNameText(texts: readonly string[]): string | undefined {
  return listNotes(texts).find(
    (text) =>
      text.length <= MAX_NAME_LENGTH &&
      !CUT_QUANTITY_PATTERN.test(text) &&
      !ANNOTATION_PATTERN.test(text),
  );
}

/** The distinct `texts`, without numbers and point labels. */
export function listNotes(texts: readonly string[]): string[] {
  return [...new Set(texts)].filter((text) => NOTE_PATTERN.test(text));
}

/** The number in a label such as "Cut 2", or 1. */
export function findCutQuantity(texts: readonly string[]): number {
  const match = CUT_QUANTITY_PATTERN.exec(texts.join(';'));
  return Math.max(INPUT_RANGE.cutQuantity.min, Number(match?.[1] ?? 0));
}
