// The native modules of a freshly installed iPhone app.
import { NativeModules } from 'react-native';
import { createEventEmitter } from './event-emitter';

function mockEventEmitterModule(methodNames) {
  const allNames = ['addListener', 'removeListeners', ...methodNames];
  return Object.fromEntries(allNames.map((name) => [name, jest.fn()]));
}

Object.assign(NativeModules, {
  RNCallKeep: mockEventEmitterModule([
    '_startCallActionEventListenerAdded',
    'answerIncomingCall',
    'clearInitialEvents',
    'displayIncomingCall',
    'endCall',
    'getCalls',
    'reportEndCallWithUUID',
    'setMutedCall',
    'startCall',
    'updateDisplay',
  ]),
  RNHapticFeedback: { trigger: jest.fn() },
  RNKeychainManager: {
    getAllGenericPasswordServices: jest.fn(async () => []),
    getGenericPasswordForOptions: jest.fn(async () => false),
    resetGenericPasswordForOptions: jest.fn(async () => true),
    setGenericPasswordForOptions: jest.fn(async ({ service }) => ({ service })),
  },
  RNVoipPushNotificationManager: mockEventEmitterModule(['registerVoipToken']),
  TwonookApns: { isSandbox: () => false, onToken: createEventEmitter(), requestToken: jest.fn() },
  TwonookAppLock: { authenticate: jest.fn() },
  TwonookBilling: { onPurchase: createEventEmitter(), startEvents: jest.fn() },
  TwonookBuildConfig: {
    getValues: jest.fn(() => ({
      apiUrl: 'https://api.example.com',
      termsUrl: 'https://example.com/terms',
      privacyUrl: 'https://example.com/privacy',
      version: '1.0.0',
    })),
  },
  TwonookCallAudio: { setSessionActive: jest.fn(), setSpeakerEnabled: jest.fn(async () => {}) },
});
