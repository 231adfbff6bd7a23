import { existsSync } from 'node:fs';
import { ConnectionError } from 'sequelize';
import { parseSettings, type Settings } from '../config/settings.js';

/** Reads settings from the environment and from `.env`, when that file exists. */
export function loadSettings(): Settings {
  if (existsSync('.env')) process.loadEnvFile();
  return parseSettings(process.env);
}

function describeError(error: unknown): string {
  if (error instanceof ConnectionError) {
    return `Cannot connect to PostgreSQL (${error.message || error.name}). Start it, or set DATABASE_URL.`;
  }
  return error instanceof Error ? error.message : String(error);
}

/** Runs an entry point. A failure prints one line and exits with code 1. */
export function runCommand(command: () => Promise<void>): void {
  command().catch((error: unknown) => {
    console.error(describeError(error));
    process.exit(1);
  });
}
