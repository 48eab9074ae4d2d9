import notifee from '@notifee/react-native';
import VoipPushNotification from 'react-native-voip-push-notification';
import { createStore } from 'zustand/vanilla';
import type { ApnsTransport, Push, PushPayload, PushToken } from '../../platform/push';
import { EventChannel } from '../../utils/event-channel';
import type { Spec as ApnsModule } from '../specs/NativeApnsIOS';
import { createTapChannel, showMissedCall } from './local-notifications';
import { parsePayload } from './payload';

function createTransport(apns: ApnsModule): ApnsTransport {
  const environment = apns.isSandbox() ? 'sandbox' : 'production';
  const tokens = createStore<Record<PushToken['type'], PushToken | null>>(() => ({
    alert: null,
    voip: null,
  }));
  function setToken(type: PushToken['type'], token: string): void {
    // The VoIP library reports an empty token when it is asked before PushKit has issued one.
    if (token !== '') tokens.setState({ [type]: { type, token, environment } });
  }

  apns.onToken((token) => setToken('alert', token));
  apns.requestToken();
  VoipPushNotification.addEventListener('register', (token) => setToken('voip', token));
  VoipPushNotification.registerVoipToken();
  return { type: 'apns', tokens };
}

export function createApnsPush(apns: ApnsModule): Push {
  const taps = createTapChannel();
  const payloads = new EventChannel<PushPayload>();
  VoipPushNotification.addEventListener('notification', (value) => {
    const payload = parsePayload(value);
    if (payload) payloads.emit(payload);
  });

  return {
    transport: createTransport(apns),
    subscribeToPayloads: (listener) => payloads.subscribe(listener),
    subscribeToTaps: (listener) => taps.subscribe(listener),
    showMissedCall,
    clearNotifications: () => notifee.cancelDisplayedNotifications(),
    getDeliverySettings: () => Promise.resolve({}),
    openDeliverySetting: (setting) => Promise.reject(new Error(`iOS has no setting ${setting}`)),
  };
}
