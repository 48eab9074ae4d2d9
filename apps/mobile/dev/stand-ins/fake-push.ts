import { createStore } from 'zustand/vanilla';
import type { Platform } from '../../src/platform';
import type { DeliverySetting, Push, PushPayload } from '../../src/platform/push';
import { EventChannel } from '../../src/utils/event-channel';
import type { Unsubscribe } from '../../src/utils/store';
import type { FakeCallUi } from './fake-call-ui';
import { FetchPushStream, type StreamEvent, type StreamOptions } from './fetch-push-stream';

type NotificationId = 'message' | 'missedCall';

interface FakePushState {
  isConnected: boolean;
  /** The text of each posted notification. */
  notifications: Partial<Record<NotificationId, string>>;
}

interface FakePushOptions extends StreamOptions, Pick<Platform, 'appState' | 'permissions'> {
  callUi: FakeCallUi;
}

/** An Android phone's side of push: it receives the server's real events, with or without the app. */
export class FakePush implements Push {
  readonly store = createStore<FakePushState>(() => ({ isConnected: false, notifications: {} }));
  readonly transport: FetchPushStream;
  readonly receivedEvents: StreamEvent[] = [];
  deliverySettings: Partial<Record<DeliverySetting, boolean>> = {
    batteryExemption: false,
    fullScreenCalls: true,
  };

  private readonly payloadReceived = new EventChannel<PushPayload>();
  private readonly notificationTapped = new EventChannel();

  constructor(private readonly options: FakePushOptions) {
    this.transport = new FetchPushStream(options, {
      onConnectionChange: (isConnected) => this.store.setState({ isConnected }),
      onEvent: (event) => this.receiveEvent(event),
    });
  }

  /** Public so that a test can inject an event, such as a late ring. */
  async receiveEvent(event: StreamEvent): Promise<void> {
    const { callUi, appState } = this.options;
    if (event.type === 'ring') callUi.reportRing(event);
    else if (event.type === 'cancel') callUi.cancelRing(event.callId);
    else if (appState.getState().status === 'background') {
      await this.postNotification('message', event.text);
    }
    this.receivedEvents.push(event);
    this.payloadReceived.emit(event);
  }

  tapNotification(): void {
    this.notificationTapped.emit();
  }

  subscribeToPayloads(listener: (payload: PushPayload) => void): Unsubscribe {
    return this.payloadReceived.subscribe(listener);
  }

  subscribeToTaps(listener: () => void): Unsubscribe {
    return this.notificationTapped.subscribe(listener);
  }

  showMissedCall(text: string): Promise<void> {
    return this.postNotification('missedCall', text);
  }

  clearNotifications(): Promise<void> {
    this.store.setState({ notifications: {} });
    return Promise.resolve();
  }

  getDeliverySettings(): Promise<Partial<Record<DeliverySetting, boolean>>> {
    return Promise.resolve(this.deliverySettings);
  }

  /** The user grants the setting. The app reads it when it next comes to the foreground. */
  openDeliverySetting(setting: DeliverySetting): Promise<void> {
    this.deliverySettings = { ...this.deliverySettings, [setting]: true };
    return Promise.resolve();
  }

  private async postNotification(id: NotificationId, text: string): Promise<void> {
    if ((await this.options.permissions.getStatus('notifications')) !== 'granted') return;
    this.store.setState(({ notifications }) => ({
      notifications: { ...notifications, [id]: text },
    }));
  }
}
