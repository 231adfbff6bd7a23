import { Op } from 'sequelize';
import type { Context } from '../../context.js';
import { createPage, type Page, type PageQuery } from '../../schemas/common.js';
import type { TripSummary } from '../../schemas/trips.js';
import { getOwnTrip, type TripParty } from './access.js';
import { serializeTripSummary, type TripAudience } from './serializers.js';

interface HistoryQuery extends PageQuery {
  userId: string;
  party: TripParty;
  audience: TripAudience;
}

/** Lists a person's trips, newest first. */
export async function listTrips(
  context: Context,
  { userId, party, audience, cursor, limit }: HistoryQuery,
): Promise<Page<TripSummary>> {
  const cursorTrip = cursor ? await getOwnTrip(context, userId, cursor) : null;
  const afterCursor = cursorTrip && {
    requestedAt: { [Op.lte]: cursorTrip.requestedAt },
    [Op.not]: { requestedAt: cursorTrip.requestedAt, id: { [Op.gte]: cursorTrip.id } },
  };
  const trips = await context.database.Trip.findAll({
    attributes: { exclude: ['routePolyline', 'leg'] },
    where: { [`${party}Id`]: userId, ...afterCursor },
    order: [
      ['requestedAt', 'DESC'],
      ['id', 'DESC'],
    ],
    limit: limit + 1,
  });
  return createPage(
    trips.map((trip) => serializeTripSummary(trip, audience)),
    limit,
  );
}
