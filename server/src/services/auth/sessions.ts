import { createHash, randomBytes } from 'node:crypto';
import { defineInstanceState, type Context } from '../../context.js';
import { createBatcher } from '../../database/batcher.js';
import type { Role, UserStatus } from '../../database/models/User.js';

export interface SessionUser {
  id: string;
  role: Role | null;
  status: UserStatus;
  /** The hash of the bearer token. */
  sessionId: string;
}

const LOOKUP_INTERVAL_MS = 3;

function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}

/** Batches concurrent lookups without caching, so that sign-out and suspension act at once. */
const getSessionLoader = defineInstanceState(({ database }) =>
  createBatcher<string, SessionUser | null>(async (tokenHashes) => {
    const users = await database.queryPrepared<SessionUser>({
      name: 'findSessionUsers',
      text: `SELECT users.id, role, status, token_hash AS "sessionId"
             FROM sessions JOIN users ON users.id = user_id
             WHERE token_hash = ANY($1) AND status <> 'deleted'`,
      values: [tokenHashes],
    });
    const usersByTokenHash = new Map(users.map((user) => [user.sessionId, user]));
    return tokenHashes.map((tokenHash) => usersByTokenHash.get(tokenHash) ?? null);
  }, LOOKUP_INTERVAL_MS),
);

export function findSessionUser(context: Context, token: string): Promise<SessionUser | null> {
  return getSessionLoader(context).load(hashToken(token));
}

/** Returns the new session's bearer token. Only its hash is stored. */
export async function createSession({ database, clock }: Context, userId: string): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await database.Session.create({ tokenHash: hashToken(token), userId, createdAt: clock.now() });
  return token;
}

export async function endSession({ database, events }: Context, user: SessionUser): Promise<void> {
  await database.Session.destroy({ where: { tokenHash: user.sessionId } });
  events.publish(user.id, { type: 'session.ended', sessionId: user.sessionId });
}
