import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { AdjustableClock } from './adjustable-clock';

beforeEach(() => {
  vi.useFakeTimers();
});
afterEach(() => {
  vi.useRealTimers();
});

test('advance fires the due timers in the order of due time', () => {
  const clock = new AdjustableClock();
  const firedDelays = [];
  for (const delayMs of [300, 100, 900]) clock.setTimer(() => firedDelays.push(delayMs), delayMs);

  clock.advance(500);

  expect(firedDelays).toEqual([100, 300]);
});

test('advance shortens the remaining delay of a later timer', () => {
  const clock = new AdjustableClock();
  const callback = vi.fn();
  clock.setTimer(callback, 900);

  clock.advance(500);
  vi.advanceTimersByTime(400);

  expect(callback).toHaveBeenCalledOnce();
});

test('a timer that an earlier callback cancels does not fire', () => {
  const clock = new AdjustableClock();
  const callback = vi.fn();
  clock.setTimer(clock.setTimer(callback, 200), 100);

  clock.advance(500);

  expect(callback).not.toHaveBeenCalled();
});

test('shiftWallTime leaves monotonic time unchanged', () => {
  const clock = new AdjustableClock();
  const monotonicTime = clock.getMonotonicTime();

  clock.shiftWallTime(-500);

  expect(clock.getWallTime()).toBe(Date.now() - 500);
  expect(clock.getMonotonicTime()).toBe(monotonicTime);
});
