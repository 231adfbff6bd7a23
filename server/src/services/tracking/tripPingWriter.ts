import { defineInstanceState, type Context } from '../../context.js';
import { createBatcher } from '../../database/batcher.js';
import type { Trip } from '../../database/models/Trip.js';
import { NotFoundError } from '../../errors/AppError.js';
import type { PingBatchResult } from '../../schemas/driving.js';
import { isActiveStatus } from '../trips/access.js';
import { buildLastSequenceSql } from '../trips/sequence.js';
import {
  buildMoveSql,
  getMoveParameters,
  PING_BATCH_INTERVAL_MS,
  type DriverMove,
} from './driverMoves.js';
import type { Fix } from './position.js';

interface TripPingInput {
  tripId: string;
  driverId: string;
  /** `fix` is null for a ping that cannot be trusted. */
  pings: { sequence: number; fix: Fix | null }[];
}

export type TrackedTrip = Pick<
  Trip,
  'id' | 'version' | 'status' | 'passengerId' | 'driverId' | 'leg'
> & {
  lastSequence: number;
  /** Only those from the lowest sequence in the batch onwards. */
  storedSequences: number[];
};

type NewPing = DriverMove & { tripId: string; sequence: number };

interface ClassifiedPings {
  trip: TrackedTrip;
  outcomes: PingBatchResult['outcomes'];
  newPings: NewPing[];
  /** The last new ping, if the trip is active. */
  move: DriverMove | undefined;
}

type WrittenPings = ClassifiedPings & { isMoved: boolean };

const READ_SQL = `
  SELECT trips.id, version, status, passenger_id AS "passengerId", driver_id AS "driverId", leg,
    ${buildLastSequenceSql('trips.id')} AS "lastSequence",
    ARRAY(SELECT sequence FROM location_pings
          WHERE trip_id = trips.id AND sequence >= lowest_sequence) AS "storedSequences"
  FROM (SELECT id, min(sequence) AS lowest_sequence
        FROM unnest($1::uuid[], $2::integer[]) AS input(id, sequence) GROUP BY id) inputs
  JOIN trips USING (id)`;

/** The fixed insert order keeps two instances that hold the same retried pings from deadlocking. */
const WRITE_SQL = `WITH ${buildMoveSql('true')}, inserted AS (
    INSERT INTO location_pings (driver_id, lat, lng, heading, recorded_at, trip_id, sequence)
    SELECT * FROM unnest($6::uuid[], $7::float8[], $8::float8[], $9::real[], $10::timestamptz[],
                         $11::uuid[], $12::integer[])
      AS ping(driver_id, lat, lng, heading, recorded_at, trip_id, sequence)
    ORDER BY trip_id, sequence
    ON CONFLICT DO NOTHING
  )
  SELECT user_id AS "driverId" FROM moved`;

async function loadTrips(
  { database }: Context,
  inputs: readonly TripPingInput[],
): Promise<Map<string, TrackedTrip>> {
  const trips = await database.queryPrepared<TrackedTrip>({
    name: 'loadTrackedTrips',
    text: READ_SQL,
    values: [
      inputs.map((input) => input.tripId),
      inputs.map((input) => Math.min(...input.pings.map((ping) => ping.sequence))),
    ],
  });
  return new Map(trips.map((trip) => [trip.id, trip]));
}

/** Decides each ping's outcome, and advances `trip` for any later input of the same batch. */
function classifyPings(
  trip: TrackedTrip,
  { tripId, driverId, pings }: TripPingInput,
): ClassifiedPings {
  const newPings: NewPing[] = [];
  const outcomes = pings.map(({ sequence, fix }) => {
    if (!fix) return 'discarded';
    if (sequence <= trip.lastSequence) {
      return trip.storedSequences.includes(sequence) ? 'duplicate' : 'out_of_order';
    }
    if (trip.status === 'completed') return 'discarded';
    trip.lastSequence = sequence;
    trip.storedSequences.push(sequence);
    newPings.push({ tripId, driverId, sequence, fix });
    return 'stored';
  });
  const move = isActiveStatus(trip.status) ? newPings.at(-1) : undefined;
  return { trip, outcomes, newPings, move };
}

/** Commits the new pings and moves in one statement, and returns the ids of the moved drivers. */
async function storePings({ database }: Context, batch: ClassifiedPings[]): Promise<Set<string>> {
  const newPings = batch.flatMap((classified) => classified.newPings);
  if (newPings.length === 0) return new Set();
  const movedDrivers = await database.queryPrepared<{ driverId: string }>({
    name: 'storeTripPings',
    text: WRITE_SQL,
    values: [
      ...getMoveParameters(batch.flatMap((classified) => classified.move ?? [])),
      ...getMoveParameters(newPings),
      newPings.map((ping) => ping.tripId),
      newPings.map((ping) => ping.sequence),
    ],
  });
  return new Set(movedDrivers.map((driver) => driver.driverId));
}

async function writeTripPings(
  context: Context,
  inputs: readonly TripPingInput[],
): Promise<(WrittenPings | Error)[]> {
  const tripsById = await loadTrips(context, inputs);
  const batch = inputs.map((input) => {
    const trip = tripsById.get(input.tripId.toLowerCase());
    return trip?.driverId === input.driverId ? classifyPings(trip, input) : null;
  });
  const movedDriverIds = await storePings(
    context,
    batch.filter((classified) => classified !== null),
  );
  return batch.map((classified) =>
    classified
      ? { ...classified, isMoved: movedDriverIds.has(classified.move?.driverId ?? '') }
      : new NotFoundError('Trip'),
  );
}

/** Commits the pings of concurrent requests together. A load resolves after the commit. */
export const getTripPingWriter = defineInstanceState((context) =>
  createBatcher<TripPingInput, WrittenPings>(
    (inputs) => writeTripPings(context, inputs),
    PING_BATCH_INTERVAL_MS,
  ),
);
