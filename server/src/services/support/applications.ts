import type { Context } from '../../context.js';
import { ConflictError, NotFoundError } from '../../errors/AppError.js';
import { publishChange } from '../../realtime/invalidation.js';
import type { Page, PageQuery } from '../../schemas/common.js';
import type { ApplicationDecision, PersonSummary } from '../../schemas/support/people.js';
import { recordAuditEntry } from '../audit.js';
import { listDocuments } from '../drivers/documents.js';
import { ROW_LOCK } from '../trips/access.js';
import { calculateRevision, loadPeoplePage, lockPerson } from './people.js';

/** Lists the applicants who wait for a decision, oldest application first. */
export async function listApplications(
  context: Context,
  { cursor, limit }: PageQuery,
): Promise<Page<PersonSummary>> {
  const rows = await context.database.query<{ id: string }>(
    `SELECT user_id AS id FROM driver_profiles WHERE application_status = 'submitted'
       AND ($cursor::uuid IS NULL OR (submitted_at, user_id) >
         (SELECT submitted_at, user_id FROM driver_profiles WHERE user_id = $cursor))
     ORDER BY submitted_at, user_id LIMIT $limit + 1`,
    { cursor: cursor ?? null, limit },
  );
  return loadPeoplePage(context, rows, limit);
}

/** Applies the first decision on a submitted application, if it is still at `decision.revision`. */
export function decideApplication(
  context: Context,
  agentId: string,
  driverId: string,
  decision: ApplicationDecision,
): Promise<void> {
  const { database } = context;
  return database.runTransaction(async (transaction) => {
    // Every change to what the decision covers locks the user first, as this does.
    const user = await lockPerson(context, driverId, transaction);
    const profile = await database.DriverProfile.findByPk(driverId, {
      lock: ROW_LOCK,
      transaction,
    });
    if (!profile) throw new NotFoundError('Application');
    if (profile.applicationStatus !== 'submitted') {
      throw new ConflictError(
        'application_already_decided',
        `applicationStatus is ${profile.applicationStatus}`,
      );
    }
    const documents = await listDocuments(context, driverId, { transaction });
    const revision = calculateRevision(user, profile, documents);
    if (revision !== decision.revision) {
      throw new ConflictError(
        'application_changed',
        `revision ${decision.revision} is not the current revision ${revision}`,
      );
    }

    const reason = decision.status === 'rejected' ? decision.reason : null;
    await profile.update(
      { applicationStatus: decision.status, rejectReason: reason, offlineReason: null },
      { transaction },
    );
    await recordAuditEntry(
      context,
      {
        agentId,
        subjectId: driverId,
        action: `application_${decision.status}`,
        details: { reason },
      },
      transaction,
    );
    publishChange(context, driverId, 'account', transaction);
    publishChange(context, driverId, 'application', transaction);
  });
}
