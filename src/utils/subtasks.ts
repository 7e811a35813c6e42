import { scaleProgress, type Task } from './task';

/** `Array.map` as a task in which each item is a task with an equal share of the progress. */
export function* mapSubtasks<Item, Result>(
  items: readonly Item[],
  createTask: (item: Item, index: number) => Task<Result>,
): Task<Result[]> {
  const results: Result[] = [];
  for (const [index, item] of items.entries()) {
    const task = createTask(item, index);
    results.push(yield* scaleProgress(task, index / items.length, (index + 1) / items.length));
  }
  return results;
}
