import { truncateText } from '@utils/text';

import { MAX_TEXT_LENGTH } from './limits';

const LETTER_COUNT = 26;
const FIRST_LETTER_CODE = 'A'.charCodeAt(0);

/** On iOS, expo-sqlite ends a string at its first null character, and would lose the rest. */
export function removeNullCharacters(text: string): string {
  return text.replaceAll('\0', '');
}

export function normalizeName(text: string): string {
  return removeNullCharacters(text).trim().normalize('NFC');
}

/** Two names are duplicates when their keys are equal. */
export function getNameKey(name: string): string {
  return normalizeName(name).toLowerCase();
}

export function matchesQuery(text: string, query: string): boolean {
  return getNameKey(text).includes(getNameKey(query));
}

/** Returns `name`, or "name 2", "name 3" and so on: the first that is not in `existingNames`. */
export function createUniqueName(
  name: string,
  existingNames: readonly string[],
  maxLength: number = MAX_TEXT_LENGTH.name,
): string {
  const existingKeys = new Set(existingNames.map(getNameKey));
  const baseName = normalizeName(name);
  let candidate = truncateText(baseName, maxLength);
  for (let number = 2; existingKeys.has(getNameKey(candidate)); number += 1) {
    const suffix = ` ${number}`;
    candidate = truncateText(baseName, maxLength - suffix.length) + suffix;
  }
  return candidate;
}

/** 0 is "A", 25 is "Z" and 26 is "AA". */
export function formatLetterName(index: number): string {
  const letter = String.fromCharCode(FIRST_LETTER_CODE + (index % LETTER_COUNT));
  if (index < LETTER_COUNT) return letter;
  return formatLetterName(Math.floor(index / LETTER_COUNT) - 1) + letter;
}

/** The first of A, B, C and so on that is not in `existingNames`. */
export function proposePointName(existingNames: readonly string[]): string {
  const existingKeys = new Set(existingNames.map(getNameKey));
  let index = 0;
  while (existingKeys.has(getNameKey(formatLetterName(index)))) index += 1;
  return formatLetterName(index);
}
