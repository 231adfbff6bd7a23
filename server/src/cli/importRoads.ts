import { resolve } from 'node:path';
import { migrateDatabase } from '../database/migrate.js';
import { createDependencies } from '../dependencies.js';
import { importRoads } from '../geo/import/importRoads.js';
import { loadSettings, runCommand } from './runCommand.js';

runCommand(async () => {
  const pbfFile = process.argv[2];
  if (!pbfFile) throw new Error('Usage: npm run roads:import -- FILE.osm.pbf');
  const { database, settings } = createDependencies(loadSettings());
  await migrateDatabase(database);
  await importRoads({
    database,
    // npm runs scripts in the package's directory; INIT_CWD is where the command was typed.
    pbfFile: resolve(process.env.INIT_CWD ?? '.', pbfFile),
    roadDataDirectory: settings.ROAD_DATA_DIRECTORY,
    reportProgress: console.log,
  });
  await database.close();
});
