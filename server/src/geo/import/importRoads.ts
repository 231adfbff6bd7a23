import { randomUUID } from 'node:crypto';
import { mkdir } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import type { Database } from '../../database/database.js';
import { buildAddressIndex } from './addressIndex.js';
import { stageFeatures } from './features.js';
import { checkExtract } from './readExtract.js';
import { activateVersion, createStagingSchema, dropStagingSchema } from './staging.js';
import { buildTiles, deleteUnusedTiles } from './tiles.js';

interface ImportOptions {
  database: Database;
  pbfFile: string;
  roadDataDirectory: string;
  reportProgress(message: string): void;
}

/** Runs `operation` unless another import is running. PostgreSQL frees the lock if this process dies. */
function withImportLock(database: Database, operation: () => Promise<void>): Promise<void> {
  return database.sequelize.transaction(async (transaction) => {
    const [lock] = await database.query<{ isAcquired: boolean }>(
      `SELECT pg_try_advisory_xact_lock(hashtextextended('road import', 0)) AS "isAcquired",
              set_config('idle_in_transaction_session_timeout', '0', true)`,
      {},
      transaction,
    );
    if (!lock?.isAcquired) throw new Error('Another road import is running on this database');
    await operation();
  });
}

async function importVersion(options: ImportOptions): Promise<void> {
  const { database, pbfFile, roadDataDirectory, reportProgress } = options;
  const versionId = randomUUID();
  await createStagingSchema(database);
  reportProgress(`Reading ${pbfFile}`);
  await stageFeatures(database, pbfFile, (percent) => reportProgress(`Read ${percent}%`));
  await buildAddressIndex(database, reportProgress);
  reportProgress('Building routing tiles');
  await buildTiles(resolve(pbfFile), join(roadDataDirectory, versionId));
  await activateVersion(database, versionId);
  reportProgress(`Road data version ${versionId} is serving`);
}

/**
 * Builds routing tiles and the address index from `pbfFile`, then activates both together. Until
 * then the current data keeps serving, whether the import fails or is killed.
 */
export async function importRoads(options: ImportOptions): Promise<void> {
  const { database, pbfFile, roadDataDirectory } = options;
  await checkExtract(pbfFile);
  await mkdir(roadDataDirectory, { recursive: true });
  await withImportLock(database, async () => {
    await deleteUnusedTiles(database, roadDataDirectory);
    try {
      await importVersion(options);
    } finally {
      await dropStagingSchema(database);
      await deleteUnusedTiles(database, roadDataDirectory);
    }
  });
}
