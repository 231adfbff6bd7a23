import { Op } from 'sequelize';
import type { Context } from '../../context.js';
import type { EarningsQuery, EarningsSummary } from '../../schemas/earnings.js';
import {
  formatOperatorDate,
  getPeriodRange,
  toOperatorTime,
  type Period,
  type TimeRange,
} from './periods.js';
import { sumFaresByBucket, ZERO_TOTAL } from './totals.js';

function listBucketStarts(context: Context, period: Period, { start, end }: TimeRange): Date[] {
  const unit = period === 'day' ? 'hour' : 'day';
  const starts: Date[] = [];
  for (let time = start; time < end;) {
    starts.push(time);
    time = toOperatorTime(context, time).endOf(unit).plus(1).toJSDate();
  }
  return starts;
}

export async function getEarningsSummary(
  context: Context,
  driverId: string,
  { period, date }: EarningsQuery,
): Promise<EarningsSummary> {
  const { start, end } = getPeriodRange(context, period, date);
  const bucketStarts = listBucketStarts(context, period, { start, end });
  const totals = await sumFaresByBucket(context, driverId, bucketStarts, end);
  const earlierTrip = await context.database.Trip.findOne({
    attributes: ['endedAt'],
    where: { driverId, status: 'completed', endedAt: { [Op.lt]: start } },
  });
  const formatDateBefore = (time: Date): string =>
    formatOperatorDate(context, new Date(time.getTime() - 1));
  return {
    totalMxn: totals.reduce((sum, total) => sum + total.totalMxn, 0),
    tripCount: totals.reduce((sum, total) => sum + total.tripCount, 0),
    firstDate: formatOperatorDate(context, start),
    lastDate: formatDateBefore(end),
    previousDate: earlierTrip && formatDateBefore(start),
    nextDate: end <= context.clock.now() ? formatOperatorDate(context, end) : null,
    buckets: bucketStarts.map((bucketStart, index) => ({
      ...(totals[index] ?? ZERO_TOTAL),
      date: formatOperatorDate(context, bucketStart),
      hour: toOperatorTime(context, bucketStart).hour,
    })),
  };
}
