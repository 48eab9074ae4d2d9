const message = 'Hermes lacks this API, although Node and Chromium have it.';

const MISSING_GLOBALS = ['Buffer', 'crypto', 'WebAssembly', 'window', 'document', 'localStorage'];
const MISSING_INTL_CLASSES = [
  'DisplayNames',
  'DurationFormat',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
];

export const hermesRules = {
  'no-restricted-globals': [
    'error',
    ...MISSING_GLOBALS.map((name) => ({ name, message })),
    { name: '__DEV__', message: 'Development behaviour is handed in by an entry point in dev/.' },
  ],
  'no-restricted-properties': [
    'error',
    ...MISSING_INTL_CLASSES.map((property) => ({ object: 'Intl', property, message })),
    { property: 'toSorted', message },
  ],
};
