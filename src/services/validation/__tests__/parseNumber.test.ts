import { INPUT_RANGE } from '../limits';
import { parseInteger, parseLength } from '../parseNumber';

const { coordinateMm, incrementMm, seamAllowanceMm, bodyMeasurementMm, step } = INPUT_RANGE;

describe('parseLength', () => {
  it.each([
    ['1,5', 1.5],
    ['-0,25', -0.25],
    [',5', 0.5],
    ['.5', 0.5],
    ['5.', 5],
    ['+5', 5],
    ['  7 ', 7],
    ['−3', -3],
    ['-0', 0],
    ['0,125', 0.125],
    ['1.200', 1.2],
    ['-5000', -5000],
  ])('reads "%s" as %d', (text, value) => {
    expect(parseLength(text, 'mm', coordinateMm)).toEqual({ value });
  });

  it.each([
    '12abc',
    '1e3',
    '0x10',
    '1.2.3',
    'Infinity',
    'NaN',
    '',
    '-',
    '.',
    '--1',
    '1 2',
    '1,2,3',
    '1/2',
  ])('rejects "%s"', (text) => {
    expect(parseLength(text, 'mm', coordinateMm)).toEqual({ error: 'Enter a number' });
  });

  it('rejects 1,200 where both readings are in range', () => {
    expect(parseLength('1,200', 'mm', coordinateMm)).toEqual({ error: 'Type 1200 or 1.2' });
  });

  it('reads 1,200 as 1.2 where 1200 is out of range', () => {
    expect(parseLength('1,200', 'mm', incrementMm)).toEqual({ value: 1.2 });
  });

  it('converts centimeters without a binary rounding error', () => {
    expect(parseLength('0,07', 'cm', coordinateMm)).toEqual({ value: 0.7 });
  });

  it.each([
    ['1 3/8', 34.925],
    ['-1 1/2', -38.1],
    ['−1 1/2', -38.1],
    ['1-1/2', 38.1],
    ['5/8', 15.875],
    ['⅝', 15.875],
    ['1½', 38.1],
    ['-¼', -6.35],
    ['0.375', 9.525],
  ])('reads "%s" inches as %d mm', (text, value) => {
    expect(parseLength(text, 'in', coordinateMm)).toEqual({ value });
  });

  it.each(['1/0', '1/', '/2', '1 2', '1.5/2', '1/2/3', '½½', '½5'])(
    'rejects "%s" inches',
    (text) => {
      expect(parseLength(text, 'in', coordinateMm)).toEqual({ error: 'Enter a number' });
    },
  );

  it.each([
    ['50.01', 'mm', seamAllowanceMm, 'Enter 0 to 50 mm'],
    ['11', 'cm', incrementMm, 'Enter −10 to 10 cm'],
    ['1.969', 'in', seamAllowanceMm, 'Enter 0 to 1.968 in'],
    ['0.039', 'in', bodyMeasurementMm, 'Enter 0.04 to 196.85 in'],
  ] as const)('answers %s %s with a range whose ends it accepts', (text, unit, range, error) => {
    expect(parseLength(text, unit, range)).toEqual({ error });
  });
});

describe('parseInteger', () => {
  it.each([
    ['-15', -15],
    ['+15', 15],
    ['2,0', 2],
  ])('reads "%s" as step %d', (text, value) => {
    expect(parseInteger(text, step)).toEqual({ value });
  });

  it.each(['1.5', '16', '-16', 'two'])('rejects the step "%s"', (text) => {
    expect(parseInteger(text, step)).toEqual({ error: 'Enter a whole number from −15 to 15' });
  });
});
