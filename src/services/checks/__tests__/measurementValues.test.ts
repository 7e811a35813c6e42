import type { Measurement } from '@app-types/style';
import { loadExampleStyle } from '@services/styleFile/example';
import { addWidthMeasurement, buildSkirtStyle, setHips } from '@test/checkBuilders';

import { computeMeasurementValues } from '../measurementValues';

function measureWidth(hipsMm: (number | null)[], overrides: Partial<Measurement> = {}) {
  const tree = addWidthMeasurement(setHips(buildSkirtStyle(), hipsMm), {
    chartColumn: 'hipMm',
    ...overrides,
  });
  return computeMeasurementValues(tree, tree.measurements[0]);
}

describe('computeMeasurementValues', () => {
  it.each([
    ['Finished bust', 80],
    ['Finished waist', 40],
    ['Finished hip', 50],
  ])('gives the example’s %s an ease within 2 mm of %d in every size', (name, expectedMm) => {
    const example = loadExampleStyle();
    const measurement = example.measurements.find((item) => item.name === name)!;

    const errorsMm = computeMeasurementValues(example, measurement).map(({ easeMm }) =>
      Math.abs(easeMm! - expectedMm),
    );

    expect(errorsMm).toHaveLength(7);
    expect(Math.max(...errorsMm)).toBeLessThan(2);
  });

  it('multiplies the sum of the spans', () => {
    const values = measureWidth([null, null, null], { multiplier: 4 });

    expect(values.map(({ finishedMm }) => finishedMm)).toEqual([1160, 1200, 1240]);
  });

  it('flags only an ease that drifts from the base size’s by more than the tolerance', () => {
    expect(measureWidth([245, 250, 254], { toleranceMm: 5 })).toMatchObject([
      { easeMm: 45, isFlagged: false },
      { easeMm: 50, isFlagged: false },
      { easeMm: 56, isFlagged: true },
    ]);
  });

  it('has no ease without a linked column', () => {
    const values = measureWidth([240, 250, 260], { chartColumn: null });

    expect(values.map(({ easeMm }) => easeMm)).toEqual([null, null, null]);
  });

  it('does not flag a size that has no chart value', () => {
    expect(measureWidth([null, 250, 260])[0]).toMatchObject({ easeMm: null, isFlagged: false });
  });

  it('has no drift when the base size has no chart value', () => {
    expect(measureWidth([100, null, 260]).map(({ driftMm }) => driftMm)).toEqual([
      null,
      null,
      null,
    ]);
  });
});
