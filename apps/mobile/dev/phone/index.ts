import '../../src/native/polyfills';
import { createNativePlatform } from '../../src/native/create-native-platform';
import { registerApp } from '../../src/native/register-app';
import { createDevConfig } from '../stand-ins/dev-config';

/** The iOS simulator shares the computer's loopback, and `npm run android` forwards this port. */
const API_URL = 'http://localhost:8000';

registerApp(createNativePlatform(createDevConfig(API_URL)));
