import { buildPiece, buildSize, buildStyle, buildStyleTree } from '@test/builders';

import { createAsciiNames, createBlockNamer } from '../asciiNames';

function convertPieceNames(...names: string[]): readonly string[] {
  return createAsciiNames(buildStyleTree({ pieces: names.map((name) => buildPiece([], { name })) }))
    .pieceNames;
}

it('numbers names that become equal without their accents', () => {
  expect(convertPieceNames('Côté', 'Cote')).toEqual(['Cote', 'Cote-2']);
});

it('names a piece by its position when no character is left', () => {
  expect(convertPieceNames('前片', '后片', '袖（左）')).toEqual(['Piece 1', 'Piece 2', 'Piece 3']);
});

it('keeps names distinct within their first 20 characters', () => {
  expect(
    convertPieceNames('Side front panel, upper left', 'Side front panel, upper right')[1],
  ).toBe('Side front panel, -2');
});

it('writes size names without spaces', () => {
  const sizes = ['Size 8', 'Size_8', '大'].map((name, step) => buildSize(name, step));
  expect(createAsciiNames(buildStyleTree({ sizes })).sizeNames).toEqual([
    'Size_8',
    'Size_8-2',
    'Size3',
  ]);
});

it('gives a style without an ASCII character a name with its revision', () => {
  const style = buildStyle({ name: '原型', revisionLabel: 'Rev 2' });
  expect(createAsciiNames(buildStyleTree({ style })).styleName).toBe('Style Rev 2');
});

it('keeps block names unique after replacing punctuation', () => {
  const createBlockName = createBlockNamer();
  expect([createBlockName('A/B', 'M'), createBlockName('A&B', 'M')]).toEqual(['A_B_M', 'A_B_M-2']);
});
