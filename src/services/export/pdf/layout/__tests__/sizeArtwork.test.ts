import type { Piece } from '@app-types/style';
import { computePathLengthMm } from '@services/geometry/paths';
import { buildRule } from '@test/builders';
import { buildDartedPiece } from '@test/checkBuilders';
import {
  buildNotch,
  buildRectangle,
  buildShape,
  FOLD_EDGE,
  parsePairs,
  toRoundedPair,
} from '@test/shapeBuilders';
import { sumBy } from '@utils/arrays';

import { drawSizeArtwork, type LineRole, type SizeArtwork } from '../sizeArtwork';

function listPaths({ lineSets }: SizeArtwork, expectedRole: LineRole) {
  return lineSets.filter(({ role }) => role === expectedRole).flatMap(({ paths }) => paths);
}

function measureLinesMm(artwork: SizeArtwork, role: LineRole): number {
  return sumBy(listPaths(artwork, role), computePathLengthMm);
}

function drawOpenedOut(piece: Piece, step = 0): SizeArtwork {
  return drawSizeArtwork(piece, step, 'cut', true, true);
}

describe('drawSizeArtwork', () => {
  it('draws the graded legs of a dart inside a cut line', () => {
    const piece = buildDartedPiece({ rule: buildRule(0, 5) });
    const [dart] = listPaths(drawSizeArtwork(piece, 2, 'cut', false, false), 'dart');
    expect(dart.nodes.map(toRoundedPair)).toEqual(parsePairs('100,0 130,50 160,0'));
  });

  it('draws both the cut line and the sew line of a single size', () => {
    const artwork = drawSizeArtwork(buildRectangle(), 0, 'cut', true, false);
    expect(measureLinesMm(artwork, 'boundary')).toBeCloseTo(2 * (220 + 320));
    expect(measureLinesMm(artwork, 'sewLine')).toBeCloseTo(2 * (200 + 300));
  });

  it('omits the sew line of one size among several', () => {
    const artwork = drawSizeArtwork(buildRectangle(), 0, 'cut', false, false);
    expect(listPaths(artwork, 'sewLine')).toEqual([]);
  });

  it('draws only the outline when the allowance is off', () => {
    const artwork = drawSizeArtwork(buildDartedPiece(), 0, 'sew', true, false);
    expect(artwork.lineSets.map(({ role }) => role)).toEqual(['boundary']);
  });
});

describe('an opened-out piece', () => {
  it('is twice as wide, with no allowance at the fold', () => {
    const { bounds } = drawOpenedOut(buildRectangle({ D: FOLD_EDGE }));
    expect([bounds.minXMm, bounds.maxXMm]).toEqual([expect.closeTo(-210), expect.closeTo(210)]);
  });

  it('has neither a cut line nor a sew line along the fold', () => {
    const artwork = drawOpenedOut(buildRectangle({ D: FOLD_EDGE }));
    expect(measureLinesMm(artwork, 'boundary')).toBeCloseTo(2 * (420 + 320));
    expect(measureLinesMm(artwork, 'sewLine')).toBeCloseTo(2 * (400 + 300));
  });

  it('has each notch on both halves', () => {
    const piece = buildShape('0,0 200,0 200,120 200,300 0,300', { C: buildNotch(), E: FOLD_EDGE });
    const starts = listPaths(drawOpenedOut(piece), 'notch').map(({ nodes }) => nodes[0]);
    expect(starts.map(toRoundedPair)).toEqual(parsePairs('210,120 -210,120'));
  });

  it('mirrors each size across its own fold', () => {
    const rule = buildRule(-5, 0);
    const piece = buildRectangle({ A: { rule }, D: { rule, ...FOLD_EDGE } });
    expect(drawOpenedOut(piece, 2).bounds.minXMm).toBeCloseTo(-230);
  });

  it('keeps a slit that continues the fold', () => {
    const piece = buildShape(
      '0,0 200,0 200,300 0,300 0,90',
      { D: FOLD_EDGE },
      { seamAllowanceMm: 0 },
    );
    expect(measureLinesMm(drawOpenedOut(piece), 'boundary')).toBeCloseTo(2 * (400 + 300 + 90));
  });

  it('has four quarters when its two folds are at a right angle', () => {
    const piece = buildShape('100,0 400,0 0,400 0,100', { A: FOLD_EDGE, C: FOLD_EDGE });
    const expectedLengthMm = 4 * (400 + 100) * Math.SQRT2;
    expect(measureLinesMm(drawOpenedOut(piece), 'sewLine')).toBeCloseTo(expectedLengthMm);
  });
});
