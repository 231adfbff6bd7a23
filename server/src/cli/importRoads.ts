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
    pbfFile,
    roadDataDirectory: settings.ROAD_DATA_DIRECTORY,
    reportProgress: console.log,
  });
  await database.close();
});
