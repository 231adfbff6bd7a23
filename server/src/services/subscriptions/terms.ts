import { DateTime } from 'luxon';
import { addSeconds, SECONDS_PER_DAY } from '../../config/clock.js';
import { RULES } from '../../config/rules.js';
import type { Subscription, SubscriptionStatus } from '../../database/models/Subscription.js';

const GRACE_SECONDS = RULES.subscriptionGraceDays * SECONDS_PER_DAY;

/** Events with the same `occurredAt` apply in this order. */
export const BILLING_EVENT_TYPES = ['overdue', 'paid', 'cancelled', 'ended'] as const;

export interface BillingChange {
  /**
   * `paid` activates or extends. `overdue` starts the grace period. `cancelled` keeps the paid
   * period, without grace. `ended` stops the subscription at `occurredAt`.
   */
  type: (typeof BILLING_EVENT_TYPES)[number];
  occurredAt: Date;
  /** For `paid`: the end of the period that the provider charged for. Without it, a month is added. */
  periodEnd?: Date | null;
}

export type SubscriptionTerm = Pick<Subscription, 'status' | 'currentPeriodEnd' | 'usableUntil'>;

/** Months count from one anchor, so that 31 January leads to 28 February and then to 31 March. */
interface PaidPeriod {
  anchor: Date;
  monthCount: number;
  isCancelled: boolean;
}

function getPeriodEnd({ anchor, monthCount }: PaidPeriod, timeZone: string): Date {
  return DateTime.fromJSDate(anchor, { zone: timeZone }).plus({ months: monthCount }).toJSDate();
}

function getUsableUntil(period: PaidPeriod, timeZone: string): Date {
  return addSeconds(getPeriodEnd(period, timeZone), period.isCancelled ? 0 : GRACE_SECONDS);
}

function applyPayment(
  period: PaidPeriod | null,
  { occurredAt, periodEnd }: BillingChange,
  timeZone: string,
): PaidPeriod {
  if (periodEnd) {
    return period && getPeriodEnd(period, timeZone) >= periodEnd
      ? { ...period, isCancelled: false }
      : { anchor: periodEnd, monthCount: 0, isCancelled: false };
  }
  return period && occurredAt < getUsableUntil(period, timeZone)
    ? { anchor: period.anchor, monthCount: period.monthCount + 1, isCancelled: false }
    : { anchor: occurredAt, monthCount: 1, isCancelled: false };
}

function applyChange(
  period: PaidPeriod | null,
  change: BillingChange,
  timeZone: string,
): PaidPeriod | null {
  if (change.type === 'paid') return applyPayment(period, change, timeZone);
  if (!period) return null;
  if (change.type === 'cancelled') return { ...period, isCancelled: true };
  const isCancelled = period.isCancelled || change.type === 'ended';
  return change.occurredAt < getPeriodEnd(period, timeZone)
    ? { anchor: change.occurredAt, monthCount: 0, isCancelled }
    : { ...period, isCancelled };
}

function compareChanges(first: BillingChange, second: BillingChange): number {
  return (
    first.occurredAt.getTime() - second.occurredAt.getTime() ||
    BILLING_EVENT_TYPES.indexOf(first.type) - BILLING_EVENT_TYPES.indexOf(second.type) ||
    (first.periodEnd?.getTime() ?? 0) - (second.periodEnd?.getTime() ?? 0)
  );
}

/** Replays a driver's whole billing history. The result does not depend on the order of `changes`. */
export function calculateTerm(changes: BillingChange[], timeZone: string): SubscriptionTerm {
  let period: PaidPeriod | null = null;
  for (const change of [...changes].sort(compareChanges)) {
    period = applyChange(period, change, timeZone);
  }
  if (!period) return { status: 'none', currentPeriodEnd: null, usableUntil: null };
  return {
    status: period.isCancelled ? 'cancelled' : 'active',
    currentPeriodEnd: getPeriodEnd(period, timeZone),
    usableUntil: getUsableUntil(period, timeZone),
  };
}

/** Returns the status that `term` has reached at `now`, which may be ahead of the stored one. */
export function getStatusAt(term: SubscriptionTerm | null, now: Date): SubscriptionStatus {
  if (!term?.currentPeriodEnd || !term.usableUntil) return 'none';
  if (term.usableUntil <= now) return 'expired';
  return term.currentPeriodEnd <= now ? 'past_due' : term.status;
}

export function isUsableAt(term: SubscriptionTerm | null, now: Date): boolean {
  return term?.usableUntil ? term.usableUntil > now : false;
}
