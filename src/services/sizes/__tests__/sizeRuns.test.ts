import { buildSizeRun, DEFAULT_RUN_RANGES, findSizeRunProblem, setRangeIndex } from '../sizeRuns';

const FIRST_THREE = { firstIndex: 0, baseIndex: 1, lastIndex: 2 };

describe('buildSizeRun', () => {
  it('keeps US sizes 00 and 0 apart', () => {
    const sizes = buildSizeRun('us', FIRST_THREE, () => ({ baseMm: null, incrementMm: null }));

    expect(sizes.map(({ name, step }) => [name, step])).toEqual([
      ['00', -1],
      ['0', 0],
      ['2', 1],
    ]);
  });

  it('does not read a blank increment as 0', () => {
    const sizes = buildSizeRun('uk', FIRST_THREE, () => ({ baseMm: 800, incrementMm: null }));

    expect(sizes.map((size) => size.bustMm)).toEqual([null, 800, null]);
  });
});

describe('findSizeRunProblem', () => {
  it('names a measurement that would not be positive', () => {
    const sizes = buildSizeRun('letters', DEFAULT_RUN_RANGES.letters, () => ({
      baseMm: 92,
      incrementMm: 50,
    }));

    expect(findSizeRunProblem(sizes)).toMatch(/^Bust would be zero or less in size XS/);
  });

  it('names a size that would be more than 15 steps from the base', () => {
    const sizes = buildSizeRun('uk', { firstIndex: 0, baseIndex: 0, lastIndex: 16 }, () => ({
      baseMm: null,
      incrementMm: null,
    }));

    expect(findSizeRunProblem(sizes)).toBe('36 would be at step +16. Steps run from −15 to 15.');
  });
});

describe('setRangeIndex', () => {
  it.each([
    ['firstIndex', 5, { firstIndex: 5, baseIndex: 5, lastIndex: 5 }],
    ['baseIndex', 4, { firstIndex: 0, baseIndex: 4, lastIndex: 4 }],
    ['lastIndex', 0, { firstIndex: 0, baseIndex: 0, lastIndex: 0 }],
  ])('keeps the order when %s becomes %d', (key, index, expectedRange) => {
    expect(setRangeIndex(FIRST_THREE, key, index)).toEqual(expectedRange);
  });
});
