import { v4 as generateUuid } from 'uuid';
import { createStore } from 'zustand/vanilla';
import { hasErrorCode } from '../api/api-error';
import type { HttpClient } from '../api/http-client';
import type { Receiver } from '../messaging/receiving/receiver';
import type { CallKind, CallUiEvent } from '../platform/call-ui';
import type { SubscriptionService } from '../subscription/subscription-service';
import { logError } from '../utils/errors';
import { EventChannel } from '../utils/event-channel';
import { Mutex } from '../utils/mutex';
import { RetryingTask } from '../utils/retrying-task';
import { stopAll, type Unsubscribe } from '../utils/store';
import { SECOND_MS } from '../utils/time';
import { Timer } from '../utils/timer';
import { ActiveCall, type CallContext } from './active-call';
import { CallApi, type ServerCall } from './call-api';
import { syncCallHistory } from './call-history';
import { CallNotices } from './call-notices';
import { type CallState, canRedial, createCallState } from './call-state';
import { Signalling } from './signalling';

const ENDING_DISPLAY_MS = 2 * SECOND_MS;
const REDIAL_DISPLAY_MS = 15 * SECOND_MS;

interface CallServiceOptions extends Pick<CallContext, 'platform' | 'conversation' | 'socket'> {
  http: HttpClient;
  receiver: Receiver;
  subscription: SubscriptionService;
}

export interface CallServiceState {
  /** An ended call stays here while its ending is on screen. */
  call: ActiveCall | null;
  isMinimized: boolean;
}

/** Decides which call this phone is in, from the user, the server and the system call screen. */
export class CallService {
  readonly store = createStore<CallServiceState>(() => ({ call: null, isMinimized: false }));
  readonly notices: CallNotices;
  readonly subscriptionRequired = new EventChannel<CallKind>();
  readonly callMissed = new EventChannel();

  private readonly context: CallContext;
  private readonly refreshTask: RetryingTask;
  private readonly historyTask: RetryingTask;
  private readonly dismissTimer: Timer;
  private readonly subscriptions: Unsubscribe[];
  /** A response that was overtaken by a call's ending must not make it ring again. */
  private readonly endedCallIds = new Set<string>();
  /** Events for rings that the server has not confirmed yet. */
  private deferredEvents: CallUiEvent[] = [];

  constructor(private readonly options: CallServiceOptions) {
    const { platform, conversation, socket, http, receiver } = options;
    const { clock } = platform;
    const api = new CallApi(http, clock, (call) => this.handleCallUpdate(call));
    const signalling = new Signalling(conversation, receiver, clock);
    this.notices = new CallNotices(platform.permissions);
    this.context = {
      platform,
      conversation,
      socket,
      api,
      signalling,
      notices: this.notices,
      startMutex: new Mutex(),
    };
    this.refreshTask = new RetryingTask('refreshCall', clock, () => this.refreshCurrentCall());
    this.historyTask = new RetryingTask('syncCallHistory', clock, () => this.syncHistory());
    this.dismissTimer = new Timer(clock, () => this.dismissCall());
    this.subscriptions = [
      socket.connected.subscribe(() => void this.refreshTask.runNow()),
      socket.subscribeToEvent('call:changed', ({ call }) => this.handleCallUpdate(call)),
      platform.callUi.subscribe((event) => this.handleSystemEvent(event)),
      conversation.store.subscribe(() => {
        const call = this.findOpenCall();
        if (call && !this.checkPartnerKey()) call.endCall('failed');
      }),
    ];
    if (socket.isConnected) this.refreshTask.requestRun();
  }

  findOpenCall(): ActiveCall | null {
    const { call } = this.store.getState();
    return call?.state.phase === 'ended' ? null : call;
  }

  /**
   * Answers the partner's call if that is ringing. Never rejects: a refusal becomes a notice,
   * `subscriptionRequired` or the call's ending.
   */
  async startCall(kind: CallKind): Promise<void> {
    if (!this.findOpenCall() && !(await this.checkPreconditions(kind))) return;
    const openCall = this.findOpenCall();
    if (openCall) {
      this.setMinimized(false);
      return openCall.answerCall({ usesCamera: kind === 'video' });
    }
    try {
      await this.openCall(createCallState(generateUuid(), kind, 'caller')).placeCall();
    } catch (error) {
      // A call from the partner is ignored while this one is starting.
      this.refreshTask.requestRun();
      if (!hasErrorCode(error, 'subscription_required')) {
        logError('placeCall', error);
        return;
      }
      this.dismissCall();
      await this.options.subscription.refresh();
      this.subscriptionRequired.emit(kind);
    }
  }

  setMinimized(isMinimized: boolean): void {
    this.store.setState({ isMinimized });
  }

  /** Takes an ended call off the screen. */
  dismissCall(): void {
    if (!this.findOpenCall()) this.store.setState({ call: null, isMinimized: false });
  }

  /** The server ends an open call by itself on a sign-out or an unpair. */
  stop(): void {
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
    stopAll([this.context.api, this.context.signalling, this.refreshTask, this.historyTask]);
    this.findOpenCall()?.endCall('failed');
    this.dismissTimer.stop();
  }

  private checkPartnerKey(): boolean {
    const { pendingPartnerKey, hasEnded } = this.options.conversation.store.getState();
    if (pendingPartnerKey) this.notices.showNotice('keyChanged');
    return !pendingPartnerKey && !hasEnded;
  }

  private async checkPreconditions(kind: CallKind): Promise<boolean> {
    const { socket, subscription } = this.options;
    if (!this.checkPartnerKey()) return false;
    if (socket.store.getState().status === 'offline') {
      this.notices.showNotice('offline');
      return false;
    }
    if (!subscription.store.getState().canPlaceCalls) {
      this.dismissCall();
      this.subscriptionRequired.emit(kind);
      return false;
    }
    if (!(await this.notices.requestPermission('microphone'))) return false;
    return kind === 'voice' || this.notices.requestPermission('camera');
  }

  private openCall(initialState: CallState): ActiveCall {
    const call = new ActiveCall(this.context, initialState);
    call.store.subscribe((state, previous) => {
      if (state.phase !== 'ended') return;
      this.endedCallIds.add(state.id);
      if (previous.phase === 'incoming' || state.endReason === 'cancelled') this.dismissCall();
      else this.dismissTimer.start(canRedial(state) ? REDIAL_DISPLAY_MS : ENDING_DISPLAY_MS);
    });
    this.dismissTimer.stop();
    this.notices.dismissNotice();
    this.store.setState({ call, isMinimized: false });
    return call;
  }

  private handleSystemEvent(event: CallUiEvent): void {
    const call = this.findOpenCall();
    if (call?.state.id === event.callId) {
      void call.applySystemEvent(event);
    } else if (event.type === 'end') {
      this.endedCallIds.add(event.callId);
      this.context.api.reportEnd(event.callId, 'declined');
    } else {
      this.deferredEvents.push(event);
      void this.refreshTask.runNow();
    }
  }

  private takeDeferredEvents(callId: string): CallUiEvent[] {
    const events = this.deferredEvents.filter((event) => event.callId === callId);
    this.deferredEvents = this.deferredEvents.filter((event) => event.callId !== callId);
    return events;
  }

  private async refreshCurrentCall(): Promise<void> {
    const { api } = this.context;
    await api.flushEndings();
    const ringIds = this.deferredEvents.map((event) => event.callId);
    const openCall = this.findOpenCall();
    const serverCall = await api.fetchCurrentCall();
    // The response may be older than whatever changed the open call meanwhile.
    if (this.findOpenCall() !== openCall) {
      this.refreshTask.requestRun();
      return;
    }

    for (const id of ringIds) if (id !== serverCall?.id) this.stopSystemRing(id);
    if (serverCall) this.applyServerCall(serverCall);
    void this.historyTask.runNow();
  }

  private async syncHistory(): Promise<void> {
    const { conversation, api } = this.context;
    const calls = await syncCallHistory(conversation, api);
    for (const call of calls) this.applyServerCall(call);
    const partnerCalls = calls.filter((call) => call.callerId !== conversation.accountId);
    if (partnerCalls.some((call) => call.outcome === 'missed')) this.callMissed.emit();
  }

  private handleCallUpdate(serverCall: ServerCall): void {
    this.applyServerCall(serverCall);
    if (serverCall.status === 'ended') void this.historyTask.runNow();
  }

  private applyServerCall(serverCall: ServerCall): void {
    const { call } = this.store.getState();
    if (call?.state.id === serverCall.id) {
      call.applyServerCall(serverCall);
    } else if (serverCall.status === 'ended' || this.endedCallIds.has(serverCall.id)) {
      this.stopSystemRing(serverCall.id);
    } else if (!call?.isStarting) {
      // A pair has one open call, so the server has replaced the one that this phone is in.
      call?.endCall('failed');
      void this.adoptServerCall(serverCall);
    }
  }

  private async adoptServerCall({ id, kind, status, callerId }: ServerCall): Promise<void> {
    const { conversation, api } = this.context;
    const isFromKilledProcess = status === 'answered' || callerId === conversation.accountId;
    if (isFromKilledProcess || !this.checkPartnerKey()) {
      this.stopSystemRing(id);
      api.reportEnd(id, 'failed');
      return;
    }
    const events = this.takeDeferredEvents(id);
    const call = this.openCall(createCallState(id, kind, 'callee'));
    await call.startRinging();
    for (const event of events) void call.applySystemEvent(event);
  }

  private stopSystemRing(callId: string): void {
    this.endedCallIds.add(callId);
    this.takeDeferredEvents(callId);
    this.options.platform.callUi.endCall(callId, 'remote');
  }
}
