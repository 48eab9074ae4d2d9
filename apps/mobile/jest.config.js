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
  // These packages publish only ES modules or untranspiled source.
  transformIgnorePatterns: [
    'node_modules/(?!.*react-native|@react-navigation|@noble|@scure|@shopify|kysely|qr/|uuid)',
  ],
  clearMocks: true,
  testTimeout: 120_000,
};
