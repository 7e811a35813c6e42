import { buildRange, buildRectanglePiece } from '@test/checkBuilders';

import { computeSpanLengthMm, createSpan, reverseSpan } from '../spans';

const piece = buildRectanglePiece();

describe('computeSpanLengthMm', () => {
  it.each([
    ['straight', 500],
    ['horizontal', 300],
    ['vertical', 400],
    ['outline', 700],
  ] as const)('measures a %s span across a 300 x 400 rectangle as %d', (kind, expectedMm) => {
    expect(computeSpanLengthMm(piece, { ...buildRange(piece, 'C', 'A'), kind }, 0)).toBe(
      expectedMm,
    );
  });
});

describe('createSpan', () => {
  it('takes the shorter direction along the outline', () => {
    const span = createSpan(piece, buildRange(piece, 'B', 'A'), 'outline');

    expect(computeSpanLengthMm(piece, span, 0)).toBe(300);
  });

  it('keeps the order of the ends of a straight span', () => {
    const range = buildRange(piece, 'B', 'A');

    expect(createSpan(piece, range, 'straight')).toEqual({ ...range, kind: 'straight' });
  });
});

describe('reverseSpan', () => {
  it('covers the rest of the outline', () => {
    const span = reverseSpan({ ...buildRange(piece, 'A', 'B'), kind: 'outline' });

    expect(computeSpanLengthMm(piece, span, 0)).toBe(1100);
  });
});
