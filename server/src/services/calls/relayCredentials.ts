import { createHmac } from 'node:crypto';
import type { Context } from '../../context.js';
import { ConflictError } from '../../errors/AppError.js';
import type { RelayCredentials } from '../../schemas/calls.js';
import { getTripParty } from '../trips/access.js';
import { getTripContact } from '../trips/contact.js';

/** coturn checks the expiry when a phone connects, so a call may last longer than this. */
const CREDENTIAL_LIFETIME_SECONDS = 600;

function getRelaySettings({ settings }: Context): { urls: string[]; secret: string } {
  if (!settings.TURN_URL || !settings.TURN_SECRET) {
    throw new ConflictError('relay_not_configured', 'TURN_URL and TURN_SECRET are not set');
  }
  return {
    urls: settings.TURN_URL.split(',').map((url) => url.trim()),
    secret: settings.TURN_SECRET,
  };
}

/** Signs credentials for coturn's `use-auth-secret` mode. They identify a trip's party, not a user. */
export async function createRelayCredentials(
  context: Context,
  userId: string,
  tripId: string,
): Promise<RelayCredentials> {
  const { trip } = await getTripContact(context, userId, tripId);
  const { urls, secret } = getRelaySettings(context);
  const expirySeconds =
    Math.floor(context.clock.now().getTime() / 1000) + CREDENTIAL_LIFETIME_SECONDS;
  const username = `${expirySeconds}:${getTripParty(trip, userId)}-${trip.id}`;
  return {
    urls,
    username,
    credential: createHmac('sha1', secret).update(username).digest('base64'),
  };
}
