import type { Database } from '../database/database.js';
import { UnavailableError } from '../errors/AppError.js';

/** Returns the id of the road data that is serving, which also names its tile directory. */
export async function getRoadVersionId(database: Database): Promise<string> {
  const [version] = await database.query<{ id: string }>('SELECT id FROM road_versions');
  if (!version) throw new UnavailableError('road_data_missing', 'No road data; run roads:import');
  return version.id;
}
