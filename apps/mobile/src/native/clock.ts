import type { Clock } from '../platform/clock';

/** A React Native global that its type definitions omit. */
declare const performance: { now(): number };

/** `setTimeout` fires at once when its delay does not fit in a signed 32-bit integer. */
const MAX_TIMEOUT_MS = 2 ** 31 - 1;

function setTimer(callback: () => void, delayMs: number): () => void {
  let timeoutId: ReturnType<typeof setTimeout>;
  function scheduleTimeout(remainingMs: number): void {
    timeoutId =
      remainingMs > MAX_TIMEOUT_MS
        ? setTimeout(scheduleTimeout, MAX_TIMEOUT_MS, remainingMs - MAX_TIMEOUT_MS)
        : setTimeout(callback, remainingMs);
  }
  scheduleTimeout(delayMs);
  return () => {
    clearTimeout(timeoutId);
  };
}

export function createClock(): Clock {
  return {
    getWallTime: () => Date.now(),
    getMonotonicTime: () => performance.now(),
    setTimer,
    waitUntilIdle: () =>
      new Promise((resolve) => {
        requestIdleCallback(() => {
          resolve();
        });
      }),
  };
}
