// Exits with one line of advice if the server's packages or PostgreSQL are missing.
import { spawnSync } from 'node:child_process';

import { runMaintenanceStatement } from './support/database';
import { databaseUrl, pythonPath } from './support/settings';

function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}

if (spawnSync(pythonPath, ['-c', 'import skillyard']).status !== 0) {
  exitWithMessage("The server's packages are not installed. Run: (cd server && poetry install)");
}
if (!URL.canParse(databaseUrl)) {
  exitWithMessage('DATABASE_URL must have the form postgresql://user:password@host:port/database');
}

runMaintenanceStatement(databaseUrl, 'SELECT 1').catch((error: NodeJS.ErrnoException) => {
  const { host } = new URL(databaseUrl);
  exitWithMessage(
    `Cannot connect to PostgreSQL at ${host} (${error.message || error.code}). Start it or set DATABASE_URL.`,
  );
});
