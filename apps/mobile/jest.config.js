/** Patterns for the paths in node_modules that hold ES modules or untranspiled source. */
const UNTRANSPILED_PATHS = [
  '.*\\.mjs$',
  '.*react-native',
  '@noble/',
  '@react-navigation/',
  '@scure/',
  '@shopify/',
  'direction/',
  'kysely/',
  'qr/',
  'standard-navigation/',
  'uuid/',
];

// Jest runs the code that imports React Native. Vitest runs the rest.
module.exports = {
  preset: '@react-native/jest-preset',
  testMatch: ['**/*.jest.{ts,tsx}'],
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    './test/jest/mock-libraries.ts',
    './test/jest/mock-native-modules.ts',
  ],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!${UNTRANSPILED_PATHS.join('|')})`],
  clearMocks: true,
  testTimeout: 300_000,
};
