const fs = require('node:fs');
const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const workspaceRoot = path.resolve(__dirname, '../..');

/** An inlined `require` runs on each use, which slows the cipher and hash loops on Hermes. */
function getInlineRequiresBlockList() {
  const nobleDirectory = path.join(workspaceRoot, 'node_modules/@noble');
  const modulePaths = fs
    .readdirSync(nobleDirectory, { recursive: true })
    .filter((relativePath) => relativePath.endsWith('.js'))
    .map((relativePath) => path.join(nobleDirectory, relativePath));
  return Object.fromEntries(modulePaths.map((modulePath) => [modulePath, true]));
}

/** @type {import('@react-native/metro-config').MetroConfig} */
const config = {
  watchFolders: [path.join(workspaceRoot, 'node_modules'), path.join(workspaceRoot, 'packages')],
  transformer: {
    getTransformOptions: async () => ({
      transform: {
        experimentalImportSupport: false,
        inlineRequires: { blockList: getInlineRequiresBlockList() },
      },
    }),
  },
};

module.exports = mergeConfig(getDefaultConfig(__dirname), config);
