import { buildPiece, buildRule, buildSize, buildStyleTree } from '@test/builders';

import { listChartAdvice } from '../chartAdvice';

const SIZE_NAMES_BY_STEP: Record<number, string> = {
  [-2]: 'XS',
  [-1]: 'S',
  0: 'M',
  1: 'L',
  2: 'XL',
  3: '2XL',
};

/** `busts` are in mm from step -2 upward; undefined omits the size and null leaves its bust blank. */
function getAdvice(busts: (number | null | undefined)[], breakSteps: number[] = []) {
  const sizes = busts.flatMap((bustMm, index) =>
    bustMm === undefined ? [] : buildSize(SIZE_NAMES_BY_STEP[index - 2], index - 2, { bustMm }),
  );
  const breaks = breakSteps.map((fromStep) => ({ fromStep, dxPerStepMm: 15, dyPerStepMm: 0 }));
  const pieces = [buildPiece([[0, 0, { rule: buildRule(12.5, 0, { breaks }) }]])];
  return listChartAdvice(buildStyleTree({ sizes, pieces }), 'mm');
}

describe('advice on step gaps', () => {
  it('names the missing step', () => {
    expect(getAdvice([800, 850, 900, undefined, 1000])).toMatchObject([
      {
        title: 'Gap between M and XL',
        message: 'No size is at step +1, so these two are graded 2 steps apart.',
      },
    ]);
  });

  it('names a range of missing steps', () => {
    expect(getAdvice([800, undefined, undefined, 950])[0].message).toContain('steps −1 to 0');
  });
});

describe('advice on falling values', () => {
  it('flags a falling value once, and not as a change of increment', () => {
    expect(getAdvice([800, 850, 900, 95, 1000])).toMatchObject([
      { title: 'Bust falls at L', message: 'The size chart has 900 mm in M and 95 mm in L.' },
    ]);
  });

  it('accepts a constant column', () => {
    expect(getAdvice([900, 900, 900])).toEqual([]);
  });

  it('ignores sizes that share a step', () => {
    const sizes = [buildSize('M', 0, { bustMm: 900 }), buildSize('S', 0, { bustMm: 850 })];

    expect(listChartAdvice(buildStyleTree({ sizes }), 'mm')).toEqual([]);
  });
});

describe('advice on changes of increment', () => {
  const CHANGE_AT_XL = [800, 850, 900, 950, 1010, 1070];
  const CHANGE_AT_XS = [810, 850, 900, 950];

  it('names the first size that the new increment reaches', () => {
    expect(getAdvice(CHANGE_AT_XL)).toMatchObject([
      {
        title: 'Bust changes increment at XL',
        message:
          'The size chart goes from 50 to 60 mm per step, but no rule has a size break there.',
      },
    ]);
  });

  it('describes a change below the base size in the direction away from it', () => {
    expect(getAdvice(CHANGE_AT_XS)).toMatchObject([
      {
        title: 'Bust changes increment at XS',
        message: expect.stringContaining('from 50 to 40 mm'),
      },
    ]);
  });

  it('accepts a change above the base size that has a size break', () => {
    expect(getAdvice(CHANGE_AT_XL, [2])).toEqual([]);
  });

  it('accepts a change below the base size that has a size break', () => {
    expect(getAdvice(CHANGE_AT_XS, [-2])).toEqual([]);
  });

  it.each([-1, 1])('accepts a change at the base size with a size break at step %d', (step) => {
    expect(getAdvice([820, 860, 900, 950, 1000], [step])).toEqual([]);
  });

  it.each([1, 3])('flags a change at step 2 when the size break is at step %d', (step) => {
    expect(getAdvice(CHANGE_AT_XL, [step])).toHaveLength(1);
  });

  it('divides the increment over a size that has no value', () => {
    expect(getAdvice([800, 850, null, 950, 1000])).toEqual([]);
  });

  it('ignores the rounding of a converted chart', () => {
    expect(getAdvice([812.8, 844.6, 876.3, 908.1])).toEqual([]);
  });
});
