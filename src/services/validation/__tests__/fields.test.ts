import * as fc from 'fast-check';

import {
  createIntegerField,
  createLengthField,
  createNameField,
  createOptionalLengthField,
  createTextField,
  type Field,
} from '../fields';
import { INPUT_RANGE } from '../limits';

function getError(field: Field<string, unknown>, text: string): string | undefined {
  return field.schema.safeParse(text).error?.issues[0].message;
}

describe('a name field', () => {
  it('trims and normalizes to NFC', () => {
    expect(createNameField('').schema.parse('  Cafe\u0301 ')).toBe('Caf\u00E9');
  });

  it('requires more than white space', () => {
    expect(getError(createNameField(''), ' \t')).toBe('Enter a name');
  });

  it('rejects a name in use, ignoring case and normalization', () => {
    expect(getError(createNameField('', { otherNames: ['Caf\u00E9'] }), 'CAFE\u0301')).toBe(
      'This name is already in use',
    );
  });

  it('takes 0 and 00 as different names', () => {
    expect(createNameField('', { otherNames: ['0'] }).schema.parse('00')).toBe('00');
  });

  it.each([
    [80, undefined],
    [81, 'Use at most 80 characters'],
  ])('counts %d emoji as that many characters', (count, expectedError) => {
    expect(getError(createNameField(''), '🧵'.repeat(count))).toBe(expectedError);
  });

  it('takes a shorter limit', () => {
    expect(getError(createNameField('', { maxLength: 20 }), 'x'.repeat(21))).toBe(
      'Use at most 20 characters',
    );
  });
});

describe('a text field', () => {
  it('names its limit', () => {
    expect(getError(createTextField('', 2000), 'x'.repeat(2001))).toBe(
      'Use at most 2,000 characters',
    );
  });

  it('drops a null character, at which storage would end the text', () => {
    expect(createTextField('', 2000).schema.parse('Ease\0 the cap')).toBe('Ease the cap');
  });
});

describe('a numeric field', () => {
  it('reads a blank as null when it is optional', () => {
    expect(
      createOptionalLengthField(10, 'mm', INPUT_RANGE.seamAllowanceMm).schema.parse(' '),
    ).toBeNull();
  });

  it.each([
    ['a length that was cleared', createLengthField(10, 'mm', INPUT_RANGE.coordinateMm)],
    ['a length that was never set', createLengthField(null, 'mm', INPUT_RANGE.coordinateMm)],
    ['an integer', createIntegerField(0, INPUT_RANGE.step)],
  ])('requires %s', (_, field) => {
    expect(getError(field, '')).toBe('Required');
  });

  it('shows a length as the user would type it', () => {
    expect(createLengthField(-38.1, 'in', INPUT_RANGE.coordinateMm).initialInput).toBe('-1 1/2');
  });

  it('keeps any stored value exactly while its text is untouched, in any unit', () => {
    const lengthsMm = fc.double({ min: -1e6, max: 1e6, noNaN: true });
    const property = fc.property(lengthsMm, fc.constantFrom('mm', 'cm', 'in'), (lengthMm, unit) => {
      const { schema, initialInput } = createLengthField(lengthMm, unit, INPUT_RANGE.incrementMm);
      expect(schema.parse(initialInput)).toBe(lengthMm);
    });
    fc.assert(property, { seed: 1 });
  });

  it('applies the range once an imported value is edited', () => {
    expect(getError(createLengthField(150, 'mm', INPUT_RANGE.incrementMm), '151')).toBe(
      'Enter −100 to 100 mm',
    );
  });
});
