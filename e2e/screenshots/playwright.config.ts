import { createPlaywrightConfig } from '../support/createPlaywrightConfig';

// The scenes share the seeded accounts, so they run one at a time.
export default createPlaywrightConfig('seeded', {
  testMatch: '*.scenes.ts',
  workers: 1,
  timeout: 300_000,
  use: { deviceScaleFactor: 2, contextOptions: { reducedMotion: 'reduce' } },
});
