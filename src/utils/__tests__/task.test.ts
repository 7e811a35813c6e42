import { mapAsTask, runTaskAsync, runTaskSync, scaleProgress, TaskCanceledError } from '../task';

it('runTaskSync returns the result of the task', () => {
  expect(runTaskSync(mapAsTask([1, 2], (item) => 10 * item))).toEqual([10, 20]);
});

it('scaleProgress maps the fractions into a range', () => {
  expect([...scaleProgress(mapAsTask([1, 2], String), 0.5, 1)]).toEqual([0.75, 1]);
});

describe('runTaskAsync', () => {
  /** Advances the clock by `durationMs`. */
  const performWork = jest.fn((durationMs: number) => jest.setSystemTime(Date.now() + durationMs));

  beforeEach(() => {
    jest.useFakeTimers({ doNotFake: ['setTimeout'] });
    performWork.mockClear();
  });
  afterEach(() => jest.useRealTimers());

  it('reports progress once per time slice', async () => {
    const onProgress = jest.fn();
    await runTaskAsync(mapAsTask([30, 30, 30, 30, 30], performWork), {
      onProgress,
      isCanceled: () => false,
    });
    expect(onProgress.mock.calls).toEqual([[0.4], [0.8]]);
  });

  it('does no more work once it is canceled', async () => {
    const result = runTaskAsync(mapAsTask([60, 60], performWork), {
      onProgress: jest.fn(),
      isCanceled: () => true,
    });
    await expect(result).rejects.toThrow(TaskCanceledError);
    expect(performWork).toHaveBeenCalledTimes(1);
  });
});
