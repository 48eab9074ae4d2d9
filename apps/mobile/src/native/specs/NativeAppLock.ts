import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** `unavailable` means that the phone has no passcode. */
  authenticate(reason: string): Promise<'success' | 'cancelled' | 'failed' | 'unavailable'>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('TwonookAppLock');
