import path from 'node:path';

import { defineConfig, type PlaywrightTestConfig } from '@playwright/test';

import { projectDirectory, serverDirectory } from '../../scripts/support/settings';
import { findChromium } from './findChromium';
import { regularViewport } from './Phone';
import {
  apiPort,
  apiUrl,
  databaseUrl,
  imageDirectory,
  previewPort,
  previewUrl,
  runDirectory,
  timeZone,
} from './settings';

const chromiumArguments = [
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
  '--disable-quic',
  // Meetings use a synthetic camera and microphone, and connect over loopback.
  '--use-fake-device-for-media-stream',
  '--use-fake-ui-for-media-stream',
  '--allow-loopback-in-peer-connection',
  '--disable-features=WebRtcHideLocalIpsWithMdns',
];
const serverStartTimeoutMs = 300_000;

/** Configures a run against the real server, a new database and a production build of the preview. */
export function createPlaywrightConfig(database: 'empty' | 'seeded', overrides: PlaywrightTestConfig) {
  process.env.TZ = timeZone;
  const serverOptions = database === 'empty' ? '--empty' : '';
  const buildOptions = `--outDir "${path.join(runDirectory, 'preview')}" --logLevel warn`;

  const config: PlaywrightTestConfig = {
    outputDir: path.join(runDirectory, 'results'),
    forbidOnly: Boolean(process.env.CI),
    reporter: 'list',
    timeout: 90_000,
    expect: { timeout: 15_000 },
    use: {
      baseURL: previewUrl,
      viewport: regularViewport,
      hasTouch: true,
      permissions: ['clipboard-read', 'clipboard-write', 'camera', 'microphone'],
      locale: 'en-GB',
      timezoneId: timeZone,
      actionTimeout: 15_000,
      screenshot: 'only-on-failure',
      launchOptions: { executablePath: findChromium(), args: chromiumArguments },
    },
    webServer: [
      {
        name: 'api',
        command: `npx tsx ../e2e/support/resetServerState.ts && .venv/bin/python -m dev ${serverOptions}`,
        cwd: serverDirectory,
        env: { PORT: String(apiPort), DATABASE_URL: databaseUrl, IMAGE_DIRECTORY: imageDirectory, TIME_ZONE: timeZone },
        url: `${apiUrl}/health`,
        timeout: serverStartTimeoutMs,
      },
      {
        name: 'preview',
        command: `npx vite build ${buildOptions} && npx vite preview ${buildOptions} --port ${previewPort}`,
        cwd: projectDirectory,
        env: { VITE_API_URL: apiUrl },
        url: previewUrl,
        timeout: serverStartTimeoutMs,
      },
    ],
  };
  return defineConfig(config, overrides);
}
