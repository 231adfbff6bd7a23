import { openDatabase, type Database } from '../src/database/database.js';

export const DEV_DATABASE_URL =
  process.env.DATABASE_URL || 'postgres://postgres:postgres@127.0.0.1:5432/parejo_dev';

/** Returns the address of the database `name` on the PostgreSQL server of `serverUrl`. */
export function getDatabaseUrl(name: string, serverUrl = DEV_DATABASE_URL): string {
  const url = new URL(serverUrl);
  url.pathname = name;
  return url.href;
}

async function withMaintenanceDatabase(
  databaseUrl: string,
  operation: (database: Database, name: string, quotedName: string) => Promise<unknown>,
): Promise<void> {
  const database = openDatabase(getDatabaseUrl('postgres', databaseUrl), 1);
  const name = new URL(databaseUrl).pathname.slice(1);
  try {
    await operation(database, name, database.sequelize.getQueryInterface().quoteIdentifier(name));
  } finally {
    await database.close();
  }
}

export function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  return withMaintenanceDatabase(databaseUrl, async (database, name, quotedName) => {
    const rows = await database.query('SELECT FROM pg_database WHERE datname = $name', { name });
    if (rows.length === 0) {
      await database.query(`CREATE DATABASE ${quotedName} TEMPLATE template0 ENCODING 'UTF8'`);
    }
  });
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  return withMaintenanceDatabase(databaseUrl, (database, _name, quotedName) =>
    database.query(`DROP DATABASE IF EXISTS ${quotedName} WITH (FORCE)`),
  );
}
