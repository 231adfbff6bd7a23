import { LRUCache } from 'lru-cache';
import { Op } from 'sequelize';
import { defineInstanceState, type Context } from '../../context.js';
import type { Trip } from '../../database/models/Trip.js';
import type {
  IdlePing,
  IdlePingResult,
  PingBatch,
  PingBatchResult,
} from '../../schemas/driving.js';
import { findPendingOffer } from '../dispatch/offerViews.js';
import { getOwnTrip, isActiveStatus } from '../trips/access.js';
import { getLastSequence } from '../trips/sequence.js';
import { parseFix } from './fixes.js';
import { routeCurrentLeg } from './legs.js';
import { getLegProgress, serializePosition, type Fix } from './position.js';

const OFF_ROUTE_METERS = 80;
const REROUTE_INTERVAL_MS = 20_000;

const getReroutedTripIds = defineInstanceState(
  () => new LRUCache<string, true>({ max: 20_000, ttl: REROUTE_INTERVAL_MS }),
);

async function moveDriver({ database }: Context, driverId: string, fix: Fix): Promise<void> {
  await database.DriverProfile.update(
    { lastLocation: fix.location, lastHeading: fix.heading, lastSeenAt: fix.recordedAt },
    {
      where: {
        userId: driverId,
        [Op.or]: [{ lastSeenAt: null }, { lastSeenAt: { [Op.lte]: fix.recordedAt } }],
      },
    },
  );
}

function publishPosition(context: Context, trip: Trip, driverId: string, fix: Fix): void {
  const progress = trip.leg && getLegProgress(trip.leg, fix.location);
  for (const recipient of [trip.passengerId, driverId]) {
    context.events.publish(recipient, {
      type: 'trip.position',
      tripId: trip.id,
      position: serializePosition(fix, progress),
    });
  }
  const reroutedTripIds = getReroutedTripIds(context);
  const isOffRoute = !progress || progress.offsetMeters > OFF_ROUTE_METERS;
  if (isOffRoute && trip.status !== 'arrived' && !reroutedTripIds.has(trip.id)) {
    reroutedTripIds.set(trip.id, true);
    context.tasks.start('routeCurrentLeg', () => routeCurrentLeg(context, trip.id, fix.location));
  }
}

/** Stores the position of an online driver who has no trip. An offline driver's is ignored. */
export async function recordIdlePing(
  context: Context,
  driverId: string,
  { ping, sentAt }: IdlePing,
): Promise<IdlePingResult> {
  const now = context.clock.now();
  const profile = await context.database.DriverProfile.findByPk(driverId);
  const fix = parseFix(ping, sentAt, now);
  if (fix && profile?.online) await moveDriver(context, driverId, fix);
  return {
    serverTime: now.toISOString(),
    online: profile?.online ?? false,
    offer: await findPendingOffer(context, driverId),
  };
}

/** Stores a trip's pings in order. A cancelled trip keeps them too, as evidence for support. */
export async function recordTripPings(
  context: Context,
  driverId: string,
  tripId: string,
  { pings, sentAt }: PingBatch,
): Promise<PingBatchResult> {
  const { LocationPing } = context.database;
  const now = context.clock.now();
  const trip = await getOwnTrip(context, driverId, tripId);
  let lastSequence = await getLastSequence(context, tripId);
  let newestFix: Fix | null = null;
  const outcomes: PingBatchResult['outcomes'] = [];
  for (const ping of pings) {
    const { sequence } = ping;
    const fix = parseFix(ping, sentAt, now);
    if (!fix) {
      outcomes.push('discarded');
    } else if (sequence <= lastSequence) {
      outcomes.push(
        (await LocationPing.count({ where: { tripId, sequence } })) ? 'duplicate' : 'out_of_order',
      );
    } else if (trip.status === 'completed') {
      outcomes.push('discarded');
    } else {
      await LocationPing.bulkCreate(
        [
          {
            tripId,
            sequence,
            driverId,
            ...fix.location,
            heading: fix.heading,
            recordedAt: fix.recordedAt,
          },
        ],
        { ignoreDuplicates: true },
      );
      outcomes.push('stored');
      lastSequence = sequence;
      newestFix = fix;
    }
  }
  if (newestFix && isActiveStatus(trip.status)) {
    await moveDriver(context, driverId, newestFix);
    publishPosition(context, trip, driverId, newestFix);
  }
  return { tripVersion: trip.version, outcomes };
}
