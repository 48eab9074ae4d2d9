import { useChat, useNow } from '../../hooks';

/** Returns the time on the clock that stamps messages, and renders again every `intervalMs`. */
export function useServerTime(intervalMs: number): number {
  useNow(intervalMs);
  return useChat().conversation.serverClock.getTime();
}
