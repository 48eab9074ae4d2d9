import LockOpen from 'lucide-react-native/icons/lock-open';
import type { ReactElement, ReactNode } from 'react';
import type { Clock } from '../../src/platform/clock';
import { formatClockTime, useWallTime } from './use-wall-time';

interface LockScreenProps {
  clock: Clock;
  onUnlock: () => void;
  /** Notifications. */
  children?: ReactNode;
}

export function LockScreen({ clock, onUnlock, children }: LockScreenProps): ReactElement {
  const time = useWallTime(clock);
  return (
    <section className="lock-screen" aria-label="Lock screen">
      <p>
        {time.toLocaleDateString(undefined, { weekday: 'long', month: 'long', day: 'numeric' })}
      </p>
      <time>{formatClockTime(time)}</time>
      <div className="lock-screen-notifications">{children}</div>
      <button type="button" onClick={onUnlock}>
        <LockOpen size={18} />
        Unlock
      </button>
    </section>
  );
}
