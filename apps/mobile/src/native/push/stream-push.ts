import notifee from '@notifee/react-native';
import { Platform } from 'react-native';
import { canUseFullScreenIntent, openSettings } from 'react-native-permissions';
import type { Push, PushPayload } from '../../platform/push';
import { EventChannel } from '../../utils/event-channel';
import type { Spec as PushStreamModule } from '../specs/NativePushStreamAndroid';
import {
  createTapChannel,
  MISSED_CALL_NOTIFICATION_ID,
  showMissedCall,
} from './local-notifications';
import { parsePayload } from './payload';

/** From this API level, the user can revoke full-screen notifications. */
const FULL_SCREEN_SETTING_API_LEVEL = 34;

export function createStreamPush(stream: PushStreamModule): Push {
  const taps = createTapChannel();
  const payloads = new EventChannel<PushPayload>();
  stream.onNotificationTap(() => taps.emit());
  stream.onPayload((json) => {
    const payload = parsePayload(JSON.parse(json));
    if (payload) payloads.emit(payload);
  });
  stream.startEvents();

  return {
    transport: {
      type: 'stream',
      startStream: ({ url, token }) => stream.startStream(url, token),
      stopStream: () => stream.stopStream(),
    },
    subscribeToPayloads: (listener) => payloads.subscribe(listener),
    subscribeToTaps: (listener) => taps.subscribe(listener),
    showMissedCall,

    clearNotifications() {
      stream.clearMessageNotification();
      return notifee.cancelDisplayedNotification(MISSED_CALL_NOTIFICATION_ID);
    },

    async getDeliverySettings() {
      const batteryExemption = await stream.isBatteryExempt();
      if (Number(Platform.Version) < FULL_SCREEN_SETTING_API_LEVEL) return { batteryExemption };
      return { batteryExemption, fullScreenCalls: await canUseFullScreenIntent() };
    },

    openDeliverySetting: (setting) =>
      setting === 'batteryExemption'
        ? stream.requestBatteryExemption()
        : openSettings('fullscreen'),
  };
}
