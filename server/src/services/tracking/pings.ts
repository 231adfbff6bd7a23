import type { Context } from '../../context.js';
import type {
  IdlePing,
  IdlePingResult,
  PingBatch,
  PingBatchResult,
} from '../../schemas/driving.js';
import { findPendingOffer } from '../dispatch/offerViews.js';
import { moveDriver, type DriverMove } from './driverMoves.js';
import { parseFix } from './fixes.js';
import { getIdlePingWriter } from './idlePingWriter.js';
import { getLegProgress, serializePosition } from './position.js';
import { rerouteIfOffRoute } from './rerouting.js';
import { getTripPingWriter, type TrackedTrip } from './tripPingWriter.js';

function publishPosition(context: Context, trip: TrackedTrip, { driverId, fix }: DriverMove): void {
  const progress = trip.leg && getLegProgress(trip.leg, fix.location, fix.heading);
  const position = serializePosition(fix, progress);
  for (const recipient of [trip.passengerId, driverId]) {
    context.events.publish(recipient, { type: 'trip.position', tripId: trip.id, position });
  }
  if (trip.status !== 'arrived') rerouteIfOffRoute(context, trip.id, fix.location, progress);
}

/** Stores the position of an online driver who has no trip. An offline driver's is ignored. */
export async function recordIdlePing(
  context: Context,
  driverId: string,
  { ping, sentAt }: IdlePing,
): Promise<IdlePingResult> {
  const now = context.clock.now();
  const fix = parseFix(ping, sentAt, now);
  const driver = await getIdlePingWriter(context).load({ driverId, fix });
  if (fix && driver?.online && !driver.isMoved) await moveDriver(context, { driverId, fix });
  return {
    serverTime: now.toISOString(),
    online: driver?.online ?? false,
    offer: driver?.hasPendingOffer ? await findPendingOffer(context, driverId) : null,
  };
}

/** Stores a trip's pings in order. A cancelled trip keeps them too, as evidence for support. */
export async function recordTripPings(
  context: Context,
  driverId: string,
  tripId: string,
  { pings, sentAt }: PingBatch,
): Promise<PingBatchResult> {
  const now = context.clock.now();
  const { trip, outcomes, move, isMoved } = await getTripPingWriter(context).load({
    tripId,
    driverId,
    pings: pings.map((ping) => ({ sequence: ping.sequence, fix: parseFix(ping, sentAt, now) })),
  });
  if (move && !isMoved) await moveDriver(context, move);
  if (move) publishPosition(context, trip, move);
  return { tripVersion: trip.version, outcomes };
}
