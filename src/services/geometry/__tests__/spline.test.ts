import { parsePositions, toRoundedPair } from '@test/shapeBuilders';

import { type ControlPair, fitNaturalSpline, fitPeriodicSpline } from '../spline';

const KNOTS = parsePositions('0,0 30,40 130,40 130,60');

function formatControls(controls: readonly ControlPair[]): string[] {
  return controls.map((pair) => pair.map(toRoundedPair).join(' '));
}

// The expected control points come from a separate solution for the second derivatives.
describe('fitNaturalSpline', () => {
  it('uses chord-length parameters and has no curvature at its ends', () => {
    expect(formatControls(fitNaturalSpline(KNOTS))).toEqual([
      '7.37,17.26 14.73,34.52',
      '60.54,50.97 122.69,14.84',
      '131.46,45.03 130.73,52.52',
    ]);
  });

  it('is a straight line through two knots', () => {
    expect(formatControls(fitNaturalSpline(parsePositions('0,0 30,60')))).toEqual(['10,20 20,40']);
  });

  it('stays finite when two knots coincide', () => {
    expect(
      formatControls(fitNaturalSpline(parsePositions('0,0 10,10 10,10 20,0'))).join(),
    ).not.toMatch(/NaN|Infinity/);
  });
});

describe('fitPeriodicSpline', () => {
  it('is smooth at every knot, the first included', () => {
    expect(formatControls(fitPeriodicSpline(KNOTS))).toEqual([
      '-0.73,7.13 12.2,31.43',
      '65.6,57.14 120.64,11.37',
      '131.87,45.73 131.92,54.43',
      '116.28,99.91 2.1,-20.42',
    ]);
  });
});
