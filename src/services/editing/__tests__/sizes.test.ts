import { buildSize } from '@test/builders';

import { proposeStep } from '../sizes';

describe('proposeStep', () => {
  it.each([
    [0, []],
    [0, [-1, 1]],
    [2, [-1, 0, 1, 3]],
    [-1, Array.from({ length: 16 }, (_, step) => step)],
  ])('is %d after the steps %j', (expectedStep, steps) => {
    expect(proposeStep(steps.map((step) => buildSize(String(step), step)))).toBe(expectedStep);
  });
});
