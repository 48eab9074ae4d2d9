import type { ReadonlyStore, Unsubscribe } from '../utils/store';

export interface PushToken {
  type: 'alert' | 'voip';
  /** Hexadecimal. */
  token: string;
  environment: 'sandbox' | 'production';
}

/** iOS. The system issues each token some time after launch, and can replace it. */
export interface ApnsTransport {
  type: 'apns';
  tokens: ReadonlyStore<Record<PushToken['type'], PushToken | null>>;
}

export interface StreamCredentials {
  url: string;
  /** A bearer token that authorizes the stream only. */
  token: string;
}

/** Android. A foreground service holds a connection to the server, also while the app is closed. */
export interface StreamTransport {
  type: 'stream';
  /** Does nothing when the stream already runs with the same `credentials`. */
  startStream(credentials: StreamCredentials): Promise<void>;
  stopStream(): Promise<void>;
}

export type PushPayload =
  | { type: 'message' }
  | { type: 'ring'; callId: string; kind: 'voice' | 'video' }
  | { type: 'cancel'; callId: string };

/** Android's special permissions, each of which is granted on a page of the system settings. */
export type DeliverySetting = 'batteryExemption' | 'fullScreenCalls';

/**
 * The phone itself posts "New message" (unless the app is in the foreground) and starts the ring,
 * before any JavaScript runs.
 */
export interface Push {
  transport: ApnsTransport | StreamTransport;
  subscribeToPayloads(listener: (payload: PushPayload) => void): Unsubscribe;
  /** Reports taps on a notification while the app runs. A launch opens the chat anyway. */
  subscribeToTaps(listener: () => void): Unsubscribe;
  showMissedCall(text: string): Promise<void>;
  /** Removes the message and missed call notifications. Ongoing notifications stay. */
  clearNotifications(): Promise<void>;
  /** Whether each setting is granted. A setting that this phone does not have is absent. */
  getDeliverySettings(): Promise<Partial<Record<DeliverySetting, boolean>>>;
  openDeliverySetting(setting: DeliverySetting): Promise<void>;
}
