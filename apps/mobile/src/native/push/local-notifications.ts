import notifee, { type Event, EventType } from '@notifee/react-native';
import { EventChannel } from '../../utils/event-channel';

export const MISSED_CALL_NOTIFICATION_ID = 'missed-call';

/** Created by NotificationChannels.kt. */
const MISSED_CALL_CHANNEL_ID = 'missed-calls';

export async function showMissedCall(text: string): Promise<void> {
  await notifee.displayNotification({
    id: MISSED_CALL_NOTIFICATION_ID,
    body: text,
    android: {
      channelId: MISSED_CALL_CHANNEL_ID,
      smallIcon: 'ic_notification',
      showTimestamp: true,
      pressAction: { id: 'default' },
    },
  });
}

/** Notifee needs its background handler to be registered while the bundle is evaluated. */
export function createTapChannel(): EventChannel {
  const taps = new EventChannel();
  function handleEvent({ type }: Event): void {
    if (type === EventType.PRESS) taps.emit();
  }
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent((event) => {
    handleEvent(event);
    return Promise.resolve();
  });
  return taps;
}
