import { useEffect, useState } from 'react';
import { SECOND_MS } from '../utils/time';
import { Timer } from '../utils/timer';
import { useServices } from './use-services';

/** Returns the phone's wall time, and renders again every `intervalMs` and on a return to the app. */
export function useNow(intervalMs: number = SECOND_MS): number {
  const { clock, appState } = useServices().platform;
  const [now, setNow] = useState(() => clock.getWallTime());

  useEffect(() => {
    const timer = new Timer(clock, updateTime);
    function updateTime(): void {
      setNow(clock.getWallTime());
      timer.start(intervalMs);
    }
    timer.start(intervalMs);
    const unsubscribe = appState.subscribe(updateTime);
    return () => {
      timer.stop();
      unsubscribe();
    };
  }, [clock, appState, intervalMs]);

  return now;
}
