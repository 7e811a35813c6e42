import { buildPiece, buildRule } from '@test/builders';
import { buildMarking, buildRectangle, toRoundedPair } from '@test/shapeBuilders';
import { runTaskSync } from '@utils/task';

import { layOutNest } from '../layout';

function listTranslations(...parameters: Parameters<typeof layOutNest>): string {
  return runTaskSync(layOutNest(...parameters))
    .placements.map(({ translation }) => toRoundedPair(translation))
    .join(' ');
}

describe('layOutNest', () => {
  const rectangle = buildRectangle();

  it('puts pieces that share an origin side by side, 20 apart', () => {
    expect(listTranslations([rectangle, rectangle, rectangle], [0], 'sew')).toBe('0,0 220,0 440,0');
  });

  it('spaces the pieces by their bounds over all sizes', () => {
    const piece = buildRectangle({ A: { rule: buildRule(3, 0) }, B: { rule: buildRule(10, 0) } });
    expect(listTranslations([piece, piece], [-1, 0, 2], 'sew')).toBe('0,0 243,0');
  });

  it('leaves room for cut lines', () => {
    expect(listTranslations([rectangle, rectangle], [0], 'cut')).toBe('0,0 240,0');
  });

  it('leaves room for a marking outside the outline', () => {
    const piece = buildRectangle(
      {},
      {
        markings: [
          buildMarking('internalLine', [
            [0, 50],
            [260, 50],
          ]),
        ],
      },
    );
    expect(listTranslations([piece, rectangle], [0], 'sew')).toBe('0,0 280,0');
  });

  it('skips a piece without points', () => {
    expect(listTranslations([buildPiece([]), rectangle], [0], 'sew')).toBe('0,0');
  });

  it('wraps the pieces into rows for a portrait viewport', () => {
    expect(listTranslations(Array(4).fill(rectangle), [0], 'sew', 0.7)).toBe(
      '0,0 220,0 0,380 220,380',
    );
  });
});
