import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';
import { useChat } from '../../hooks';

/** Calls `onInterrupted` when a call begins or the app leaves the foreground. */
export function useInterruption(onInterrupted: () => void): void {
  const { interrupted } = useChat().attachments;
  const handleInterruption = useEffectEvent(onInterrupted);
  useEffect(() => interrupted.subscribe(() => handleInterruption()), [interrupted]);
}

/** A recorder or player that starts during a call takes the camera or the audio session from it. */
export function useIsInCall(): boolean {
  return useStore(useChat().calls.store, (state) => state.call !== null);
}
