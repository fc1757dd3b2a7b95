// A test run has its own ports, database and files, so it can run beside `npm run dev`.
import path from 'node:path';

import * as development from '../../scripts/support/settings';

export const apiPort = Number(process.env.E2E_PORT ?? development.apiPort + 10);
export const previewPort = apiPort + 1;
export const apiUrl = development.getLocalUrl(apiPort);
export const previewUrl = development.getLocalUrl(previewPort);
export const runDirectory = path.join(development.outputDirectory, `e2e-${apiPort}`);
export const imageDirectory = path.join(runDirectory, 'images');

/** Shared by the server, the browser and the test process. */
export const timeZone = process.env.TIME_ZONE ?? 'Europe/Berlin';

const testDatabaseUrl = new URL(development.databaseUrl);
testDatabaseUrl.pathname += `_e2e_${apiPort}`;
export const databaseUrl = testDatabaseUrl.href;
