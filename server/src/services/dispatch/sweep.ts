import pLimit from 'p-limit';
import { Op } from 'sequelize';
import type { Context } from '../../context.js';
import { ROW_LOCK } from '../trips/access.js';
import { advanceSearch } from './search.js';

const SWEEP_CONCURRENCY = 3;

/** Advances every search whose `nextDispatchAt` has passed. Instances skip each other's trips. */
export async function advanceDueSearches(context: Context): Promise<void> {
  const { database, clock, logger } = context;
  const isDue = { status: 'requested', nextDispatchAt: { [Op.lte]: clock.now() } } as const;
  const dueTrips = await database.Trip.findAll({
    attributes: ['id'],
    where: isDue,
    order: ['nextDispatchAt'],
  });
  const limitConcurrency = pLimit(SWEEP_CONCURRENCY);
  await Promise.all(
    dueTrips.map(({ id }) =>
      limitConcurrency(() =>
        database
          .runTransaction(async (transaction) => {
            const trip = await database.Trip.findOne({
              where: { id, ...isDue },
              lock: ROW_LOCK,
              skipLocked: true,
              transaction,
            });
            if (trip) await advanceSearch(context, trip, transaction);
          })
          .catch((error: unknown) =>
            logger.error({ err: error, tripId: id }, 'advanceSearch failed'),
          ),
      ),
    ),
  );
}
