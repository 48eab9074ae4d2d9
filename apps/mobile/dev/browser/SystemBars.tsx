import BatteryFull from 'lucide-react-native/icons/battery-full';
import Plane from 'lucide-react-native/icons/plane';
import Signal from 'lucide-react-native/icons/signal';
import Wifi from 'lucide-react-native/icons/wifi';
import type { ReactElement } from 'react';
import type { Clock } from '../../src/platform/clock';
import { formatClockTime, useWallTime } from './use-wall-time';

interface SystemBarsProps {
  clock: Clock;
  isOffline: boolean;
}

export function SystemBars({ clock, isOffline }: SystemBarsProps): ReactElement {
  const time = useWallTime(clock);
  return (
    <div className="system-bars" aria-hidden>
      <div className="status-bar">
        <time>{formatClockTime(time)}</time>
        {isOffline ? (
          <Plane size={16} />
        ) : (
          <>
            <Signal size={16} />
            <Wifi size={16} />
          </>
        )}
        <BatteryFull size={21} />
      </div>
      <div className="home-bar" />
    </div>
  );
}
