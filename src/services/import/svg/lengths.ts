export const MM_PER_PIXEL = 25.4 / 96;

const MM_PER_PHYSICAL_UNIT = new Map([
  ['mm', 1],
  ['cm', 10],
  ['in', 25.4],
  ['pt', 25.4 / 72],
  ['pc', 25.4 / 6],
  ['q', 0.25],
]);
const NUMBER_PATTERN = /[+-]?(?:\d+(?:\.\d*)?|\.\d+)(?:e[+-]?\d+)?/gi;
const LENGTH_PATTERN = new RegExp(`^\\s*(${NUMBER_PATTERN.source})\\s*([a-z]+|%)?\\s*$`, 'i');

export interface Length {
  readonly value: number;
  /** In lower case; empty for a plain number. */
  readonly unit: string;
  /** Undefined unless the unit is physical. */
  readonly mmPerUnit: number | undefined;
}

export function parseLength(text = ''): Length | null {
  const match = LENGTH_PATTERN.exec(text);
  if (!match) return null;
  const unit = match[2]?.toLowerCase() ?? '';
  return { value: Number(match[1]), unit, mmPerUnit: MM_PER_PHYSICAL_UNIT.get(unit) };
}

/** In user units, or undefined when `text` is no length. A percentage refers to `referenceLength`. */
export function resolveLength(
  text: string | undefined,
  referenceLength: number,
): number | undefined {
  const length = parseLength(text);
  if (!length) return undefined;
  if (length.unit === '%') return (length.value / 100) * referenceLength;
  return length.mmPerUnit === undefined
    ? length.value
    : (length.value * length.mmPerUnit) / MM_PER_PIXEL;
}

export function parseNumberList(text = ''): number[] {
  return text.match(NUMBER_PATTERN)?.map(Number) ?? [];
}
