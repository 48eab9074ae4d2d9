import CallKeep, { CONSTANTS, type EventsPayload } from 'react-native-callkeep';
import type { CallUi, CallUiEvent, SystemCall, SystemEndReason } from '../../platform/call-ui';
import { logRejection } from '../../utils/errors';
import type { Unsubscribe } from '../../utils/store';
import { BufferedEventChannel } from '../buffered-event-channel';
import type { Spec as CallAudioModule } from '../specs/NativeCallAudioIOS';
import { type CallKeepListener, subscribeToCallKeep } from './callkeep-events';

/** Equal to `handle` in CallProvider.swift. */
const CALL_HANDLE = 'Twonook';

/** Longer than the server's 45 s timeout: it only stops a ring that no service has ended. */
const RING_TIMEOUT_MS = 50_000;

const CALL_OPTIONS = {
  ios: {
    supportsHolding: false,
    supportsDTMF: false,
    supportsGrouping: false,
    supportsUngrouping: false,
  },
};

const END_REASONS = {
  remote: CONSTANTS.END_CALL_REASONS.REMOTE_ENDED,
  unanswered: CONSTANTS.END_CALL_REASONS.UNANSWERED,
  failed: CONSTANTS.END_CALL_REASONS.FAILED,
};

interface TrackedCall extends SystemCall {
  /** CallKit does not know a `filtered` call, for example under Do Not Disturb. */
  status: 'reporting' | 'ringing' | 'filtered' | 'answered' | 'outgoing';
  isMuted: boolean;
  /** CallKit reports the app's own mute requests in the same way as the user's. */
  pendingMuteCount: number;
  onReported?: () => void;
}

export class CallKitCallUi implements CallUi, CallKeepListener {
  private readonly events = new BufferedEventChannel<CallUiEvent>();
  private readonly calls = new Map<string, TrackedCall>();
  private readonly endedCallIds = new Set<string>();
  private isSessionActive = false;
  private isSpeakerEnabled = false;

  constructor(private readonly callAudio: CallAudioModule) {
    subscribeToCallKeep(this);
  }

  subscribe(listener: (event: CallUiEvent) => void): Unsubscribe {
    return this.events.subscribe(listener);
  }

  async showIncomingCall(systemCall: SystemCall): Promise<'ringing' | 'busy'> {
    const { callId, kind, displayName } = systemCall;
    if (await this.isBusy(callId)) return 'busy';

    if (this.calls.has(callId)) {
      CallKeep.updateDisplay(callId, displayName, CALL_HANDLE, CALL_OPTIONS);
    } else if (!this.endedCallIds.has(callId)) {
      // CallKit refuses to answer a call until it has completed the report.
      await new Promise<void>((resolve) => {
        this.trackCall(systemCall, 'reporting').onReported = resolve;
        const hasVideo = kind === 'video';
        CallKeep.displayIncomingCall(
          callId,
          CALL_HANDLE,
          displayName,
          'generic',
          hasVideo,
          CALL_OPTIONS,
        );
      });
    }
    return 'ringing';
  }

  startOutgoingCall(systemCall: SystemCall): Promise<void> {
    if (this.endedCallIds.has(systemCall.callId)) {
      return Promise.reject(new Error('callId names a call that has already ended'));
    }
    const { callId, kind, displayName } = this.trackCall(systemCall, 'outgoing');
    CallKeep.startCall(callId, CALL_HANDLE, displayName, 'generic', kind === 'video');
    return Promise.resolve();
  }

  async answerCall(callId: string): Promise<void> {
    const call = this.calls.get(callId);
    if (call?.status === 'ringing') {
      call.status = 'answered';
      CallKeep.answerIncomingCall(callId);
    } else if (call?.status === 'filtered') {
      // Only a call that CallKit knows gets an audio session.
      await this.startOutgoingCall(call);
    }
  }

  /** iOS needs no service to capture the camera. */
  setCameraEnabled(): Promise<void> {
    return Promise.resolve();
  }

  setMuted(callId: string, isMuted: boolean): void {
    const call = this.calls.get(callId);
    if (!call || call.isMuted === isMuted) return;
    call.isMuted = isMuted;
    call.pendingMuteCount += 1;
    CallKeep.setMutedCall(callId, isMuted);
  }

  setSpeakerEnabled(callId: string, isEnabled: boolean): void {
    if (!this.calls.has(callId)) return;
    this.isSpeakerEnabled = isEnabled;
    this.applyAudioRoute();
  }

  hasHeadset(): Promise<boolean> {
    return this.callAudio.hasHeadset();
  }

  reportConnected(callId: string): void {
    const call = this.calls.get(callId);
    if (call?.status !== 'outgoing') return;
    call.status = 'answered';
    CallKeep.reportConnectedOutgoingCallWithUUID(callId);
    // CallKeep enables hold and the keypad for every outgoing call.
    CallKeep.updateDisplay(callId, call.displayName, CALL_HANDLE, CALL_OPTIONS);
  }

  endCall(callId: string, reason: SystemEndReason): void {
    if (!this.removeCall(callId)) return;
    if (reason === 'local') CallKeep.endCall(callId);
    else CallKeep.reportEndCallWithUUID(callId, END_REASONS[reason]);
  }

  handleDisplay({
    callUUID: callId,
    errorCode,
    ...event
  }: EventsPayload['didDisplayIncomingCall']): void {
    const call = this.calls.get(callId);
    if (this.endedCallIds.has(callId)) {
      // iOS makes the app report every push, even one that arrives after its call has ended.
      CallKeep.reportEndCallWithUUID(callId, END_REASONS.remote);
    } else if (call?.status === 'reporting') {
      call.status = !errorCode || errorCode === 'CallUUIDAlreadyExists' ? 'ringing' : 'filtered';
      call.onReported?.();
    } else if (!call && !errorCode) {
      const kind = event.hasVideo === '1' ? 'video' : 'voice';
      this.adoptPushedCall({ callId, kind, displayName: event.localizedCallerName });
    }
  }

  handleStart(callId: string): void {
    if (this.calls.has(callId)) CallKeep.reportConnectingOutgoingCallWithUUID(callId);
    else CallKeep.reportEndCallWithUUID(callId, END_REASONS.failed);
  }

  handleAnswer(callId: string): void {
    const call = this.calls.get(callId);
    if (!call || call.status === 'answered') return;
    call.status = 'answered';
    this.events.emit({ type: 'answer', callId });
  }

  handleEnd(callId: string): void {
    if (this.removeCall(callId)) this.events.emit({ type: 'end', callId });
  }

  handleMute(callId: string, isMuted: boolean): void {
    const call = this.calls.get(callId);
    if (!call) return;
    call.pendingMuteCount = Math.max(0, call.pendingMuteCount - 1);
    if (call.pendingMuteCount > 0 || call.isMuted === isMuted) return;
    call.isMuted = isMuted;
    this.events.emit({ type: 'mute', callId, isMuted });
  }

  handleAudioSession(isActive: boolean): void {
    this.isSessionActive = isActive;
    this.callAudio.setSessionActive(isActive);
    this.applyAudioRoute();
  }

  handleReset(): void {
    for (const callId of [...this.calls.keys()]) this.handleEnd(callId);
  }

  private adoptPushedCall(systemCall: SystemCall): void {
    const { callId, kind } = this.trackCall(systemCall, 'ringing');
    this.events.emit({ type: 'incoming', callId, kind });
    setTimeout(() => {
      if (this.calls.get(callId)?.status === 'ringing') this.endCall(callId, 'unanswered');
    }, RING_TIMEOUT_MS);
  }

  private trackCall(systemCall: SystemCall, status: TrackedCall['status']): TrackedCall {
    const call = { ...systemCall, status, isMuted: false, pendingMuteCount: 0 };
    this.calls.set(call.callId, call);
    return call;
  }

  /** Returns whether the call was tracked. */
  private removeCall(callId: string): boolean {
    this.endedCallIds.add(callId);
    this.calls.get(callId)?.onReported?.();
    const wasTracked = this.calls.delete(callId);
    if (this.calls.size === 0) this.isSpeakerEnabled = false;
    return wasTracked;
  }

  private async isBusy(callId: string): Promise<boolean> {
    const systemCalls = (await CallKeep.getCalls()) ?? [];
    // The user can have chosen End & Accept before JavaScript started.
    if (this.calls.get(callId)?.status === 'answered') return false;
    const ownCallIds = new Set([callId, ...this.calls.keys(), ...this.endedCallIds]);
    return systemCalls.some(
      (call) => !call.hasEnded && !ownCallIds.has(call.callUUID.toLowerCase()),
    );
  }

  /** Activation resets the route, so a choice made before it is applied again after it. */
  private applyAudioRoute(): void {
    if (!this.isSessionActive) return;
    logRejection('set audio route', this.callAudio.setSpeakerEnabled(this.isSpeakerEnabled));
  }
}
