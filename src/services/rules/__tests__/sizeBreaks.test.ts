import { buildSize } from '@test/builders';

import { formatSizeBreakLabel, listFreeBreakSteps } from '../sizeBreaks';

const sizes = ['XS', 'S', 'M', 'L', 'XL', '2XL'].map((name, index) => buildSize(name, index - 2));

describe('formatSizeBreakLabel', () => {
  it.each([
    [3, 'Above XL'],
    [-2, 'Below S'],
    [9, 'Above step +8'],
  ])('labels fromStep %d "%s"', (fromStep, expectedLabel) => {
    expect(formatSizeBreakLabel(fromStep, sizes)).toBe(expectedLabel);
  });
});

describe('listFreeBreakSteps', () => {
  it('lists each step of the chart that has no break, except the base', () => {
    expect(listFreeBreakSteps(sizes, [{ fromStep: 2, dxPerStepMm: 0, dyPerStepMm: 0 }])).toEqual([
      -2, -1, 1, 3,
    ]);
  });
});
