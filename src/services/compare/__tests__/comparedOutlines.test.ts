import { buildSize, buildTriangleStyle } from '@test/builders';

import { findComparedSteps } from '../comparedOutlines';

describe('findComparedSteps', () => {
  const { sizes } = buildTriangleStyle();

  it('uses the step that the size of the same name has in the other style', () => {
    expect(findComparedSteps(sizes, buildSize('L', 0))).toEqual({
      before: 1,
      after: 0,
      isSizeUnmatched: false,
    });
  });

  it('uses the same step when the other style has no size of that name', () => {
    expect(findComparedSteps(sizes, buildSize('XL', 2))).toEqual({
      before: 2,
      after: 2,
      isSizeUnmatched: true,
    });
  });

  it('uses the base step without a size', () => {
    expect(findComparedSteps(sizes, undefined)).toMatchObject({ before: 0, after: 0 });
  });
});
