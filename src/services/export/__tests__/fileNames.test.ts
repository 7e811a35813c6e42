import { buildStyle } from '@test/builders';

import { formatBackupFileStem, formatFileStem } from '../fileNames';

describe('formatFileStem', () => {
  it.each([
    ['Rev 1', 'Bodice'],
    ['Rev 2', 'Bodice Rev 2'],
    ['Rev 11', 'Bodice Rev 11'],
  ])('names %s "%s"', (revisionLabel, expectedStem) => {
    expect(formatFileStem(buildStyle({ revisionLabel }))).toBe(expectedStem);
  });

  it.each([...'/\\:*?"<>|#%\n\u007F'])('replaces %j', (character) => {
    expect(formatFileStem(buildStyle({ name: `A${character}B` }))).toBe('A-B');
  });

  it('keeps other Unicode', () => {
    expect(formatFileStem(buildStyle({ name: 'Été 着物 🧵' }))).toBe('Été 着物 🧵');
  });

  it('caps the stem at 120 bytes of whole characters and keeps the revision', () => {
    expect(formatFileStem(buildStyle({ name: '🧵'.repeat(80), revisionLabel: 'Rev 2' }))).toBe(
      `${'🧵'.repeat(28)} Rev 2`,
    );
  });
});

it('formatBackupFileStem has the local date', () => {
  expect(formatBackupFileStem(new Date(2027, 0, 9, 23, 30))).toBe('Sizerun backup 2027-01-09');
});
