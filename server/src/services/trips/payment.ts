import type { Context } from '../../context.js';
import type { Trip } from '../../database/models/Trip.js';
import { ConflictError } from '../../errors/AppError.js';
import { publishChange } from '../../realtime/invalidation.js';
import type { Payment } from '../../schemas/driving.js';
import { openReport } from '../reports/openReport.js';
import { getOwnTrip } from './access.js';
import { updateTrip } from './transitions.js';

/** Records the outcome of cash collection. The first answer stands. */
export function recordPayment(
  context: Context,
  driverId: string,
  tripId: string,
  payment: Payment,
): Promise<Trip> {
  return context.database.runTransaction(async (transaction) => {
    const trip = await getOwnTrip(context, driverId, tripId, transaction);
    if (trip.status !== 'completed') {
      throw new ConflictError('trip_not_completed', `Trip status is ${trip.status}`);
    }
    if (trip.paymentStatus !== 'pending') return trip;

    const cashCollectedMxn = payment.status === 'collected' ? payment.cashCollectedMxn : null;
    await updateTrip(
      context,
      trip,
      { paymentStatus: payment.status, cashCollectedMxn },
      transaction,
    );
    if (payment.status === 'unpaid') {
      await openReport(
        context,
        { tripId, reporterId: driverId, source: 'unpaid_fare', category: 'fare', text: '' },
        transaction,
      );
    }
    publishChange(context, driverId, 'earnings', transaction);
    return trip;
  });
}
