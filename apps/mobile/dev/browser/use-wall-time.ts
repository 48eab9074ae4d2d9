import { useSyncExternalStore } from 'react';
import type { Clock } from '../../src/platform/clock';
import { MINUTE_MS, SECOND_MS } from '../../src/utils/time';

function subscribeToSeconds(listener: () => void): () => void {
  const interval = setInterval(listener, SECOND_MS);
  return () => clearInterval(interval);
}

/** Returns the wall time, truncated to the minute. */
export function useWallTime(clock: Clock): Date {
  const minuteCount = useSyncExternalStore(subscribeToSeconds, () =>
    Math.floor(clock.getWallTime() / MINUTE_MS),
  );
  return new Date(minuteCount * MINUTE_MS);
}

/** Formats as a status bar does: in the locale's hour cycle, without AM or PM. */
export function formatClockTime(time: Date): string {
  return new Intl.DateTimeFormat(undefined, { timeStyle: 'short' })
    .formatToParts(time)
    .filter(({ type }) => type === 'hour' || type === 'minute')
    .map(({ value }) => value)
    .join(':');
}
