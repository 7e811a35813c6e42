import { flattenOutline } from '@services/grading/outline';
import { loadExampleStyle } from '@services/styleFile/example';
import { measureMinDepthMm } from '@test/referenceGeometry';
import {
  buildHemEdge,
  buildRectangle,
  FOLD_EDGE,
  parsePairs,
  toPosition,
} from '@test/shapeBuilders';

import { findLabelArea } from '../labelArea';
import { formatAllowanceNote, formatCutInstruction } from '../pieceLabel';

describe('formatCutInstruction', () => {
  it.each([
    [2, false, 'Cut 2'],
    [1, true, 'Cut 1 (mirrored)'],
    [2, true, 'Cut 2 (1 pair)'],
    [3, true, 'Cut 3 (1 pair + 1)'],
    [4, true, 'Cut 4 (2 pairs)'],
  ])(
    'describes a quantity of %d with mirrored %s as "%s"',
    (cutQuantity, mirrored, expectedText) => {
      expect(formatCutInstruction(buildRectangle({}, { cutQuantity, mirrored }))).toBe(
        expectedText,
      );
    },
  );

  it('mentions a fold', () => {
    expect(formatCutInstruction(buildRectangle({ D: FOLD_EDGE }))).toBe('Cut 1 on fold');
  });
});

it.each([
  ['10 mm allowance not included', buildRectangle(), 'sew'],
  ['10 mm allowance included', buildRectangle({ D: FOLD_EDGE }), 'cut'],
  ['10 to 40 mm allowance included', buildRectangle({ C: buildHemEdge(40) }), 'cut'],
  ['No seam allowance', buildRectangle({}, { seamAllowanceMm: 0 }), 'cut'],
  ['Seam allowance included', buildRectangle({}, { isAllowanceIncluded: true }), 'sew'],
] as const)('formatAllowanceNote gives "%s"', (expectedText, piece, lineKind) => {
  expect(formatAllowanceNote(piece, lineKind, 'mm')).toBe(expectedText);
});

describe('findLabelArea', () => {
  it('takes the wider side of the grainline', () => {
    const grainline = { start: toPosition([60, 10]), end: toPosition([60, 290]) };
    expect(findLabelArea(buildRectangle({}, { grainline }), 0)).toEqual({
      center: { xMm: 130, yMm: 150 },
      widthMm: 140,
      heightMm: 40,
    });
  });

  it.each(loadExampleStyle().pieces)("lies inside the example's $name", (piece) => {
    const { center, widthMm, heightMm } = findLabelArea(piece, 0);
    const corners = parsePairs('-1,-1 1,-1 1,1 -1,1').map(([xSign, ySign]) =>
      toPosition([center.xMm + (xSign * widthMm) / 2, center.yMm + (ySign * heightMm) / 2]),
    );
    expect(measureMinDepthMm(corners, flattenOutline(piece, 0).vertices)).toBeGreaterThan(-0.01);
  });
});
