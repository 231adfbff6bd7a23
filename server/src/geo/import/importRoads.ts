import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdir, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';
import type { Database } from '../../database/database.js';
import { createValhallaConfig } from '../valhalla.js';
import { readExtract } from './readExtract.js';

interface ImportOptions {
  database: Database;
  pbfFile: string;
  roadDataDirectory: string;
  reportProgress(message: string): void;
}

async function buildTiles(pbfFile: string, tileDirectory: string): Promise<void> {
  const packageDirectory = dirname(
    createRequire(import.meta.url).resolve('@valhallajs/valhallajs'),
  );
  const executable = join(packageDirectory, process.platform, process.arch, 'valhalla_build_tiles');
  const configFile = join(tileDirectory, 'config.json');
  await mkdir(tileDirectory, { recursive: true });
  await writeFile(configFile, createValhallaConfig(tileDirectory));
  await promisify(execFile)(executable, ['-c', configFile, pbfFile]);
}

/** Builds routing tiles and the address index from `pbfFile`, then activates both. */
export async function importRoads({
  database,
  pbfFile,
  roadDataDirectory,
  reportProgress,
}: ImportOptions): Promise<void> {
  const versionId = randomUUID();
  reportProgress('Reading the extract');
  const { segments, addresses } = await readExtract(pbfFile);
  reportProgress('Building routing tiles');
  await buildTiles(pbfFile, join(roadDataDirectory, versionId));
  reportProgress(`Indexing ${addresses.length} addresses`);
  await database.runTransaction(async (transaction) => {
    await database.sequelize.query('TRUNCATE road_versions, road_segments, addresses', {
      transaction,
    });
    await database.query(
      'INSERT INTO road_versions VALUES ($versionId, now())',
      { versionId },
      transaction,
    );
    await database.query(
      `INSERT INTO road_segments SELECT name, "roadClass", geometry, box(polygon(pclose(geometry)))
       FROM json_to_recordset($rows) AS row(name text, "roadClass" text, geometry path)`,
      { rows: JSON.stringify(segments) },
      transaction,
    );
    await database.query(
      `INSERT INTO addresses SELECT kind, name, NULL, point(lng, lat), to_tsvector('simple', unaccent(name))
       FROM json_to_recordset($rows) AS row(kind text, name text, lat float8, lng float8)`,
      { rows: JSON.stringify(addresses) },
      transaction,
    );
    await database.sequelize.query(
      `UPDATE addresses SET area = (SELECT name FROM addresses areas WHERE kind = 'area'
         ORDER BY areas.location <-> addresses.location LIMIT 1) WHERE kind <> 'area'`,
      { transaction },
    );
  });
}
