const MAX_LISTED_COUNT = 6;
const MAX_QUOTED_LENGTH = 30;

/** "1 piece", "2 pieces", "2,000 characters". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}

/** Groups thousands with commas. */
export function formatInteger(value: number): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** "A", "A and B", "A, B and C". */
export function formatList(items: readonly string[]): string {
  if (items.length <= 1) return items.join('');
  return `${items.slice(0, -1).join(', ')} and ${items[items.length - 1]}`;
}

/** Joins the non-empty parts of a caption with middle dots. */
export function joinCaption(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Counts code points, so that a character outside the basic plane counts once. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

export function truncateText(text: string, maxLength: number): string {
  return Array.from(text).slice(0, maxLength).join('').trimEnd();
}

/** "A, B and C", or the first few and "and 12 more". */
export function formatShortList(items: readonly string[]): string {
  if (items.length <= MAX_LISTED_COUNT) return formatList(items);
  const listedItems = items.slice(0, MAX_LISTED_COUNT - 1);
  return formatList([...listedItems, `${formatInteger(items.length - listedItems.length)} more`]);
}

/** The sentence "`subject`: A, B and C.", or no sentence when there are no `items`. */
export function describeItems(subject: string, items: readonly string[]): string[] {
  return items.length === 0 ? [] : [`${subject}: ${formatShortList(items)}.`];
}

/** The start of `text` on one line, for a message or a label. */
export function abbreviateText(text: string): string {
  const line = text.slice(0, 2 * MAX_QUOTED_LENGTH).replace(/\s+/g, ' ');
  return line.length > MAX_QUOTED_LENGTH ? `${truncateText(line, MAX_QUOTED_LENGTH)}…` : line;
}
