import type { StyleTree } from '@app-types/style';
import { buildPiece, buildSize, buildStyleTree } from '@test/builders';
import { buildCurvedEdge, buildMarking, buildRectangle } from '@test/shapeBuilders';

import { assertStyleWithinLimits } from '../recordLimits';

function repeatOrigin(count: number): [number, number][] {
  return Array(count).fill([0, 0]);
}

describe.each<[number, string, (count: number) => Partial<StyleTree>]>([
  [
    60,
    'A style can have at most 60 pieces.',
    (count) => ({ pieces: Array(count).fill(buildPiece([])) }),
  ],
  [
    30,
    'A style can have at most 30 sizes.',
    (count) => ({ sizes: Array(count).fill(buildSize('M', 0)) }),
  ],
  [
    200,
    'A piece can have at most 200 points.',
    (count) => ({ pieces: [buildPiece(repeatOrigin(count))] }),
  ],
  [
    2000,
    'A piece can have at most 2,000 curve points.',
    (count) => ({ pieces: [buildRectangle({ A: buildCurvedEdge(repeatOrigin(count)) })] }),
  ],
  [
    1000,
    'A piece can have at most 1,000 marking points.',
    (count) => ({
      pieces: [
        buildRectangle({}, { markings: [buildMarking('internalLine', repeatOrigin(count))] }),
      ],
    }),
  ],
])('the limit of %d', (maxCount, expectedMessage, buildRecords) => {
  it('allows that count', () => {
    expect(() => assertStyleWithinLimits(buildStyleTree(buildRecords(maxCount)))).not.toThrow();
  });

  it(`answers one more with "${expectedMessage}"`, () => {
    expect(() => assertStyleWithinLimits(buildStyleTree(buildRecords(maxCount + 1)))).toThrow(
      expectedMessage,
    );
  });
});
