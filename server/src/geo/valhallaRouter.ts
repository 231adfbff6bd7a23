import { join } from 'node:path';
import { Actor } from '@valhallajs/valhallajs';
import pLimit from 'p-limit';
import type { Clock } from '../config/clock.js';
import type { Database } from '../database/database.js';
import { UnavailableError, UnprocessableError } from '../errors/AppError.js';
import { decodePolyline, type Coordinates } from './coordinates.js';
import type { Router } from './router.js';
import { createValhallaConfig } from './valhalla.js';

/** Valhalla shares libuv's four threads with `fs`, DNS and sharp. */
const MAX_CONCURRENT_CALLS = 2;
const SHAPE_PRECISION = 6;
const NO_NEARBY_ROAD_CODE = 171;

interface RouteResponse {
  trip: { summary: { length: number; time: number }; legs: [{ shape: string }] };
}

interface RouterOptions {
  database: Database;
  clock: Clock;
  roadDataDirectory: string;
}

function toLocation({ lat, lng }: Coordinates): { lat: number; lon: number } {
  return { lat, lon: lng };
}

function toRoutingError(error: unknown): unknown {
  if (!(error instanceof Error && 'code' in error)) return error;
  const code = error.code === NO_NEARBY_ROAD_CODE ? 'outside_coverage' : 'no_route';
  return new UnprocessableError(code, `Routing failed: ${error.message}`);
}

export function createValhallaRouter({ database, roadDataDirectory }: RouterOptions): Router {
  const limitConcurrency = pLimit(MAX_CONCURRENT_CALLS);
  let loaded: { versionId: string; actor: Actor } | undefined;

  async function getEngine(): Promise<{ actor: Actor; travelTimeFactor: number }> {
    const [row] = await database.query<{ id: string; travel_time_factor: number }>(
      'SELECT road_versions.id, travel_time_factor FROM road_versions, operator_settings',
    );
    if (!row) throw new UnavailableError('road_data_missing', 'No road data; run roads:import');
    if (loaded?.versionId !== row.id) {
      loaded = {
        versionId: row.id,
        actor: new Actor(createValhallaConfig(join(roadDataDirectory, row.id))),
      };
    }
    return { actor: loaded.actor, travelTimeFactor: row.travel_time_factor };
  }

  return {
    async findRoute(origin, destination) {
      const { actor, travelTimeFactor } = await getEngine();
      const query = {
        locations: [origin, destination].map(toLocation),
        costing: 'auto',
        directions_type: 'none',
      };
      const response = await limitConcurrency(() => actor.route(query)).catch((error: unknown) => {
        throw toRoutingError(error);
      });
      const { trip } = response as RouteResponse;
      const path = decodePolyline(trip.legs[0].shape, SHAPE_PRECISION);
      return {
        origin: path[0] ?? origin,
        destination: path.at(-1) ?? destination,
        path,
        distanceMeters: Math.round(trip.summary.length * 1000),
        durationSeconds: Math.round(trip.summary.time * travelTimeFactor),
        freeFlowSeconds: Math.round(trip.summary.time),
      };
    },

    async matchTrace(trace) {
      const { actor } = await getEngine();
      const query = {
        shape: trace.map(toLocation),
        costing: 'auto',
        shape_match: 'map_snap',
        filters: { attributes: ['shape'], action: 'include' },
      };
      try {
        const response = await limitConcurrency(() => actor.traceAttributes(query));
        return decodePolyline(response.shape, SHAPE_PRECISION);
      } catch {
        return null;
      }
    },
  };
}
