import type { StyleTree } from '@app-types/style';
import { buildSize, buildTriangleStyle } from '@test/builders';
import { buildPanel } from '@test/pdfBuilders';

import { loadFontFile } from '../../../../../dev/scripts/fontFiles';
import { loadTypeface } from '../file/typeface';
import { replaceUnprintableNames } from '../printableNames';

async function replaceNames(overrides: Partial<StyleTree>) {
  const { hasCharacter } = await loadTypeface(loadFontFile);
  return replaceUnprintableNames(buildTriangleStyle(overrides), hasCharacter);
}

function buildNamedPieces(...names: string[]) {
  return names.map((name) => buildPanel(100, 100, { name }));
}

describe('replaceUnprintableNames', () => {
  it('leaves German, Cyrillic and fraction characters alone', async () => {
    const { replacements } = await replaceNames({
      pieces: buildNamedPieces('Größe', 'Перед', '⅝'),
    });
    expect(replacements).toEqual([]);
  });

  it('numbers a piece whose characters the font lacks', async () => {
    const { tree } = await replaceNames({ pieces: buildNamedPieces('Back', '前身頃') });
    expect(tree.pieces.map((piece) => piece.name)).toEqual(['Back', 'Piece 2']);
  });

  it('keeps the printable words of a numbered piece', async () => {
    const { tree } = await replaceNames({ pieces: buildNamedPieces('Front 🧵 - facing') });
    expect(tree.pieces[0].name).toBe('Piece 1 (Front facing)');
  });

  it('names a size by its step, which cannot be taken for a numeric size', async () => {
    const { replacements } = await replaceNames({ sizes: [buildSize('大', 2)] });
    expect(replacements).toMatchObject([{ kind: 'size', name: '大', printedName: 'Step +2' }]);
  });
});
