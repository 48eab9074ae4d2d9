import { beforeEach, describe, expect, it, vi } from 'vitest';
import { RetryingTask } from './retrying-task';

const clock = {
  setTimer(callback, delayMs) {
    const timeout = setTimeout(callback, delayMs);
    return () => clearTimeout(timeout);
  },
};

function createFailingTask() {
  const work = vi.fn().mockRejectedValue(new Error('unreachable'));
  return { work, task: new RetryingTask('test', clock, work) };
}

beforeEach(() => {
  vi.useFakeTimers();
  vi.spyOn(console, 'warn').mockReturnValue();
  return () => vi.useRealTimers();
});

describe('RetryingTask', () => {
  it('serves all requests during a run with one more run', async () => {
    const work = vi.fn(() => new Promise((resolve) => setTimeout(resolve, 10)));
    const task = new RetryingTask('test', clock, work);
    task.requestRun();
    await vi.advanceTimersByTimeAsync(5);

    task.requestRun();
    task.requestRun();
    await vi.runAllTimersAsync();

    expect(work).toHaveBeenCalledTimes(2);
  });

  it('doubles the delay between failed runs', async () => {
    const { work, task } = createFailingTask();
    await task.runNow();
    await vi.advanceTimersByTimeAsync(500 + 1000 + 1999);
    expect(work).toHaveBeenCalledTimes(3);
  });

  it('keeps the backoff on requestRun', async () => {
    const { work, task } = createFailingTask();
    await task.runNow();
    task.requestRun();
    await vi.advanceTimersByTimeAsync(499);
    expect(work).toHaveBeenCalledTimes(1);
  });

  it('ends the backoff on runNow', async () => {
    const { work, task } = createFailingTask();
    await task.runNow();
    await task.runNow();
    expect(work).toHaveBeenCalledTimes(2);
  });

  it('does not retry after stop', async () => {
    const { work, task } = createFailingTask();
    await task.runNow();
    task.stop();
    await vi.runAllTimersAsync();
    expect(work).toHaveBeenCalledTimes(1);
  });
});
