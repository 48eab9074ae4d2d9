import { hash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { transformSync } from '@babel/core';
import workletsManifest from 'react-native-worklets/package.json' with { type: 'json' };

const CACHE_DIRECTORY = path.join(import.meta.dirname, '../../../node_modules/.cache/worklets');

function createBabelOptions(filename) {
  return {
    babelrc: false,
    configFile: false,
    sourceMaps: true,
    parserOpts: { plugins: /\.tsx?$/.test(filename) ? ['jsx', 'typescript'] : ['jsx'] },
    plugins: [
      ['react-native-worklets/plugin', { omitNativeOnlyData: true, disableSourceMaps: true }],
    ],
  };
}

/** Babel is most of a build's time, and nearly all of its input is unchanged library code. */
function transformWithCache(source, filename) {
  const options = createBabelOptions(filename);
  const cacheKey = JSON.stringify([workletsManifest.version, options, filename, source]);
  const cachePath = path.join(CACHE_DIRECTORY, hash('sha256', cacheKey));
  if (!existsSync(cachePath)) {
    const { code, map } = transformSync(source, { ...options, filename });
    const temporaryPath = `${cachePath}.${process.pid}`;
    mkdirSync(CACHE_DIRECTORY, { recursive: true });
    writeFileSync(temporaryPath, JSON.stringify({ code, map }));
    renameSync(temporaryPath, cachePath);
  }
  return JSON.parse(readFileSync(cachePath, 'utf8'));
}

/** Without this plugin, Reanimated renders the first frame of an animation and no other. */
export function createWorkletsPlugin() {
  return {
    name: 'worklets',
    transform: {
      filter: {
        id: /(mobile\/src|react-native-(reanimated|gesture-handler|keyboard-controller))\/.*\.[jt]sx?$/,
        code: /['"](worklet|react-native-(reanimated|gesture-handler|keyboard-controller))['"]/,
      },
      handler: (source, filename) => transformWithCache(source, filename),
    },
  };
}
