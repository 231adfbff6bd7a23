import { parseArgs } from 'node:util';
import { migrateDatabase } from '../database/migrate.js';
import { createDependencies } from '../dependencies.js';
import { createAgent } from '../services/support/agents.js';
import { loadSettings, runCommand } from './runCommand.js';

runCommand(async () => {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { name: { type: 'string' } },
  });
  if (positionals.length === 0) {
    throw new Error('Usage: npm run agent:create -- PHONE [--name "FULL NAME"]');
  }
  const dependencies = createDependencies(loadSettings());
  await migrateDatabase(dependencies.database);
  // The shell splits a number that is typed with spaces into several arguments.
  const agent = await createAgent(dependencies, positionals.join(' '), values.name);
  console.log(`${agent.name} is an agent and can sign in with ${agent.phone}`);
  await dependencies.database.close();
});
