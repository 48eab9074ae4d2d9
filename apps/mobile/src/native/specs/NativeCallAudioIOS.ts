import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Starts or stops WebRTC's audio unit after CallKit has changed the audio session. */
  setSessionActive(isActive: boolean): void;
  /** Needs an active session. */
  setSpeakerEnabled(isEnabled: boolean): Promise<void>;
  hasHeadset(): Promise<boolean>;
}

export default TurboModuleRegistry.get<Spec>('TwonookCallAudio');
