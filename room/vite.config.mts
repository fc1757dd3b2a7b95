import { readFileSync } from 'node:fs';

import { defineConfig, type Plugin } from 'vite';

/** `build.license` covers only the packages that scripts import. */
const fontLicensePlugin: Plugin = {
  name: 'font-license',
  generateBundle() {
    const source = readFileSync(new URL('../src/app/assets/fonts/LICENSE.txt', import.meta.url));
    this.emitFile({ type: 'asset', fileName: 'font-license.txt', source });
  },
};

export default defineConfig({
  base: './',
  cacheDir: '../node_modules/.vite',
  plugins: [fontLicensePlugin],
  build: {
    // The output is committed, so that the server installs without Node.
    outDir: '../server/src/skillyard/meetings/room/generated',
    emptyOutDir: true,
    license: { fileName: 'licenses.txt' },
    modulePreload: false,
    target: ['chrome90', 'safari15.4'],
  },
});
