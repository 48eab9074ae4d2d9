import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  isLocked(): boolean;
  /** Resolves to false when the user does not unlock the phone. */
  requestUnlock(): Promise<boolean>;
  /** The screen turned on or off, or the user unlocked the phone. */
  readonly onChange: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.get<Spec>('TwonookKeyguard');
