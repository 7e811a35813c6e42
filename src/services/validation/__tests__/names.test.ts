import { createUniqueName, formatLetterName, matchesQuery, proposePointName } from '../names';

describe('createUniqueName', () => {
  it('takes the first free number, ignoring case', () => {
    expect(createUniqueName('Front', ['front', 'FRONT 2'])).toBe('Front 3');
  });

  it('shortens the name to make room for the number', () => {
    expect(createUniqueName('Sleeve', ['Sleeve'], 6)).toBe('Slee 2');
  });
});

it('formatLetterName counts like spreadsheet columns', () => {
  expect([0, 25, 26, 701, 702].map(formatLetterName)).toEqual(['A', 'Z', 'AA', 'ZZ', 'AAA']);
});

it('proposePointName fills the first gap', () => {
  expect(proposePointName(['a', 'C', 'Neck'])).toBe('B');
});

it('matchesQuery ignores case and outer spaces', () => {
  expect(matchesQuery('Pencil skirt', ' SKI ')).toBe(true);
});
