import type { Piece } from '@app-types/style';
import { INPUT_RANGE } from '@services/validation/limits';
import { groupBy } from '@utils/arrays';

import type { Label } from '../types';

/** "Cut 2" or "Cut 1 pair", but no length, as in "Cut 15 mm from the edge". */
const CUT_QUANTITY_PATTERN =
  /\bcut\s*[x×:,]?\s*(\d{1,2})\b(?![./]\d|\s*(?:[mc]m\b|inch|["”]))(\s*pair)?/i;
const MIRRORED_PATTERN = /\b(pairs?|mirrored)\b/i;
const NOTE_PATTERN = /^(?=.*\p{L}).{3,}$/u;
/** Text that is no name: an instruction, a line's label, a construction term, a length or a point. */
const ANNOTATION_PATTERNS = [
  /\bcut\s*[x×:,]?\s*\d/i,
  /\bon ?(the )?fold|allowance|lengthen|placement|^size\b/i,
  /grain|^fold( ?line)?$|^(waist|hip|bust|hem) ?line$/i,
  /^(cording|boning|gathers?|ease|pleat|tuck|dart|notch|zip(per)?|button(hole)?s?|(top)?stitch(ing)?)$/i,
  /\d ?(mm|cm|in)$/i,
  /^[A-Z]{1,2}\d*['′]+$/,
];
const GARMENT_PART_PATTERN =
  /front|back|sleeve|collar|cuff|yoke|pocket|facing|band|bodice|skirt|panel/i;
const MAX_NAME_LENGTH = 40;

/**
 * For each piece, the first of its labels that can be its name. Text that another piece repeats is
 * an annotation, unless it names a garment part, as on the sizes of one piece.
 */
export function findLabelNames(
  labelsByPiece: readonly (readonly Label[])[],
): (string | undefined)[] {
  const labelsByText = groupBy(labelsByPiece.flat(), ({ text }) => text);
  return labelsByPiece.map((labels) => {
    const ownLabels = new Set(labels);
    return listNotes(labels.map(({ text }) => text))
      .filter(canBeName)
      .find(
        (text) =>
          GARMENT_PART_PATTERN.test(text) ||
          labelsByText.get(text)?.every((label) => ownLabels.has(label)),
      );
  });
}

function canBeName(text: string): boolean {
  return (
    text.length <= MAX_NAME_LENGTH && !ANNOTATION_PATTERNS.some((pattern) => pattern.test(text))
  );
}

/** The distinct `texts`, without numbers and point labels. */
export function listNotes(texts: readonly string[]): string[] {
  return [...new Set(texts)].filter((text) => NOTE_PATTERN.test(text));
}

/** From the first of `texts` that gives a quantity. Without one, a piece is cut once. */
export function readCutInstruction(
  texts: readonly string[],
): Pick<Piece, 'cutQuantity' | 'mirrored'> {
  const instruction = texts.find((text) => CUT_QUANTITY_PATTERN.test(text)) ?? '';
  const [, countText = '1', pairWord] = CUT_QUANTITY_PATTERN.exec(instruction) ?? [];
  const count = Number(countText) * (pairWord ? 2 : 1);
  const { min, max } = INPUT_RANGE.cutQuantity;
  return {
    cutQuantity: Math.min(max, Math.max(min, count)),
    mirrored: MIRRORED_PATTERN.test(instruction),
  };
}
