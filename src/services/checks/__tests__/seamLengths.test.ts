import type { SeamPair } from '@app-types/style';
import { loadExampleStyle } from '@services/styleFile/example';
import { addWaistSeam, buildRange, buildSkirtStyle } from '@test/checkBuilders';
import exampleLengths from '@test/fixtures/exampleLengths.json';

import { computeSeamLengths, computeSideLengthMm } from '../seamLengths';

type ExpectedLengths = Record<string, Record<string, { sideA: number; sideB: number }>>;

function listFlaggedNames(overrides: Partial<SeamPair>) {
  const tree = addWaistSeam(buildSkirtStyle(), overrides);
  return computeSeamLengths(tree, tree.seamPairs[0])
    .filter(({ isFlagged }) => isFlagged)
    .map(({ size }) => size.name);
}

describe('computeSeamLengths', () => {
  it('is within 0.1 mm of all 126 reference lengths of the example', () => {
    const example = loadExampleStyle();
    const expectedLengths: ExpectedLengths = exampleLengths.seamLengthMm;

    const errorsMm = example.seamPairs.flatMap((seamPair) =>
      computeSeamLengths(example, seamPair).flatMap(({ size, sideAMm, sideBMm }) => {
        const { sideA, sideB } = expectedLengths[seamPair.name][size.name];
        return [Math.abs(sideAMm - sideA), Math.abs(sideBMm - sideB)];
      }),
    );

    expect(errorsMm).toHaveLength(126);
    expect(Math.max(...errorsMm)).toBeLessThan(0.1);
  });

  it('subtracts side A from side B', () => {
    const tree = addWaistSeam(buildSkirtStyle());

    const lengths = computeSeamLengths(tree, tree.seamPairs[0]);

    expect(lengths.map(({ differenceMm }) => differenceMm)).toEqual([-10, 0, 10]);
  });

  it('flags a difference on either side of the tolerance', () => {
    expect(listFlaggedNames({ toleranceMm: 9.9 })).toEqual(['S', 'L']);
  });

  it('centers the tolerance on the ease', () => {
    expect(listFlaggedNames({ easeMm: 10 })).toEqual(['S', 'M']);
  });

  it('accepts a difference that equals the tolerance', () => {
    expect(listFlaggedNames({ toleranceMm: 10 })).toEqual([]);
  });

  it('accepts an excess that is too small to display', () => {
    expect(listFlaggedNames({ toleranceMm: 9.96 })).toEqual([]);
  });
});

describe('computeSideLengthMm', () => {
  const tree = buildSkirtStyle();
  const [front, back] = tree.pieces;

  it('skips a dart inside a range', () => {
    expect(computeSideLengthMm(tree, [buildRange(front, 'A', 'E')], 0)).toBe(300);
  });

  it('measures a dart leg when the range ends at the tip', () => {
    expect(computeSideLengthMm(tree, [buildRange(front, 'B', 'C')], 0)).toBe(50);
  });

  it('follows the outline past its last point', () => {
    expect(computeSideLengthMm(tree, [buildRange(back, 'D', 'B')], 0)).toBe(700);
  });

  it('adds the ranges of several pieces', () => {
    const ranges = [buildRange(front, 'A', 'B'), buildRange(back, 'A', 'B')];

    expect(computeSideLengthMm(tree, ranges, 1)).toBe(410);
  });
});
