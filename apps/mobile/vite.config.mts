import path from 'node:path';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';
import { createWorkletsPlugin } from './dev/vite-worklets-plugin.mjs';

const sourceExtensions = ['.tsx', '.ts', '.mjs', '.js'];
const extensions = [...sourceExtensions.map((name) => `.web${name}`), ...sourceExtensions, '.json'];

// React Native libraries publish JSX in .js files.
const moduleTypes = { '.js': 'jsx' } as const;

export default defineConfig(({ command }) => ({
  root: path.join(import.meta.dirname, 'dev/browser'),
  base: '/preview/',
  appType: 'mpa',
  plugins: [react(), createWorkletsPlugin()],
  define: { __DEV__: command === 'serve', global: 'globalThis' },
  resolve: { alias: [{ find: /^react-native$/, replacement: 'react-native-web' }], extensions },
  optimizeDeps: {
    exclude: ['@sqlite.org/sqlite-wasm'],
    rolldownOptions: { resolve: { extensions }, moduleTypes, plugins: [createWorkletsPlugin()] },
  },
  server: {
    // Every path outside /preview goes to the API, so that the pages and the API share an origin.
    proxy: {
      '^/(?!preview|$|\\?)': {
        target: `http://127.0.0.1:${process.env.API_PORT ?? 8000}`,
        ws: true,
      },
    },
  },
  worker: { format: 'es' },
  build: {
    outDir: path.join(import.meta.dirname, 'build/preview'),
    emptyOutDir: true,
    minify: false,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: {
      input: ['index.html', 'phone.html'].map((name) =>
        path.join(import.meta.dirname, 'dev/browser', name),
      ),
      moduleTypes,
    },
  },
}));
