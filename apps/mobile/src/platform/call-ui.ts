import type { Unsubscribe } from '../utils/store';

export type CallKind = 'voice' | 'video';

export interface SystemCall {
  /** A lower-case UUID. */
  callId: string;
  kind: CallKind;
  displayName: string;
}

export type SystemEndReason = 'local' | 'remote' | 'unanswered' | 'failed';

export type CallUiEvent =
  /** A push made the phone ring. The call may already have ended on the server. */
  | { type: 'incoming'; callId: string; kind: CallKind }
  | { type: 'answer'; callId: string }
  /** The user declined or hung up. */
  | { type: 'end'; callId: string }
  | { type: 'mute'; callId: string; isMuted: boolean };

/** The operating system's call screen and ringtone: CallKit on iOS, Telecom on Android. */
export interface CallUi {
  /** Events that occur while there is no listener are delivered to the next one, in order. */
  subscribe(listener: (event: CallUiEvent) => void): Unsubscribe;
  /**
   * Rings, or only sets `displayName` when a push has already reported the call. Resolves to `busy`
   * when the phone is in a cellular call or in another app's call.
   */
  showIncomingCall(call: SystemCall): Promise<'ringing' | 'busy'>;
  /** Must resolve before the microphone is captured. Needs the microphone permission. */
  startOutgoingCall(call: SystemCall): Promise<void>;
  /** As `startOutgoingCall`, for an incoming call. Also needed after an `answer` event. */
  answerCall(callId: string): Promise<void>;
  /** Must resolve before the camera is captured. Enabling needs the camera permission. */
  setCameraEnabled(callId: string, isEnabled: boolean): Promise<void>;
  setMuted(callId: string, isMuted: boolean): void;
  /** Disabling returns to the headset if there is one, and to the earpiece otherwise. */
  setSpeakerEnabled(callId: string, isEnabled: boolean): void;
  /** Whether a wired or Bluetooth audio device is connected. */
  hasHeadset(): Promise<boolean>;
  reportConnected(callId: string): void;
  /** Emits no `end` event, and does nothing for an unknown `callId`. */
  endCall(callId: string, reason: SystemEndReason): void;
}
