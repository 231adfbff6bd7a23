import { DatabaseError } from 'sequelize';
import { setTimeout } from 'node:timers/promises';
import type { Database } from '../../database/database.js';

/** The tables that an import rebuilds in the `road_import` schema and then swaps in. */
const INDEX_TABLES = ['road_segments', 'places', 'house_numbers', 'search_terms'];
const INSERT_BATCH_SIZE = 4000;
const LOCK_NOT_AVAILABLE_SQLSTATE = '55P03';
const MAX_SWAP_ATTEMPTS = 100;
const SWAP_RETRY_DELAY_MS = 1000;

export interface TableWriter {
  /** Adds a row whose keys are column names. Geometric values are PostgreSQL literals. */
  addRow(row: Record<string, unknown>): Promise<void>;
  flush(): Promise<void>;
}

export async function dropStagingSchema(database: Database): Promise<void> {
  await database.sequelize.query('DROP SCHEMA IF EXISTS road_import CASCADE');
}

/** Creates empty index tables, and scratch tables that keep the extract out of this process's memory. */
export async function createStagingSchema(database: Database): Promise<void> {
  await dropStagingSchema(database);
  const indexTables = INDEX_TABLES.map(
    (table) => `CREATE TABLE road_import.${table} (LIKE ${table} INCLUDING ALL);`,
  );
  await database.sequelize.query(`
    CREATE SCHEMA road_import;
    ${indexTables.join('\n')}
    CREATE UNLOGGED TABLE road_import.nodes (id bigint PRIMARY KEY, lat float8, lng float8);
    CREATE UNLOGGED TABLE road_import.ways (id bigint PRIMARY KEY, node_ids bigint[]);
    CREATE UNLOGGED TABLE road_import.features (
      category text, group_key text COLLATE "C", tags json, lat float8, lng float8, way_ids bigint[]
    );
    CREATE INDEX ON road_import.features (category, group_key);
    CREATE UNLOGGED TABLE road_import.houses (
      street_name text, terms text[] COLLATE "C", number integer, label text, location point
    );`);
}

/** Returns a writer that inserts into the staging copy of `table` in batches. */
export function createTableWriter(database: Database, table: string): TableWriter {
  let rows: Record<string, unknown>[] = [];

  async function flush(): Promise<void> {
    if (!rows[0]) return;
    const columns = Object.keys(rows[0]).join(', ');
    await database.query(
      `INSERT INTO road_import.${table} (${columns})
       SELECT ${columns} FROM json_populate_recordset(NULL::road_import.${table}, $rows)`,
      { rows: JSON.stringify(rows) },
    );
    rows = [];
  }

  return {
    flush,
    async addRow(row) {
      if (rows.push(row) >= INSERT_BATCH_SIZE) await flush();
    },
  };
}

/** Also merges the pending entries of GIN indexes, which every search would otherwise scan. */
export async function analyzeStagingTables(
  database: Database,
  tables = INDEX_TABLES,
): Promise<void> {
  for (const table of tables) await database.query(`VACUUM ANALYZE road_import.${table}`);
}

async function swapTables(database: Database, versionId: string): Promise<void> {
  await database.runTransaction(async (transaction) => {
    const [{ schema } = { schema: 'public' }] = await database.query<{ schema: string }>(
      'SELECT quote_ident(current_schema()) AS schema',
      {},
      transaction,
    );
    // Searches queue behind this lock, so it gives way quickly to a long reader such as a backup.
    await database.sequelize.query(
      `SET LOCAL lock_timeout = '200ms';
       DROP TABLE ${INDEX_TABLES.join(', ')};
       ${INDEX_TABLES.map((table) => `ALTER TABLE road_import.${table} SET SCHEMA ${schema};`).join('\n')}`,
      { transaction },
    );
    await database.query(
      `INSERT INTO road_versions (id, imported_at) VALUES ($versionId, now())
       ON CONFLICT ((true)) DO UPDATE
       SET previous_id = road_versions.id, id = excluded.id, imported_at = excluded.imported_at`,
      { versionId },
      transaction,
    );
  });
}

function isLockTimeout(error: unknown): boolean {
  return (
    error instanceof DatabaseError &&
    'code' in error.parent &&
    error.parent.code === LOCK_NOT_AVAILABLE_SQLSTATE
  );
}

/** Makes the staged tables and the tiles of `versionId` the serving data, in one transaction. */
export async function activateVersion(database: Database, versionId: string): Promise<void> {
  for (let attemptCount = 1; ; attemptCount++) {
    try {
      return await swapTables(database, versionId);
    } catch (error) {
      if (!isLockTimeout(error) || attemptCount === MAX_SWAP_ATTEMPTS) throw error;
      await setTimeout(SWAP_RETRY_DELAY_MS);
    }
  }
}
