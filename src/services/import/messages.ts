import { truncateText } from '@services/validation/names';
import { formatInteger, formatList } from '@utils/text';

const MAX_LISTED_COUNT = 6;
const MAX_QUOTED_LENGTH = 30;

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
