import { execFile } from 'node:child_process';
import { mkdir, open, readdir, rm, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';
import type { Database } from '../../database/database.js';
import { createValhallaConfig } from '../valhalla.js';

/** The builder's memory grows with its thread count, which defaults to the number of cores. */
const BUILDER_THREAD_COUNT = 2;
const VERSION_ID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

function getBuilderPath(): string {
  const entryFile = createRequire(import.meta.url).resolve('@valhallajs/valhallajs');
  return join(dirname(entryFile), process.platform, process.arch, 'valhalla_build_tiles');
}

/** Builds Valhalla's tiles for `pbfFile` and waits until they are on disk. */
export async function buildTiles(pbfFile: string, tileDirectory: string): Promise<void> {
  const configFile = join(tileDirectory, 'config.json');
  await mkdir(tileDirectory, { recursive: true });
  await writeFile(configFile, createValhallaConfig(tileDirectory));
  const args = ['-c', configFile, '-j', String(BUILDER_THREAD_COUNT), pbfFile];
  await promisify(execFile)(getBuilderPath(), args).catch((cause) => {
    const reason = cause.stderr?.trim().split('\n').at(-1) || cause.signal || cause.message;
    throw new Error(
      `valhalla_build_tiles failed (${reason}). It needs an extract sorted by type and id, and free memory and disk space`,
      { cause },
    );
  });

  const fileNames = await readdir(tileDirectory, { recursive: true });
  const tileFileNames = fileNames.filter((name) => name.endsWith('.gph'));
  if (tileFileNames.length === 0) throw new Error(`${pbfFile} produced no routing tiles`);
  for (const name of tileFileNames) {
    const file = await open(join(tileDirectory, name));
    await file.sync().finally(() => file.close());
  }
}

/**
 * Deletes the tiles of older versions and of imports that did not finish. The previous version
 * stays, because a request that began before the switch may still be reading it.
 */
export async function deleteUnusedTiles(
  database: Database,
  roadDataDirectory: string,
): Promise<void> {
  const [version] = await database.query<{ id: string; previous_id: string | null }>(
    'SELECT id, previous_id FROM road_versions',
  );
  for (const name of await readdir(roadDataDirectory)) {
    if (VERSION_ID.test(name) && name !== version?.id && name !== version?.previous_id) {
      await rm(join(roadDataDirectory, name), { recursive: true, force: true, maxRetries: 3 });
    }
  }
}
