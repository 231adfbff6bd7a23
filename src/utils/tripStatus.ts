import type { TripStatus } from '../api/types';

const ACTIVE_STATUSES: TripStatus[] = ['requested', 'accepted', 'arrived', 'in_progress'];

export function isActiveStatus(status: TripStatus): boolean {
  return ACTIVE_STATUSES.includes(status);
}
