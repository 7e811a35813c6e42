import { useState } from 'react';

export interface Selection<Item> {
  readonly items: readonly Item[];
  readonly selectedItems: readonly Item[];
  isSelected(item: Item): boolean;
  setSelected(items: readonly Item[], isSelected: boolean): void;
}

/** A choice among `items` that starts with all but `unselectedIds`, and survives a new parse. */
export function useSelection<Item extends { id: string }>(
  items: readonly Item[],
  unselectedIds: readonly string[] = [],
): Selection<Item> {
  const [choicesById, setChoicesById] = useState<ReadonlyMap<string, boolean>>(new Map());
  const unselectedIdSet = new Set(unselectedIds);

  function isSelected({ id }: Item): boolean {
    return choicesById.get(id) ?? !unselectedIdSet.has(id);
  }

  function setSelected(changedItems: readonly Item[], choice: boolean): void {
    const newChoices = changedItems.map(({ id }) => [id, choice] as const);
    setChoicesById((choices) => new Map([...choices, ...newChoices]));
  }

  return { items, selectedItems: items.filter(isSelected), isSelected, setSelected };
}
