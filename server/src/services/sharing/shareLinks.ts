import { randomBytes } from 'node:crypto';
import type { Context } from '../../context.js';
import type { ShareLink } from '../../database/models/ShareLink.js';
import type { Coordinates } from '../../geo/coordinates.js';
import type { ShareLinkView } from '../../schemas/sharing.js';
import { parseFix } from '../tracking/fixes.js';
import { assertTripIsActive, getOwnTrip } from '../trips/access.js';

export const WATCHER_PATH = '/watch';

/** Makes 32 hexadecimal digits. Messaging apps cut a link at a trailing `-` or `_`. */
const TOKEN_BYTE_COUNT = 16;

/** Browsers never send a fragment, so the token reaches no proxy log and no referrer. */
function serializeShareLink({ settings }: Context, { token }: ShareLink): ShareLinkView {
  return { url: `${settings.PUBLIC_URL.replace(/\/+$/, '')}${WATCHER_PATH}#${token}` };
}

export async function findShareLink(
  context: Context,
  userId: string,
  tripId: string,
): Promise<ShareLinkView | null> {
  await getOwnTrip(context, userId, tripId);
  const link = await context.database.ShareLink.findOne({
    where: { tripId, createdBy: userId, expiresAt: null },
  });
  return link && serializeShareLink(context, link);
}

/** Returns the link that `userId` is sharing, and creates it on the first call. */
export function createShareLink(
  context: Context,
  userId: string,
  tripId: string,
): Promise<ShareLinkView> {
  const { database, clock } = context;
  return database.runTransaction(async (transaction) => {
    assertTripIsActive(await getOwnTrip(context, userId, tripId, transaction));
    const owner = { tripId, createdBy: userId, expiresAt: null };
    const link =
      (await database.ShareLink.findOne({ where: owner, transaction })) ??
      (await database.ShareLink.create(
        { ...owner, token: randomBytes(TOKEN_BYTE_COUNT).toString('hex'), createdAt: clock.now() },
        { transaction },
      ));
    return serializeShareLink(context, link);
  });
}

/** Revokes the link of `userId`. The other party's link keeps working. */
export async function stopSharing(context: Context, userId: string, tripId: string): Promise<void> {
  await getOwnTrip(context, userId, tripId);
  await context.database.ShareLink.update(
    { expiresAt: context.clock.now(), passengerLocation: null, passengerSeenAt: null },
    { where: { tripId, createdBy: userId, expiresAt: null } },
  );
}

/** Stores the position on the passenger's own link, so that the driver's watchers never see it. */
export async function recordPassengerPosition(
  context: Context,
  passengerId: string,
  tripId: string,
  location: Coordinates,
): Promise<void> {
  assertTripIsActive(await getOwnTrip(context, passengerId, tripId));
  const now = context.clock.now();
  const fix = parseFix({ location, recordedAt: now.toISOString() }, now.toISOString(), now);
  if (!fix) return;
  await context.database.ShareLink.update(
    { passengerLocation: fix.location, passengerSeenAt: fix.recordedAt },
    { where: { tripId, createdBy: passengerId, expiresAt: null } },
  );
}
