import { INPUT_RANGE } from '@services/validation/limits';
import { sumBy } from '@utils/arrays';

import { parseKeyValue, parseRuleReference, readKeyValues } from './texts';
import { readCutInstruction } from '../drawing/readLabels';
import type { Label, SourcePiece } from '../types';

export interface PieceText extends Pick<
  SourcePiece,
  'name' | 'cutQuantity' | 'mirrored' | 'notes' | 'warnings'
> {
  /** Empty when the file gives none. */
  readonly sizeName: string;
  readonly category: string;
}

const SIZE_KEYS = ['size', 'size name', 'sample size'];
const NON_NOTE_KEYS = [
  ...SIZE_KEYS,
  'style name',
  'piece name',
  'quantity',
  'units',
  'rotation',
  'flip',
  'tilt',
];
/** Marks an internal line that is not mirrored across the fold. */
const NOT_MIRRORED_TEXT = 'NM';

/** Reads the keys of a piece. Its other texts become its notes. */
export function readPieceText(labels: readonly Label[], defaultName: string): PieceText {
  const values = readKeyValues(labels);
  const notes = [...new Set(labels.map(({ text }) => text).filter(isNote))];

  const instruction = readCutInstruction(notes);
  const counts = values.get('quantity')?.match(/\d+/g)?.map(Number);
  const totalCount = counts ? sumBy(counts, (count) => count) : instruction.cutQuantity;
  const { min, max } = INPUT_RANGE.cutQuantity;
  const cutQuantity = Math.min(max, Math.max(min, totalCount));
  return {
    name: values.get('piece name') ?? defaultName,
    sizeName: SIZE_KEYS.map((key) => values.get(key)).find(Boolean) ?? '',
    category: values.get('category') ?? '',
    cutQuantity,
    mirrored: counts ? counts.length === 2 && !counts.includes(0) : instruction.mirrored,
    notes: notes.join('\n'),
    warnings:
      cutQuantity === totalCount
        ? []
        : [`the cut quantity ${totalCount} was changed to ${cutQuantity}.`],
  };
}

function isNote(text: string): boolean {
  const entry = parseKeyValue(text);
  if (entry) return entry[1] !== '' && !NON_NOTE_KEYS.includes(entry[0]);
  return text !== '' && text !== NOT_MIRRORED_TEXT && parseRuleReference(text) === undefined;
}
