import { migrateDatabase } from '../database/migrate.js';
import { createDependencies } from '../dependencies.js';
import { loadSettings, runCommand } from './runCommand.js';

runCommand(async () => {
  const { database } = createDependencies(loadSettings());
  const names = await migrateDatabase(database);
  console.log(names.length > 0 ? `Applied ${names.join(', ')}` : 'The database is up to date');
  await database.close();
});
