import { stubRoute } from '../../test/fakeApi';
import { buildTrip, getTimestamp } from '../../test/fixtures';
import { refreshLiveState } from './liveState';
import { applyTrip, useTripStore } from './trip';

function buildEmptyLiveState() {
  return { trip: null, offer: null, serverTime: getTimestamp() };
}

test('drops a stored trip that the server no longer has', async () => {
  applyTrip(buildTrip());
  stubRoute('GET /me/live', buildEmptyLiveState());

  await refreshLiveState();

  expect(useTripStore.getState().trip).toBeNull();
});

test('keeps a trip that was requested while the poll was in flight', async () => {
  stubRoute('GET /me/live', () => {
    applyTrip(buildTrip());
    return buildEmptyLiveState();
  });

  await refreshLiveState();

  expect(useTripStore.getState().trip.id).toBe('trip-1');
});
