import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** True when the phone has a passcode, with or without biometrics. */
  isAvailable(): Promise<boolean>;
  authenticate(reason: string): Promise<'success' | 'cancelled' | 'unavailable'>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('TwonookAppLock');
