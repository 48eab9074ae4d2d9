import './src/native/polyfills';
import { readAppConfig } from './src/native/app-config';
import { createNativePlatform } from './src/native/create-native-platform';
import { registerApp } from './src/native/register-app';

registerApp(createNativePlatform(readAppConfig()));
