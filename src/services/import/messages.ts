import { formatInteger, formatList } from '@utils/text';

const MAX_LISTED_COUNT = 6;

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
