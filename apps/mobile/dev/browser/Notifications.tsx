import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import logoUrl from './logo.svg';
import './notifications.css';
import type { PhoneControl } from './phone-control';

/** The app's notifications on the lock screen. A tap unlocks the phone and opens the app. */
export function Notifications({ control }: { control: PhoneControl }): ReactElement[] {
  const { push } = control.platform;
  const { notifications } = useStore(push.store);

  function handleTap(): void {
    control.device.setState({ isLocked: false, appStatus: 'active' });
    push.tapNotification();
    control.launchApp();
  }

  return Object.entries(notifications).map(([id, text]) => (
    <button key={id} type="button" className="notification" onClick={handleTap}>
      <img src={logoUrl} alt="" />
      <strong>Twonook</strong>
      <span dir="auto">{text}</span>
    </button>
  ));
}
