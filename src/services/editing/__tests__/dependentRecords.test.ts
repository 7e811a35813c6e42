import { addWaistSeam, addWidthMeasurement, buildSkirtStyle } from '@test/checkBuilders';

import { describeDependentRecords, removeDependentRecords } from '../dependentRecords';

const tree = addWidthMeasurement(addWaistSeam(buildSkirtStyle()));
const [frontPointIds, backPointIds] = tree.pieces.map(({ points }) => points.map(({ id }) => id));

describe('removeDependentRecords', () => {
  it('removes only the seam that ends at the point', () => {
    expect(removeDependentRecords(tree, [backPointIds[1]])).toEqual({ ...tree, seamPairs: [] });
  });

  it('removes only the measurement that ends at the point', () => {
    expect(removeDependentRecords(tree, [backPointIds[2]])).toEqual({ ...tree, measurements: [] });
  });

  it('keeps a seam that only passes through the point', () => {
    expect(removeDependentRecords(tree, [frontPointIds[2]])).toEqual(tree);
  });
});

describe('describeDependentRecords', () => {
  it('is empty when no record depends on the points', () => {
    expect(describeDependentRecords(tree, [backPointIds[3]])).toBe('');
  });

  it('names the seam and the measurement', () => {
    expect(describeDependentRecords(tree, backPointIds)).toBe(
      'This also deletes the seam “Waist” and the measurement “Width”.',
    );
  });

  it('uses the plural for several seams', () => {
    expect(describeDependentRecords(addWaistSeam(tree, { name: 'Yoke' }), frontPointIds)).toBe(
      'This also deletes the seams “Waist” and “Yoke”.',
    );
  });
});
