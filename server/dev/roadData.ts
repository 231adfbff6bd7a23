import { existsSync } from 'node:fs';
import { mkdir, readFile, stat, writeFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import type { Dependencies } from '../src/context.js';
import { importRoads } from '../src/geo/import/importRoads.js';
import { generateCity } from './demoCity/generateCity.js';
import { writePbf } from './demoCity/writePbf.js';

/** Imports `roadDataFile`, or the demo city without one, unless that source is already serving. */
export async function ensureRoadData(
  { database, settings, logger }: Dependencies,
  roadDataFile?: string,
): Promise<void> {
  const roadDataDirectory = settings.ROAD_DATA_DIRECTORY;
  const sourceMarkerFile = join(roadDataDirectory, 'source.txt');
  const source = roadDataFile
    ? `${resolve(roadDataFile)} ${(await stat(roadDataFile)).mtimeMs}`
    : 'demo city';
  const versions = await database.query('SELECT FROM road_versions');
  if (
    versions.length > 0 &&
    existsSync(sourceMarkerFile) &&
    (await readFile(sourceMarkerFile, 'utf8')) === source
  ) {
    return;
  }

  await mkdir(roadDataDirectory, { recursive: true });
  const pbfFile = roadDataFile || join(roadDataDirectory, 'demo-city.osm.pbf');
  if (!roadDataFile) await writePbf(pbfFile, generateCity());
  await importRoads({
    database,
    pbfFile,
    roadDataDirectory,
    reportProgress: (message) => logger.info(message),
  });
  await writeFile(sourceMarkerFile, source);
}
