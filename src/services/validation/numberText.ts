const SIGN_PATTERN = /^\s*[+\-−]/;
const NEGATIVE_PATTERN = /^\s*[-−]/;
const FRACTIONAL_PART_PATTERN = /\s*(\d+\/\d*|[.,]\d*|[¼-¾⅐-⅞])?\s*$/;

export function isNegativeText(text: string): boolean {
  return NEGATIVE_PATTERN.test(text);
}

/** Sets the sign of a number that is being typed, and leaves the rest of `text` as it is. */
export function setTextSign(text: string, isNegative: boolean): string {
  return (isNegative ? '-' : '') + text.replace(SIGN_PATTERN, '').trimStart();
}

/** Replaces the fractional part of typed inches: "1" or "1 1/4" with "3/8" gives "1 3/8". */
export function setTextFraction(text: string, fraction: string): string {
  const wholePart = setTextSign(text, false).replace(FRACTIONAL_PART_PATTERN, '');
  const magnitude = wholePart === '' || wholePart === '0' ? fraction : `${wholePart} ${fraction}`;
  return setTextSign(magnitude, isNegativeText(text));
}
