import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export interface TelecomEvent {
  type: 'incoming' | 'answer' | 'end' | 'mute' | 'unmute';
  callId: string;
  isVideo: boolean;
}

export interface Spec extends TurboModule {
  /** Only sets `displayName` when the call is already known. */
  showIncomingCall(callId: string, isVideo: boolean, displayName: string): void;
  startOutgoingCall(callId: string, isVideo: boolean, displayName: string): void;
  /** Stops the ring, if any, and reports the call as in progress. */
  activateCall(callId: string): void;
  /** Resolves when the foreground service runs. Without it, capture stops in the background. */
  startCallService(callId: string, usesCamera: boolean): Promise<void>;
  setSpeakerEnabled(callId: string, isEnabled: boolean): void;
  /** `reason` is `local`, `remote`, `unanswered` or `failed`. */
  endCall(callId: string, reason: string): void;
  hasCellularCall(): boolean;
  hasHeadset(): Promise<boolean>;
  waitUntilNoCall(): Promise<void>;
  /** Call after subscribing: emits the events that were queued before JavaScript started. */
  startEvents(): void;
  readonly onCallEvent: CodegenTypes.EventEmitter<TelecomEvent>;
}

export default TurboModuleRegistry.get<Spec>('TwonookTelecom');
