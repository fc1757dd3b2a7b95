import path from 'node:path';

import babel, { defineRolldownBabelPreset } from '@rolldown/plugin-babel';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';
import svgr from 'vite-plugin-svgr';

// Libraries ship their browser code in `.web.*` files, and some ship JSX in `.js` files.
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.jsx', '.json'];
const pages = ['dev/index.html', 'dev/phone.html'].map((page) => path.join(import.meta.dirname, page));
const moduleTypes = { '.js': 'jsx' } as const;

/** Without this plugin, animations in the app and in the listed libraries never update. */
function createWorkletsPlugin() {
  const preset = defineRolldownBabelPreset({
    preset: () => ({ plugins: ['react-native-worklets/plugin'] }),
    rolldown: { filter: { code: /worklet|reanimated|gesture-handler/ } },
  });
  return babel({
    exclude: [/node_modules\/(?!react-native-(gesture-handler|keyboard-controller|zoom-toolkit)\/)/, /\0/],
    parserOpts: { plugins: ['jsx'] },
    presets: [preset],
  });
}

export default defineConfig(({ mode }) => ({
  root: 'dev',
  cacheDir: '../node_modules/.vite',
  plugins: [svgr({ include: '**/*.svg', svgrOptions: { native: true } }), react(), createWorkletsPlugin()],
  define: { global: 'globalThis', __DEV__: JSON.stringify(mode === 'development') },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  optimizeDeps: {
    include: ['react-native-svg'],
    rolldownOptions: { moduleTypes, resolve: { extensions }, plugins: [createWorkletsPlugin()] },
  },
  server: { host: '127.0.0.1', strictPort: true },
  preview: { host: '127.0.0.1', strictPort: true },
  build: {
    emptyOutDir: true,
    chunkSizeWarningLimit: Infinity,
    reportCompressedSize: false,
    rolldownOptions: {
      input: pages,
      moduleTypes,
      // Otherwise every module that the launch shares with a lazy screen becomes a file of its own.
      output: { codeSplitting: { groups: [{ name: 'launch', tags: ['$initial'], test: /node_modules|src/ }] } },
    },
  },
}));
