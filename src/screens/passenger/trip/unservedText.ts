import i18next from 'i18next';
import type { Trip } from '../../../api/types';

export interface StatusText {
  title: string;
  body: string;
}

type MessageKey =
  'noDriver' | 'noWomanDriver' | 'driverCancelled' | 'closedBySupport' | 'cancelled';

function getMessageKey({ status, womenOnly, cancelReason }: Trip): MessageKey {
  if (cancelReason === 'closed_by_support') return 'closedBySupport';
  if (status === 'no_driver') return womenOnly ? 'noWomanDriver' : 'noDriver';
  return status === 'cancelled_driver' ? 'driverCancelled' : 'cancelled';
}

/** Explains why `trip` ended without a ride. */
export function getUnservedText(trip: Trip): StatusText {
  const messageKey = getMessageKey(trip);
  return {
    title: i18next.t(`passenger.${messageKey}`, { name: trip.counterpart?.firstName }),
    body: i18next.t(`passenger.${messageKey}Hint`),
  };
}
