import {
  formatLength,
  formatMeasuredDifference,
  formatMeasuredLength,
  formatSignedLength,
  formatStep,
} from '../formatLength';
import { findRoundLengthMm } from '../roundLengths';

it.each([
  [12.5, 'mm', '12.5'],
  [-3, 'mm', '−3'],
  [0.1 + 0.2, 'mm', '0.3'],
  [-0.001, 'mm', '0'],
  [12.5, 'cm', '1.25'],
  [0, 'in', '0'],
  [50.8, 'in', '2'],
  [34.925, 'in', '1 3/8'],
  [-38.1, 'in', '−1 1/2'],
  [0.79375, 'in', '1/32'],
  [0.396875, 'in', '0.016'],
  [15.9, 'in', '0.626'],
] as const)('formatLength shows %d mm in %s as %s', (lengthMm, unit, expectedText) => {
  expect(formatLength(lengthMm, unit)).toBe(expectedText);
});

it.each([
  [860.555, 'mm', '860.6'],
  [860, 'mm', '860.0'],
  [860.555, 'cm', '86.06'],
  [860.555, 'in', '33.880'],
] as const)('formatMeasuredLength shows %d mm in %s as %s', (lengthMm, unit, expectedText) => {
  expect(formatMeasuredLength(lengthMm, unit)).toBe(expectedText);
});

it.each([
  [5.04, '+5.0'],
  [-4.96, '−5.0'],
  [-0.04, '0.0'],
  [0.04, '0.0'],
  [-0, '0.0'],
])('formatMeasuredDifference shows %d as %s', (differenceMm, expectedText) => {
  expect(formatMeasuredDifference(differenceMm, 'mm')).toBe(expectedText);
});

it('formatSignedLength signs every length but zero', () => {
  expect([-3.175, 0, 3.175].map((lengthMm) => formatSignedLength(lengthMm, 'in'))).toEqual([
    '−1/8',
    '0',
    '+1/8',
  ]);
});

it('formatStep signs every step but the base', () => {
  expect([-10, 0, 10].map(formatStep)).toEqual(['−10', '0', '+10']);
});

it.each([
  [37, 'mm', 50],
  [50, 'cm', 50],
  [37, 'in', 50.8],
] as const)('findRoundLengthMm rounds %d mm up in %s to %d mm', (minMm, unit, expectedMm) => {
  expect(findRoundLengthMm(minMm, unit)).toBe(expectedMm);
});
