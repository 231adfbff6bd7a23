import { defineInstanceState, type Context } from '../../context.js';
import { createBatcher } from '../../database/batcher.js';
import { buildMoveSql, getMoveParameters, PING_BATCH_INTERVAL_MS } from './driverMoves.js';
import type { Fix } from './position.js';

interface IdlePingInput {
  driverId: string;
  fix: Fix | null;
}

interface IdleDriver {
  driverId: string;
  online: boolean;
  isMoved: boolean;
  hasPendingOffer: boolean;
}

const WRITE_SQL = `WITH ${buildMoveSql('online')}
  SELECT user_id AS "driverId", online, user_id IN (SELECT user_id FROM moved) AS "isMoved",
    (SELECT count(*) > 0 FROM trip_offers WHERE driver_id = user_id AND response = 'pending')
      AS "hasPendingOffer"
  FROM driver_profiles WHERE user_id = ANY($6::uuid[])`;

async function writeIdlePings(
  { database }: Context,
  inputs: readonly IdlePingInput[],
): Promise<(IdleDriver | undefined)[]> {
  const moves = inputs.flatMap(({ driverId, fix }) => (fix ? { driverId, fix } : []));
  const drivers = await database.queryPrepared<IdleDriver>({
    name: 'writeIdlePings',
    text: WRITE_SQL,
    values: [...getMoveParameters(moves), inputs.map((input) => input.driverId)],
  });
  const driversById = new Map(drivers.map((driver) => [driver.driverId, driver]));
  return inputs.map((input) => driversById.get(input.driverId));
}

/** Commits concurrent idle pings together. A driver without a profile loads as undefined. */
export const getIdlePingWriter = defineInstanceState((context) =>
  createBatcher<IdlePingInput, IdleDriver | undefined>(
    (inputs) => writeIdlePings(context, inputs),
    PING_BATCH_INTERVAL_MS,
  ),
);
