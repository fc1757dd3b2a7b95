import pg from 'pg';

/** Runs `statement` in the `postgres` database of the server that `databaseUrl` names. */
export async function runMaintenanceStatement(databaseUrl: string, statement: string): Promise<void> {
  const url = new URL(databaseUrl);
  url.pathname = '/postgres';
  const client = new pg.Client({ connectionString: url.href, connectionTimeoutMillis: 5000 });
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}
