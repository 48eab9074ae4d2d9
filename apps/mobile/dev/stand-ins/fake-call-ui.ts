import { createStore } from 'zustand/vanilla';
import type { CallUi, CallUiEvent, SystemCall } from '../../src/platform/call-ui';
import type { Unsubscribe } from '../../src/utils/store';

/** A ring push carries no name, so the phone shows this one until the app supplies the partner's. */
const PLACEHOLDER_NAME = 'Twonook';

export interface FakeSystemCall extends SystemCall {
  status: 'ringing' | 'connecting' | 'connected';
  isMuted: boolean;
}

/** The system's call screen. Like the real one, it rings and takes taps without the app. */
export class FakeCallUi implements CallUi {
  readonly store = createStore<{ call: FakeSystemCall | null }>(() => ({ call: null }));
  isInOtherCall = false;
  isHeadsetConnected = false;

  private readonly bufferedEvents: CallUiEvent[] = [];
  private listener: ((event: CallUiEvent) => void) | null = null;

  get call(): FakeSystemCall | null {
    return this.store.getState().call;
  }

  /** A ring push arrives. */
  reportRing({ callId, kind }: Omit<SystemCall, 'displayName'>): void {
    if (!this.call) this.openCall({ callId, kind, displayName: PLACEHOLDER_NAME }, 'ringing');
    this.emitEvent({ type: 'incoming', callId, kind });
  }

  /** A cancel push arrives. */
  cancelRing(callId: string): void {
    if (this.call?.status === 'ringing') this.endCall(callId);
  }

  pressAnswer(): void {
    const { callId } = this.getCall();
    this.updateCall(callId, { status: 'connecting' });
    this.emitEvent({ type: 'answer', callId });
  }

  pressEnd(): void {
    const { callId } = this.getCall();
    this.endCall(callId);
    this.emitEvent({ type: 'end', callId });
  }

  pressMute(): void {
    const { callId, isMuted } = this.getCall();
    this.setMuted(callId, !isMuted);
    this.emitEvent({ type: 'mute', callId, isMuted: !isMuted });
  }

  subscribe(listener: (event: CallUiEvent) => void): Unsubscribe {
    this.listener = listener;
    for (const event of this.bufferedEvents.splice(0)) listener(event);
    return () => {
      this.listener = null;
    };
  }

  showIncomingCall(call: SystemCall): Promise<'ringing' | 'busy'> {
    if (this.isInOtherCall) return Promise.resolve('busy');
    if (this.call?.callId === call.callId) this.updateCall(call.callId, call);
    else this.openCall(call, 'ringing');
    return Promise.resolve('ringing');
  }

  startOutgoingCall(call: SystemCall): Promise<void> {
    this.openCall(call, 'connecting');
    return Promise.resolve();
  }

  answerCall(callId: string): Promise<void> {
    this.updateCall(callId, { status: 'connecting' });
    return Promise.resolve();
  }

  setCameraEnabled(): Promise<void> {
    return Promise.resolve();
  }

  setMuted(callId: string, isMuted: boolean): void {
    this.updateCall(callId, { isMuted });
  }

  setSpeakerEnabled(): void {
    // FakeCallAudio records the route.
  }

  hasHeadset(): Promise<boolean> {
    return Promise.resolve(this.isHeadsetConnected);
  }

  reportConnected(callId: string): void {
    this.updateCall(callId, { status: 'connected' });
  }

  endCall(callId: string): void {
    if (this.call?.callId === callId) this.store.setState({ call: null });
  }

  private getCall(): FakeSystemCall {
    if (!this.call) throw new Error('The system call screen shows no call');
    return this.call;
  }

  private openCall(call: SystemCall, status: FakeSystemCall['status']): void {
    this.store.setState({ call: { ...call, status, isMuted: false } });
  }

  private updateCall(callId: string, changes: Partial<FakeSystemCall>): void {
    if (this.call?.callId === callId) this.store.setState({ call: { ...this.call, ...changes } });
  }

  private emitEvent(event: CallUiEvent): void {
    if (this.listener) this.listener(event);
    else this.bufferedEvents.push(event);
  }
}
