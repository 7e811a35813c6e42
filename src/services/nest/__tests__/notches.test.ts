import type { LineKind } from '@app-types/grading';
import type { Piece } from '@app-types/style';
import { formatCompoundPathData } from '@services/geometry/pathData';
import { loadExampleStyle } from '@services/styleFile/example';
import { buildRule } from '@test/builders';
import { measureMaxDistanceMm } from '@test/referenceGeometry';
import {
  buildHemEdge,
  buildNotch,
  buildRectangle,
  buildShape,
  DART_TIP,
  FOLD_EDGE,
  reverseOutline,
  SMOOTH,
  toRoundedPair,
} from '@test/shapeBuilders';

import { gradeNotches } from '../notches';
import { drawBoundary, drawPiece } from '../pieceDrawing';

/** B is in the middle of the top edge. */
const OUTLINE = '0,0 100,0 200,0 200,300 0,300';
const NOTCH = buildNotch();

function formatNotches(piece: Piece, lineKind: LineKind, step = 0): string {
  return formatCompoundPathData(drawPiece(piece, step, lineKind).notches);
}

function getCutLinePosition(piece: Piece) {
  return toRoundedPair(gradeNotches(piece, 0, 'cut')[0].position);
}

describe('a notch on the sew line', () => {
  it('is normal to the outline and points inward', () => {
    expect(formatNotches(buildShape(OUTLINE, { B: NOTCH }), 'sew')).toBe('M100 0 L100 6');
  });

  it('points inward on a counterclockwise outline', () => {
    expect(formatNotches(reverseOutline(buildShape(OUTLINE, { B: NOTCH })), 'sew')).toBe(
      'M100 0 L100 6',
    );
  });

  it('is normal to a curve', () => {
    const piece = buildShape('0,0 100,-40 200,0 200,300 0,300', { B: { ...NOTCH, ...SMOOTH } });
    expect(formatNotches(piece, 'sew')).toBe('M100 -40 L100 -34');
  });

  it('moves with its point in each size', () => {
    expect(
      formatNotches(buildShape(OUTLINE, { B: { ...NOTCH, rule: buildRule(4, 0) } }), 'sew', -2),
    ).toBe('M92 0 L92 6');
  });

  it('has two lines when it is double', () => {
    expect(formatNotches(buildShape(OUTLINE, { B: buildNotch('double') }), 'sew')).toBe(
      'M103 0 L103 6 M97 0 L97 6',
    );
  });
});

describe('a notch on the cut line', () => {
  it('is carried out along its normal', () => {
    expect(formatNotches(buildShape(OUTLINE, { B: NOTCH }), 'cut')).toBe('M100 -10 L100 -4');
  });

  it('stops short of the sew line in a narrow allowance', () => {
    expect(formatNotches(buildShape(OUTLINE, { B: NOTCH }, { seamAllowanceMm: 4 }), 'cut')).toBe(
      'M100 -4 L100 -1',
    );
  });

  it('is carried along a fold that ends at it', () => {
    expect(
      getCutLinePosition(buildRectangle({ C: buildHemEdge(40), D: { ...NOTCH, ...FOLD_EDGE } })),
    ).toEqual([0, 340]);
  });

  it('is carried along the fold at a V neck', () => {
    expect(
      getCutLinePosition(buildShape('0,120 50,0 200,0 200,300 0,300', { A: NOTCH, E: FOLD_EDGE })),
    ).toEqual([0, 94]);
  });

  it('keeps its height where a seam continues the line of a fold', () => {
    expect(
      getCutLinePosition(buildShape('0,0 200,0 200,300 0,300 0,100', { D: FOLD_EDGE, E: NOTCH })),
    ).toEqual([-10, 100]);
  });

  it('stays in the middle of a fold', () => {
    const piece = buildShape('0,0 200,0 200,300 0,300 0,100', {
      D: FOLD_EDGE,
      E: { ...NOTCH, ...FOLD_EDGE },
    });
    expect(formatNotches(piece, 'cut')).toBe('M0 100 L6 100');
  });

  it('marks the hem line at the corner of a hem', () => {
    const piece = buildRectangle({ C: { ...NOTCH, ...buildHemEdge(40) }, D: NOTCH });
    expect(formatNotches(piece, 'cut')).toBe('M210 300 L204 300 M-10 300 L-4 300');
  });

  it('continues the leg of a dart', () => {
    const piece = buildShape('0,0 90,0 100,120 110,0 200,0 200,300 0,300', {
      B: NOTCH,
      C: DART_TIP,
    });
    expect(getCutLinePosition(piece)).toEqual([89.17, -10]);
  });

  it('reaches the cut line at the bottom of a deep V', () => {
    expect(
      getCutLinePosition(buildShape('0,0 50,0 100,120 150,0 200,0 200,300 0,300', { C: NOTCH })),
    ).toEqual([100, 94]);
  });

  it('stays on the sew line inside a slit that the allowance fills', () => {
    const piece = buildShape('0,0 97,0 97,60 97,120 103,120 103,0 200,0 200,300 0,300', {
      C: NOTCH,
    });
    expect(getCutLinePosition(piece)).toEqual([97, 60]);
  });

  const { pieces, sizes } = loadExampleStyle();

  it.each(pieces)("lies on the cut line of the example's $name in every size", (piece) => {
    for (const { step } of sizes) {
      const positions = gradeNotches(piece, step, 'cut').map((notch) => notch.position);
      expect(measureMaxDistanceMm(positions, drawBoundary(piece, step, 'cut').nodes)).toBeCloseTo(
        0,
        1,
      );
    }
  });
});
