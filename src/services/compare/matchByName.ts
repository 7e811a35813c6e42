import type { NameMatch } from '@app-types/comparison';
import { getNameKey } from '@services/validation/names';

/** Pairs records by name, ignoring case, in the order of `afterItems` and then the removed ones. */
export function matchByName<Item extends { name: string }>(
  beforeItems: readonly Item[],
  afterItems: readonly Item[],
): NameMatch<Item>[] {
  const unmatchedItems = new Map(beforeItems.map((item) => [getNameKey(item.name), item]));
  const matches = afterItems.map((after): NameMatch<Item> => {
    const key = getNameKey(after.name);
    const before = unmatchedItems.get(key) ?? null;
    unmatchedItems.delete(key);
    return { name: after.name, before, after };
  });
  unmatchedItems.forEach((before) => matches.push({ name: before.name, before, after: null }));
  return matches;
}
