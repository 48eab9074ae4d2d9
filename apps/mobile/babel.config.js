/** `Trash2` is exported as `lucide-react-native/icons/trash-2`. */
function getIconModuleName(iconName) {
  const fileName = iconName.match(/[A-Z][a-z]*|\d+/g).join('-');
  return `lucide-react-native/icons/${fileName.toLowerCase()}`;
}

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod uses `export * as`, which the preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    // Metro does no tree shaking, so Lucide's index would add all of its icons to the bundle.
    ['transform-imports', { 'lucide-react-native': { transform: getIconModuleName } }],
    // The worklets plugin must be last.
    'react-native-worklets/plugin',
  ],
};
