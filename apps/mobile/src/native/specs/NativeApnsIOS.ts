import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** True when the app's tokens belong to the APNs sandbox. */
  isSandbox(): boolean;
  /** Call after subscribing to `onToken`. */
  requestToken(): void;
  /** The hexadecimal token for alert pushes. */
  readonly onToken: CodegenTypes.EventEmitter<string>;
}

export default TurboModuleRegistry.get<Spec>('TwonookApns');
