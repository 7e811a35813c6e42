import { useEffect, useMemo, useState } from 'react';

import { runTimeSlice, type Task } from '@utils/task';

export interface TaskProgress<Result> {
  /** Null until the task has finished. */
  readonly result: Result | null;
  readonly fraction: number;
}

interface TaskState<Result> {
  readonly task: Task<Result>;
  readonly iteration: IteratorResult<number, Result>;
}

/**
 * Computes a value for rendering. The first time slice runs during the render, so a small or cached
 * result shows at once; the rest runs between frames. Memoize `createTask`: a new one starts over.
 */
export function useTaskResult<Result>(createTask: () => Task<Result>): TaskProgress<Result> {
  const initialState = useMemo((): TaskState<Result> => {
    const task = createTask();
    return { task, iteration: runTimeSlice(task) };
  }, [createTask]);
  const [laterState, setLaterState] = useState<TaskState<Result> | null>(null);
  const { task, iteration } = laterState?.task === initialState.task ? laterState : initialState;

  useEffect(() => {
    if (iteration.done) return undefined;
    const timeout = setTimeout(() => setLaterState({ task, iteration: runTimeSlice(task) }), 0);
    return () => clearTimeout(timeout);
  }, [task, iteration]);

  return iteration.done
    ? { result: iteration.value, fraction: 1 }
    : { result: null, fraction: iteration.value };
}
