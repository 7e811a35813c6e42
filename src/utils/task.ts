/** Long synchronous work as a generator that yields its completed fraction, from 0 to 1. */
export type Task<Result> = Generator<number, Result, void>;

export interface TaskObserver {
  onProgress(fraction: number): void;
  isCanceled(): boolean;
}

export class TaskCanceledError extends Error {}

/** A task releases the JavaScript thread at its first yield after this time. */
const TIME_SLICE_MS = 50;

export function runTaskSync<Result>(task: Task<Result>): Result {
  let iteration = task.next();
  while (!iteration.done) {
    iteration = task.next();
  }
  return iteration.value;
}

/** Advances `task` until it ends or one time slice has passed. */
export function runTimeSlice<Result>(task: Task<Result>): IteratorResult<number, Result> {
  const deadlineMs = Date.now() + TIME_SLICE_MS;
  let iteration = task.next();
  while (!iteration.done && Date.now() < deadlineMs) {
    iteration = task.next();
  }
  return iteration;
}

/** Runs `task` in time slices, so that the screen can paint and handle touches between them. */
export async function runTaskAsync<Result>(
  task: Task<Result>,
  observer: TaskObserver,
): Promise<Result> {
  let iteration = runTimeSlice(task);
  while (!iteration.done) {
    observer.onProgress(iteration.value);
    await new Promise((resolve) => setTimeout(resolve, 0));
    if (observer.isCanceled()) {
      throw new TaskCanceledError(`Task canceled at fraction ${iteration.value}`);
    }
    iteration = runTimeSlice(task);
  }
  return iteration.value;
}

/** `Array.map` as a task that yields after each item. */
export function* mapAsTask<Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item, index: number) => Result,
): Task<Result[]> {
  const results: Result[] = [];
  for (const [index, item] of items.entries()) {
    results.push(mapItem(item, index));
    yield results.length / items.length;
  }
  return results;
}

/** Runs `task` as the part of a larger task between two of that task's fractions. */
export function* scaleProgress<Result>(
  task: Task<Result>,
  startFraction: number,
  endFraction: number,
): Task<Result> {
  let iteration = task.next();
  while (!iteration.done) {
    yield startFraction + iteration.value * (endFraction - startFraction);
    iteration = task.next();
  }
  return iteration.value;
}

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
