import { act, renderHook } from '@testing-library/react-native';

import { mapAsTask, type Task } from '@utils/task';

import { useTaskResult } from '../useTaskResult';

/** Longer than a time slice. */
const ITERATION_DURATION_MS = 1000;

function* createSlowTask(result: string): Task<string> {
  for (const fraction of [0.25, 0.75]) {
    jest.setSystemTime(Date.now() + ITERATION_DURATION_MS);
    yield fraction;
  }
  return result;
}

function renderTaskResult<Result>(createTask: () => Task<Result>) {
  return renderHook(useTaskResult<Result>, { initialProps: createTask });
}

async function runNextTimeSlice() {
  await act(async () => jest.runOnlyPendingTimers());
}

jest.useFakeTimers();

describe('useTaskResult', () => {
  it('has the result of a short task in the first render', async () => {
    const { result } = await renderTaskResult(() => mapAsTask([1, 2], (value) => 2 * value));

    expect(result.current).toEqual({ result: [2, 4], fraction: 1 });
  });

  it('reports the progress of a long task after each time slice', async () => {
    const { result } = await renderTaskResult(() => createSlowTask('first'));
    expect(result.current).toEqual({ result: null, fraction: 0.25 });

    await runNextTimeSlice();

    expect(result.current).toEqual({ result: null, fraction: 0.75 });
  });

  it('has the result of a long task after its last time slice', async () => {
    const { result } = await renderTaskResult(() => createSlowTask('first'));

    await runNextTimeSlice();
    await runNextTimeSlice();

    expect(result.current).toEqual({ result: 'first', fraction: 1 });
  });

  it('discards the result when createTask changes', async () => {
    const { result, rerender } = await renderTaskResult(() => createSlowTask('first'));
    await runNextTimeSlice();
    await runNextTimeSlice();

    await rerender(() => createSlowTask('second'));

    expect(result.current).toEqual({ result: null, fraction: 0.25 });
  });
});
