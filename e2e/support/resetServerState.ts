// Deletes the previous run's database and images. The dev server creates both again.
import { rmSync } from 'node:fs';

import pg from 'pg';

import { runMaintenanceStatement } from '../../scripts/support/database';

const { DATABASE_URL = '', IMAGE_DIRECTORY = '' } = process.env;
const databaseName = new URL(DATABASE_URL).pathname.slice(1);
if (!/_e2e_\d+$/.test(databaseName)) throw new Error(`DATABASE_URL must name a test database, not ${databaseName}`);

rmSync(IMAGE_DIRECTORY, { recursive: true, force: true });
void runMaintenanceStatement(DATABASE_URL, `DROP DATABASE IF EXISTS ${pg.escapeIdentifier(databaseName)} WITH (FORCE)`);
