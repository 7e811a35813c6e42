import type { Path } from '@app-types/geometry';
import { measureMaxDistanceMm } from '@test/referenceGeometry';
import { parsePositions, toPosition } from '@test/shapeBuilders';

import { formatCoordinate, formatPathData } from '../pathData';
import {
  computePathBounds,
  computePathLengthMm,
  computePathSignedArea,
  flattenPath,
  transformPath,
} from '../paths';
import { findSignificantIndexes } from '../simplify';

/** y = x * x / 90, for x from -90 to 90. */
const PARABOLA: Path = {
  nodes: [
    { xMm: -90, yMm: 90, controlsToNext: [toPosition([-30, -30]), toPosition([30, -30])] },
    { xMm: 90, yMm: 90 },
  ],
  isClosed: false,
};
const TRIANGLE = parsePositions('0,0 30,0 30,40');

describe('computePathLengthMm', () => {
  it.each([
    [true, 120],
    [false, 70],
  ])('sums straight segments when isClosed is %s', (isClosed, expectedMm) => {
    expect(computePathLengthMm({ nodes: TRIANGLE, isClosed })).toBe(expectedMm);
  });

  it('gives the arc length of a parabola', () => {
    expect(computePathLengthMm(PARABOLA)).toBeCloseTo(90 * Math.sqrt(5) + 45 * Math.asinh(2), 1);
  });
});

it('flattenPath stays within 0.05 mm of the curve', () => {
  const samples = Array.from({ length: 181 }, (_, index) =>
    toPosition([index - 90, (index - 90) ** 2 / 90]),
  );
  expect(measureMaxDistanceMm(samples, flattenPath(PARABOLA).vertices)).toBeLessThanOrEqual(0.05);
});

it('computePathBounds follows the curve, not its control points', () => {
  expect(computePathBounds(PARABOLA).minYMm).toBeCloseTo(0, 1);
});

it('transformPath also moves the control points', () => {
  const path = transformPath(PARABOLA, ({ xMm, yMm }) => ({ xMm: xMm / 10, yMm: -yMm }));
  expect(formatPathData(path)).toBe('M-9 -90 C-3 30 3 30 9 -90');
});

it('findSignificantIndexes drops only the vertices within the tolerance', () => {
  expect(findSignificantIndexes(parsePositions('0,0 50,0.05 100,0 100.2,50 100,100'), 0.1)).toEqual(
    [0, 2, 3, 4],
  );
});

describe('formatPathData', () => {
  it('applies the translation and closes with Z', () => {
    expect(formatPathData({ nodes: TRIANGLE, isClosed: true }, toPosition([1.5, -2]))).toBe(
      'M1.5 -2 L31.5 -2 L31.5 38 Z',
    );
  });

  it('writes a curved closing segment before Z', () => {
    expect(formatPathData({ nodes: [...PARABOLA.nodes].reverse(), isClosed: true })).toBe(
      'M90 90 L-90 90 C-30 -30 30 -30 90 90 Z',
    );
  });

  it('is empty for a path without nodes', () => {
    expect(formatPathData({ nodes: [], isClosed: true })).toBe('');
  });
});

it.each([
  [0, '0'],
  [-0.001, '0'],
  [1e-7, '0'],
  [0.07, '0.07'],
  [-0.5, '-0.5'],
  [-3, '-3'],
  [-12.346, '-12.35'],
  [99.999, '100'],
  [1234567.1, '1234567.1'],
])('formatCoordinate writes %d as %s', (valueMm, expectedText) => {
  expect(formatCoordinate(valueMm)).toBe(expectedText);
});

it('computePathSignedArea gives a parabolic arch two thirds of the area of its bounds', () => {
  const controlsToNext = [
    { xMm: 110, yMm: -100 },
    { xMm: 210, yMm: -100 },
  ] as const;
  const nodes = [
    { xMm: 10, yMm: 20, controlsToNext },
    { xMm: 310, yMm: 20 },
  ];
  expect(computePathSignedArea({ nodes, isClosed: true })).toBeCloseTo((2 / 3) * 300 * 90, 6);
});
