import { buildTrip, getTimestamp } from '../../test/fixtures';
import { applyTrip, dismissTrip, useTripStore } from './trip';

function getStoredTrip() {
  return useTripStore.getState().trip;
}

test('ignores an older version of the trip', () => {
  applyTrip(buildTrip({ version: 3, status: 'arrived' }));

  applyTrip(buildTrip({ version: 2, status: 'accepted' }));

  expect(getStoredTrip().status).toBe('arrived');
});

test('ignores a late payload of a dismissed trip', () => {
  applyTrip(buildTrip());
  dismissTrip();

  applyTrip(buildTrip());

  expect(getStoredTrip()).toBeNull();
});

test('ignores a change to a past trip', () => {
  applyTrip(buildTrip({ id: 'past-trip', status: 'completed' }));

  expect(getStoredTrip()).toBeNull();
});

test('replaces the stored trip with a newer active one', () => {
  applyTrip(buildTrip({ requestedAt: getTimestamp(-600) }));

  applyTrip(buildTrip({ id: 'trip-2' }));

  expect(getStoredTrip().id).toBe('trip-2');
});
