import { join } from 'node:path';
import { Actor } from '@valhallajs/valhallajs';
import type { Clock } from '../config/clock.js';
import type { Database } from '../database/database.js';
import { UnprocessableError } from '../errors/AppError.js';
import { decodePolyline, type Coordinates } from './coordinates.js';
import { createEngineQueue } from './engineQueue.js';
import { getRoadVersionId } from './roadVersion.js';
import type { RoutePurpose, Router } from './router.js';
import { getTravelTimeFactor } from './travelTimeFactors.js';
import { createValhallaConfig } from './valhalla.js';

const SHAPE_PRECISION = 6;

/** Valhalla's codes for no road near a location, and for locations too far apart. */
const COVERAGE_ERROR_CODES: unknown[] = [171, 154];

const SNAP_OPTIONS: Record<RoutePurpose, object> = {
  estimate: {
    search_filter: {
      max_road_class: 'trunk',
      exclude_bridge: true,
      exclude_tunnel: true,
      exclude_ramp: true,
      exclude_ferry: true,
    },
  },
  navigation: {},
  // The nearest road to a fix may be the opposite carriageway, so every road in range is a candidate.
  metering: { radius: 15, rank_candidates: false },
};

interface RouteResponse {
  trip: { summary: { length: number; time: number }; legs: [{ shape: string }] };
}

interface RouterOptions {
  database: Database;
  clock: Clock;
  roadDataDirectory: string;
  timeZone: string;
}

function toLocation({ lat, lng }: Coordinates): { lat: number; lon: number } {
  return { lat, lon: lng };
}

function throwRoutingError(error: unknown): never {
  if (!(error instanceof Error && 'code' in error)) throw error;
  const code = COVERAGE_ERROR_CODES.includes(error.code) ? 'outside_coverage' : 'no_route';
  throw new UnprocessableError(code, `Routing failed: ${error.message}`);
}

export function createValhallaRouter({
  database,
  clock,
  roadDataDirectory,
  timeZone,
}: RouterOptions): Router {
  const enqueueCall = createEngineQueue();
  let loaded: { versionId: string; actor: Actor } | undefined;

  async function getActor(): Promise<Actor> {
    const versionId = await getRoadVersionId(database);
    if (loaded?.versionId !== versionId) {
      const actor = new Actor(createValhallaConfig(join(roadDataDirectory, versionId)));
      loaded = { versionId, actor };
    }
    return loaded.actor;
  }

  /** Starts `call` on the loaded tiles while their version is checked, and repeats it if they are stale. */
  async function callActor<Result>(call: (actor: Actor) => Promise<Result>): Promise<Result> {
    const loadedActor = loaded?.actor;
    const earlyResult = loadedActor && call(loadedActor);
    const [currentActor] = await Promise.all([getActor(), earlyResult?.catch(() => undefined)]);
    return earlyResult && currentActor === loadedActor ? earlyResult : call(currentActor);
  }

  return {
    findRoute(origin, destination, purpose = 'navigation') {
      const query = {
        locations: [origin, destination].map((point) => ({
          ...toLocation(point),
          ...SNAP_OPTIONS[purpose],
        })),
        costing: 'auto',
        directions_type: 'none',
      };
      return enqueueCall(purpose, async () => {
        const [response, travelTimeFactor] = await Promise.all([
          callActor((actor) => actor.route(query).catch(throwRoutingError)),
          getTravelTimeFactor(database, clock.now(), timeZone),
        ]);
        const { summary, legs } = (response as RouteResponse).trip;
        const path = decodePolyline(legs[0].shape, SHAPE_PRECISION);
        return {
          origin: path[0] ?? origin,
          destination: path.at(-1) ?? destination,
          path,
          distanceMeters: Math.round(summary.length * 1000),
          durationSeconds: Math.round(summary.time * travelTimeFactor),
          freeFlowSeconds: Math.round(summary.time),
        };
      });
    },

    matchTrace(trace) {
      const query = {
        shape: trace.map(toLocation),
        costing: 'auto',
        shape_match: 'map_snap',
        trace_options: { gps_accuracy: 10 },
        filters: { attributes: ['shape'], action: 'include' },
      };
      return enqueueCall('metering', async () => {
        const response = await callActor((actor) => actor.traceAttributes(query).catch(() => null));
        return response && decodePolyline(response.shape, SHAPE_PRECISION);
      });
    },
  };
}
