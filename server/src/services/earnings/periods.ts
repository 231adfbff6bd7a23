import { DateTime } from 'luxon';
import type { Context } from '../../context.js';

export const PERIODS = ['day', 'week', 'month'] as const;

export type Period = (typeof PERIODS)[number];

/** Includes `start` and excludes `end`. */
export interface TimeRange {
  start: Date;
  end: Date;
}

export function toOperatorTime({ settings }: Context, time: Date): DateTime {
  return DateTime.fromJSDate(time, { zone: settings.TIME_ZONE });
}

/** Returns the operator's calendar date at `time`, as YYYY-MM-DD. */
export function formatOperatorDate(context: Context, time: Date): string {
  return toOperatorTime(context, time).toFormat('yyyy-MM-dd');
}

/**
 * Returns the period that contains `date` (YYYY-MM-DD, today by default) in the operator's time
 * zone. Weeks start on Monday.
 */
export function getPeriodRange(context: Context, period: Period, date?: string): TimeRange {
  const day = date
    ? DateTime.fromISO(date, { zone: context.settings.TIME_ZONE })
    : toOperatorTime(context, context.clock.now());
  return { start: day.startOf(period).toJSDate(), end: day.endOf(period).plus(1).toJSDate() };
}
