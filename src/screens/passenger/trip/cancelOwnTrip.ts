import { cancelTrip } from '../../../api/trips';
import { applyTrip, dismissTrip } from '../../../store/trip';

export async function cancelOwnTrip(tripId: string): Promise<void> {
  applyTrip(await cancelTrip(tripId));
  dismissTrip();
}
