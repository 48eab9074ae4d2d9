import { readFileSync } from 'node:fs';

const SOURCE = 'apps/mobile/src';
const TEST_FILES = ['**/*.test.*', '**/*.jest.*'];

const VIEW_DIRECTORIES = ['screens', 'components', 'navigation', 'theme', 'hooks'];
const FOUNDATION_DIRECTORIES = ['api', 'database', 'platform', 'utils'];
const CONCERN_DIRECTORIES = [
  'account',
  'app-lock',
  'attachments',
  'calls',
  'history',
  'messaging',
  'notifications',
  'pairing',
  'preferences',
  'search',
  'subscription',
];

/** Libraries that render on every platform. Any other React Native library needs a phone. */
const VIEW_LIBRARIES = [
  'lucide-react-native',
  'react-native',
  'react-native-gesture-handler',
  'react-native-keyboard-controller',
  'react-native-otp-entry',
  'react-native-qrcode-svg',
  'react-native-reanimated',
  'react-native-safe-area-context',
  'react-native-screens',
  'react-native-svg',
  'react-native-toast-message',
  'react-native-worklets',
];

const manifestUrl = new URL('../../apps/mobile/package.json', import.meta.url);
const deviceLibraries = Object.keys(JSON.parse(readFileSync(manifestUrl)).dependencies).filter(
  (name) => /react-native|op-sqlite/.test(name) && !VIEW_LIBRARIES.includes(name),
);

const NODE_MODULES = { regex: '^node:', message: 'Node modules do not exist on the phone.' };
const DEVICE_LIBRARIES = {
  regex: `^(${deviceLibraries.join('|')})(/|$)`,
  message: 'Only src/native imports device libraries. Use the Platform interface.',
};
const REACT_LIBRARIES = {
  regex: '^(react$|react-i18next|@react-navigation/|@shopify/flash-list)|^(?!\\.).*react-native',
  message: 'Logic runs without React Native. Move view code to screens/ or components/.',
  allowTypeImports: true,
};
const SYSTEM_DIALOGS = {
  regex: '^react-native$',
  importNames: ['Alert', 'Modal'],
  message: 'Use the shared Sheet component.',
};

function restrictPackages(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: [NODE_MODULES, SYSTEM_DIALOGS, ...patterns] }],
    },
  };
}

function getSourcePaths(names, suffix = '') {
  return names.map((name) => `${SOURCE}/${name}${suffix}`);
}

const LOGIC_DIRECTORIES = [...CONCERN_DIRECTORIES, ...FOUNDATION_DIRECTORIES];

const zones = [
  {
    target: SOURCE,
    from: ['apps/mobile/dev', 'apps/mobile/test', 'apps/mobile/bench'],
    message: 'The release builds with dev/, test/ and bench/ deleted.',
  },
  { target: 'packages', from: 'apps', message: 'Packages do not depend on apps.' },
  {
    target: getSourcePaths(LOGIC_DIRECTORIES),
    from: getSourcePaths(VIEW_DIRECTORIES),
    message: 'Views import logic, not the reverse.',
  },
  {
    target: getSourcePaths(FOUNDATION_DIRECTORIES),
    from: getSourcePaths(CONCERN_DIRECTORIES),
    message: 'Concerns import api, database, platform and utils, not the reverse.',
  },
  {
    target: getSourcePaths([
      ...VIEW_DIRECTORIES,
      ...LOGIC_DIRECTORIES,
      'i18n',
      'App.tsx',
      'services.ts',
    ]),
    from: `${SOURCE}/native`,
    message: 'Only entry points import phone adapters. Use the Platform interface.',
  },
];

export const importDirectionConfigs = [
  {
    files: [`${SOURCE}/**`, 'packages/*/src/**'],
    ignores: TEST_FILES,
    rules: { 'import-x/no-restricted-paths': ['error', { zones }] },
  },
  // The last configuration that matches a file replaces the earlier ones.
  restrictPackages([`${SOURCE}/**`], [DEVICE_LIBRARIES]),
  restrictPackages([`${SOURCE}/native/**`], []),
  restrictPackages(
    [...getSourcePaths(LOGIC_DIRECTORIES, '/**'), `${SOURCE}/services.ts`, 'packages/*/src/**'],
    [DEVICE_LIBRARIES, REACT_LIBRARIES],
  ),
];
