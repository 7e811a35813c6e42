import { z } from 'zod';

import type { LengthUnit } from '@app-types/settings';
import { formatLength, MINUS_SIGN } from '@services/units/formatLength';
import { countCharacters, formatCount } from '@utils/text';

import { MAX_TEXT_LENGTH, type NumberRange } from './limits';
import { getNameKey, normalizeName, removeNullCharacters } from './names';
import { type ParsedNumber, parseInteger, parseLength, parseNumber } from './parseNumber';

/** One form field: what it shows at first, and how its input becomes a stored value. */
export interface Field<Input, Value> {
  readonly initialInput: Input;
  readonly schema: z.ZodType<Value, Input>;
}

export type FormFields = Record<string, Field<unknown, unknown>>;

export type FormInputs<Fields extends FormFields> = {
  [Name in keyof Fields]: Fields[Name]['initialInput'];
};

export type FormValues<Fields extends FormFields> = {
  [Name in keyof Fields]: z.output<Fields[Name]['schema']>;
};

const REQUIRED = 'Required';

interface NameFieldOptions {
  /** Names that the value must differ from, ignoring case. */
  readonly otherNames?: readonly string[];
  readonly maxLength?: number;
}

export function createNameField(
  initialName: string,
  { otherNames = [], maxLength = MAX_TEXT_LENGTH.name }: NameFieldOptions = {},
): Field<string, string> {
  const schema = z
    .string()
    .transform(normalizeName)
    .pipe(createTextSchema(maxLength).min(1, 'Enter a name'))
    .refine(
      (name) => !otherNames.map(getNameKey).includes(getNameKey(name)),
      'This name is already in use',
    );
  return { initialInput: initialName, schema };
}

export function createTextField(initialText: string, maxLength: number): Field<string, string> {
  return { initialInput: initialText, schema: createTextSchema(maxLength) };
}

export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .overwrite(removeNullCharacters)
    .refine(
      (text) => text.length <= maxLength || countCharacters(text) <= maxLength,
      `Use at most ${formatCount(maxLength, 'character')}`,
    );
}

/** A field whose control can only produce valid values, such as a switch or a picker. */
export function createChoiceField<Value>(initialValue: Value): Field<Value, Value> {
  return { initialInput: initialValue, schema: z.custom<Value>() };
}

export function createIntegerField(
  initialValue: number,
  range: NumberRange,
): Field<string, number> {
  return requireValue(
    createNumericField(initialValue, String(initialValue), (text) => parseInteger(text, range)),
  );
}

export function createNumberField(initialValue: number, range: NumberRange): Field<string, number> {
  return requireValue(
    createNumericField(initialValue, String(initialValue), (text) => parseNumber(text, range)),
  );
}

export function createLengthField(
  initialMm: number | null,
  unit: LengthUnit,
  rangeMm: NumberRange,
): Field<string, number> {
  return requireValue(createOptionalLengthField(initialMm, unit, rangeMm));
}

/** A blank is null. */
export function createOptionalLengthField(
  initialMm: number | null,
  unit: LengthUnit,
  rangeMm: NumberRange,
): Field<string, number | null> {
  const initialText = initialMm === null ? '' : formatLengthInput(initialMm, unit);
  return createNumericField(initialMm, initialText, (text) => parseLength(text, unit, rangeMm));
}

/** A length as a user would type it. */
function formatLengthInput(lengthMm: number, unit: LengthUnit): string {
  return formatLength(lengthMm, unit).replace(MINUS_SIGN, '-');
}

/** Unchanged text gives `initialValue` exactly, although it may be rounded or out of range. */
function createNumericField(
  initialValue: number | null,
  initialText: string,
  parseText: (text: string) => ParsedNumber,
): Field<string, number | null> {
  const schema = z.string().transform((text, context) => {
    if (text === initialText) return initialValue;
    if (text.trim() === '') return null;
    const parsed = parseText(text);
    if ('value' in parsed) return parsed.value;
    context.addIssue(parsed.error);
    return z.NEVER;
  });
  return { initialInput: initialText, schema };
}

function requireValue(field: Field<string, number | null>): Field<string, number> {
  return { ...field, schema: field.schema.pipe(z.number(REQUIRED)) };
}
