import { readdir } from 'node:fs/promises';
import { parse } from 'node:path';
import { Umzug, type RunnableMigration, type UmzugStorage } from 'umzug';
import type { Database, Transaction } from './database.js';

const MIGRATION_DIRECTORY = new URL('./migrations/', import.meta.url);

async function loadMigrations(
  database: Database,
  transaction: Transaction,
): Promise<RunnableMigration<object>[]> {
  const fileNames = (await readdir(MIGRATION_DIRECTORY)).filter((name) => /\.[jt]s$/.test(name));
  return fileNames.sort().map((fileName) => ({
    name: parse(fileName).name,
    async up() {
      const migration: { sql: string } = await import(new URL(fileName, MIGRATION_DIRECTORY).href);
      await database.sequelize.query(migration.sql, { transaction });
    },
  }));
}

/** Records migrations in the transaction that applies them, so that a crash leaves neither. */
function createStorage(database: Database, transaction: Transaction): UmzugStorage {
  return {
    async executed() {
      const rows = await database.query<{ name: string }>(
        'SELECT name FROM migrations',
        {},
        transaction,
      );
      return rows.map((row) => row.name);
    },
    async logMigration({ name }) {
      await database.query('INSERT INTO migrations (name) VALUES ($name)', { name }, transaction);
    },
    async unlogMigration({ name }) {
      await database.query('DELETE FROM migrations WHERE name = $name', { name }, transaction);
    },
  };
}

/** Applies pending migrations and returns their names. Concurrent callers wait on a lock. */
export function migrateDatabase(database: Database): Promise<string[]> {
  return database.runTransaction(async (transaction) => {
    await database.acquireLock('migrations', transaction);
    await database.query(
      'CREATE TABLE IF NOT EXISTS migrations (name text PRIMARY KEY)',
      {},
      transaction,
    );
    const umzug = new Umzug({
      migrations: await loadMigrations(database, transaction),
      storage: createStorage(database, transaction),
      logger: undefined,
    });
    return (await umzug.up()).map((migration) => migration.name);
  });
}
