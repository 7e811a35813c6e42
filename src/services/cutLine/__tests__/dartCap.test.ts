import type { Piece } from '@app-types/style';
import {
  buildCurvedEdge,
  buildShape,
  DART_TIP,
  FOLD_EDGE,
  formatCutLine,
  parsePositions,
  reverseOutline,
  toRoundedPair,
} from '@test/shapeBuilders';

import { computeCapApex } from '../dartCap';

/** A dart 20 wide and 120 deep in the top edge. */
const DARTED_OUTLINE = '0,0 90,0 100,120 110,0 200,0 200,300 0,300';
const DART = { startIndex: 1, tipIndex: 2, endIndex: 3 };
/** Each half of the cap rises at twice the leg's angle, atan(10 / 120). */
const CAPPED_CUT_LINE = '-10,-10 89.17,-10 100,-11.82 110.83,-10 210,-10 210,310 -10,310';

describe('computeCapApex', () => {
  it('lies on the seam once the dart is folded', () => {
    // Folding turns the center line by twice the leg's angle, where the seam is 121.68 from the tip.
    const piece = buildShape(DARTED_OUTLINE, { C: DART_TIP });
    expect(toRoundedPair(computeCapApex(piece, 0, DART))).toEqual([100, -1.68]);
  });

  it('reaches the farther of the two seams', () => {
    // The seam that rises 1 in 10 meets the turned center line 122.72 from the tip.
    const piece = buildShape('0,0 90,0 100,120 110,0 210,-10 200,300 0,300', { C: DART_TIP });
    expect(toRoundedPair(computeCapApex(piece, 0, DART))).toEqual([100, -2.72]);
  });
});

describe('the cut line at a dart', () => {
  it('caps the opening', () => {
    expect(formatCutLine(buildShape(DARTED_OUTLINE, { C: DART_TIP }))).toBe(CAPPED_CUT_LINE);
  });

  it('is the same for curved legs', () => {
    const piece = buildShape(DARTED_OUTLINE, {
      B: buildCurvedEdge([[92, 60]]),
      C: { ...DART_TIP, ...buildCurvedEdge([[108, 60]]) },
    });
    expect(formatCutLine(piece)).toBe(CAPPED_CUT_LINE);
  });

  it('is the same when the legs have points of their own', () => {
    const piece = buildShape('0,0 90,0 95,60 100,120 107,60 110,0 200,0 200,300 0,300', {
      D: DART_TIP,
    });
    expect(formatCutLine(piece)).toBe(CAPPED_CUT_LINE);
  });

  it.each([
    ['clockwise', (piece: Piece) => piece],
    ['counterclockwise', reverseOutline],
  ])('caps the half of a dart that is centered on a fold, %s', (_, orientPiece) => {
    const piece = buildShape('100,120 110,0 200,0 200,300 100,300', { A: DART_TIP, E: FOLD_EDGE });
    expect(formatCutLine(orientPiece(piece))).toBe('100,-11.82 110.83,-10 210,-10 210,310 100,310');
  });

  it('has an allowance across a dart that starts at the end of a fold', () => {
    const piece = buildShape('0,0 30,120 25,0 200,0 200,300 0,300', { B: DART_TIP, F: FOLD_EDGE });
    expect(formatCutLine(piece)).toBe('0,-10 210,-10 210,310 0,310');
  });

  it('enters a V whose tip is an ordinary corner', () => {
    const corners = parsePositions(
      formatCutLine(buildShape('0,0 50,0 100,120 150,0 200,0 200,300 0,300')),
    );
    expect(corners).toContainEqual({ xMm: 100, yMm: 94 });
  });

  it('treats a dart tip that points outward as a corner', () => {
    const outline = '0,0 90,0 100,-120 110,0 200,0 200,300 0,300';
    expect(formatCutLine(buildShape(outline, { C: DART_TIP }))).toBe(
      formatCutLine(buildShape(outline)),
    );
  });
});
