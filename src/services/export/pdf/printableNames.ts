import type { Piece, StyleTree } from '@app-types/style';
import { formatStep } from '@services/units/formatLength';
import { memoizeByIdentity } from '@utils/memoize';

const WORD_CHARACTER_PATTERN = /[\p{L}\p{N}]/u;

export interface NameReplacement {
  readonly kind: 'style' | 'piece' | 'size' | 'measurement';
  readonly recordId: string;
  readonly name: string;
  readonly printedName: string;
}

export interface PrintableStyle {
  readonly tree: StyleTree;
  readonly replacements: readonly NameReplacement[];
}

/** One copy per name, so that the preview and the export share its cached geometry. */
const renamePiece = memoizeByIdentity((piece: Piece, name: string): Piece =>
  name === piece.name ? piece : { ...piece, name },
);

/** Numbers each record whose name has a character that the font lacks: "Piece 2 (Front)". */
export function replaceUnprintableNames(
  tree: StyleTree,
  hasCharacter: (character: string) => boolean,
): PrintableStyle {
  const replacements: NameReplacement[] = [];

  function resolveName(
    kind: NameReplacement['kind'],
    { id, name }: Pick<Piece, 'id' | 'name'>,
    fallbackName: string,
  ): string {
    const characters = Array.from(name.replace(/\s/g, ' '));
    if (characters.every(hasCharacter)) return characters.join('');

    const remainder = characters
      .join('')
      .split(' ')
      .filter((word) => WORD_CHARACTER_PATTERN.test(word) && Array.from(word).every(hasCharacter))
      .join(' ');
    const printedName = remainder ? `${fallbackName} (${remainder})` : fallbackName;
    replacements.push({ kind, recordId: id, name, printedName });
    return printedName;
  }

  const printableTree: StyleTree = {
    style: { ...tree.style, name: resolveName('style', tree.style, 'Pattern') },
    pieces: tree.pieces.map((piece, index) =>
      renamePiece(piece, resolveName('piece', piece, `Piece ${index + 1}`)),
    ),
    sizes: tree.sizes.map((size) => ({
      ...size,
      name: resolveName('size', size, `Step ${formatStep(size.step)}`),
    })),
    seamPairs: tree.seamPairs.map((seamPair, index) => ({
      ...seamPair,
      name: resolveName('measurement', seamPair, `Seam ${index + 1}`),
    })),
    measurements: tree.measurements.map((measurement, index) => ({
      ...measurement,
      name: resolveName('measurement', measurement, `Measurement ${index + 1}`),
    })),
  };
  return { tree: printableTree, replacements };
}
