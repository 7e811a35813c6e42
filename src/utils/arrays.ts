/** The item at `index` modulo the length; `index` may be negative. */
export function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  return items[((index % items.length) + items.length) % items.length];
}

/** The indexes from `startIndex` up to but not including `endIndex`, wrapping at `length`. */
export function listCyclicIndexes(startIndex: number, endIndex: number, length: number): number[] {
  const count = (endIndex - startIndex + length) % length;
  return Array.from({ length: count }, (_, offset) => (startIndex + offset) % length);
}

export function insertItem<Item>(items: readonly Item[], index: number, item: Item): Item[] {
  return [...items.slice(0, index), item, ...items.slice(index)];
}

export function removeItem<Item>(items: readonly Item[], index: number): Item[] {
  return items.filter((_, itemIndex) => itemIndex !== index);
}

export function replaceItem<Item>(items: readonly Item[], index: number, item: Item): Item[] {
  return items.map((existingItem, itemIndex) => (itemIndex === index ? item : existingItem));
}

/** Replaces the record that has the id of `record`, or appends `record`. */
export function upsertRecord<Item extends { id: string }>(
  records: readonly Item[],
  record: Item,
): Item[] {
  const index = records.findIndex(({ id }) => id === record.id);
  return index === -1 ? [...records, record] : replaceItem(records, index, record);
}

/** A copy of `items` with `item` removed if it is present and added if it is not. */
export function toggleItem<Item>(items: ReadonlySet<Item>, item: Item): Set<Item> {
  const toggledItems = new Set(items);
  if (!toggledItems.delete(item)) toggledItems.add(item);
  return toggledItems;
}

export function sumBy<Item>(
  items: readonly Item[],
  getValue: (item: Item, index: number) => number,
): number {
  return items.reduce((sum, item, index) => sum + getValue(item, index), 0);
}

/** The first item with the lowest value, or undefined when no value is below `upperLimit`. */
export function findMinimumBy<Item>(
  items: readonly Item[],
  getValue: (item: Item) => number,
  upperLimit = Infinity,
): Item | undefined {
  let minimumItem: Item | undefined;
  let minimumValue = upperLimit;
  for (const item of items) {
    const value = getValue(item);
    if (value < minimumValue) {
      minimumItem = item;
      minimumValue = value;
    }
  }
  return minimumItem;
}

export function groupBy<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** The index of the interval of the ascending `values` that holds `value`, or of the nearest one. */
export function findIntervalIndex(values: readonly number[], value: number): number {
  let lowIndex = 0;
  let highIndex = values.length - 1;
  while (highIndex - lowIndex > 1) {
    const middleIndex = (lowIndex + highIndex) >> 1;
    if (values[middleIndex] <= value) lowIndex = middleIndex;
    else highIndex = middleIndex;
  }
  return lowIndex;
}

/** `Array.map` that returns `items` itself when `mapItem` replaces none of them. */
export function mapPreservingIdentity<Item>(
  items: readonly Item[],
  mapItem: (item: Item, index: number) => Item,
): readonly Item[] {
  const mappedItems = items.map(mapItem);
  return mappedItems.every((item, index) => item === items[index]) ? items : mappedItems;
}

export function sortAscending(values: Iterable<number>): number[] {
  return [...values].sort((first, second) => first - second);
}
