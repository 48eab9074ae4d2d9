import '../../src/native/polyfills';
import { createNativePlatform } from '../../src/native/create-native-platform';
import { registerApp } from '../../src/native/register-app';
import { createDevConfig } from '../stand-ins/dev-config';
import { FakeBilling } from '../stand-ins/fake-billing';

/** The iOS simulator shares the computer's loopback, and `npm run android` forwards this port. */
const API_URL = 'http://localhost:8000';

const platform = createNativePlatform(createDevConfig(API_URL));
const billing = new FakeBilling({
  deviceLocale: platform.deviceLocale,
  storage: platform.preferenceStorage,
  getApiUrl: () => API_URL,
});
registerApp({ ...platform, billing });
