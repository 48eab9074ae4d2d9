// Replaces each library that needs its native module, with the library's own mock where it has one.
jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-clipboard/clipboard', () =>
  jest.requireActual('@react-native-clipboard/clipboard/jest/clipboard-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock('react-native-localize', () => jest.requireActual('react-native-localize/mock/jest'));
jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/caches',
  DocumentDirectoryPath: '/documents',
  exists: jest.fn(async () => false),
  mkdir: jest.fn(async () => {}),
  readdir: jest.fn(async () => []),
  unlink: jest.fn(async () => {}),
}));
jest.mock('@op-engineering/op-sqlite', () => ({ open: jest.fn() }));

// The app uses none of these at launch. Their adapters' tests provide their own mocks.
jest.mock('react-native-incall-manager', () => ({}));
jest.mock('react-native-webrtc', () => ({}));
jest.mock('@react-native-camera-roll/camera-roll', () => ({}));
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('react-native-create-thumbnail', () => ({}));
jest.mock('react-native-image-picker', () => ({}));
jest.mock('react-native-nitro-image', () => ({}));
jest.mock('react-native-nitro-sound', () => ({}));
jest.mock('react-native-quick-base64', () => ({}));
jest.mock('react-native-quick-crypto', () => ({}));
jest.mock('react-native-share', () => ({}));
jest.mock('react-native-video', () => ({}));
jest.mock('react-native-vision-camera', () => ({}));
