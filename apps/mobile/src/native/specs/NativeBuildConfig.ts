import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface BuildValues {
  apiUrl: string;
  termsUrl: string;
  privacyUrl: string;
  version: string;
}

export interface Spec extends TurboModule {
  /** A URL that the build did not set is an empty string. */
  getValues(): BuildValues;
}

export default TurboModuleRegistry.getEnforcing<Spec>('TwonookBuildConfig');
