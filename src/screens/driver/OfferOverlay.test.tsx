import { act, screen, waitForElementToBeRemoved } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { BackHandler } from 'react-native';
import { synchronizeClock } from '../../store/connection';
import { applyOffer } from '../../store/offer';
import { applyTrip } from '../../store/trip';
import { buildDriverTrip, stubLiveState, stubUploads } from '../../../test/driving';
import { createRefusal, stubFailure, stubRoute } from '../../../test/fakeApi';
import { buildDriver, buildOffer, FARE, getTimestamp } from '../../../test/fixtures';
import { pressControl, renderApp } from '../../../test/renderWithProviders';

async function renderOffer(buildOverrides = () => ({}), options = {}) {
  await renderApp({ account: buildDriver({ online: true }), ...options });
  act(() => applyOffer(buildOffer(buildOverrides())));
}

test('shows the fare, the areas, the banknote and the women-only badge', async () => {
  await renderOffer(() => ({ womenOnly: true, banknoteMxn: 200 }));

  for (const text of ['$79', 'Roma Norte', 'Centro', 'All yours · pays with $200', 'Women only']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('ignores a tap on Accept as the offer appears', async () => {
  await renderOffer();

  expect(screen.getByRole('button', { name: 'Accept' })).toBeDisabled();
});

test('opens the live trip on Accept', async () => {
  stubRoute('POST /offers/offer-1/accept', buildDriverTrip());
  await renderOffer();

  await pressControl('Accept');

  expect(await screen.findByText('Orizaba 152')).toBeOnTheScreen();
});

test('closes on Decline', async () => {
  stubRoute('POST /offers/offer-1/decline', {});
  await renderOffer();

  await pressControl('Decline');

  expect(screen.queryByRole('timer')).toBeNull();
});

test('closes and says why when the offer is gone', async () => {
  stubFailure('POST /offers/offer-1/accept', createRefusal(409, 'offer_unavailable'));
  await renderOffer();

  await pressControl('Accept');

  expect(await screen.findByText('That trip is no longer available.')).toBeOnTheScreen();
  expect(screen.queryByRole('timer')).toBeNull();
});

test.each([-3600, 3600])(
  "counts down on the server's clock when it is %d s from the phone's",
  async (offsetSeconds) => {
    synchronizeClock(getTimestamp(offsetSeconds));

    await renderOffer(() => ({ expiresAt: getTimestamp(offsetSeconds + 10) }));

    expect(screen.getByRole('timer', { name: /^([5-9]|10) seconds left$/ })).toBeOnTheScreen();
  },
);

test('vibrates through the last seconds and closes at zero', async () => {
  await renderOffer(() => ({ expiresAt: getTimestamp(2) }));

  await waitForElementToBeRemoved(() => screen.queryByRole('timer'), { timeout: 10_000 });

  expect(Haptics.impactAsync).toHaveBeenCalled();
});

test('fetches the offer that a push message announces', async () => {
  const push = { register: async () => undefined, onMessage: jest.fn(() => () => undefined) };
  await renderApp({ account: buildDriver({ online: true }), services: { push } });
  stubLiveState({ offer: buildOffer() });

  await act(async () => push.onMessage.mock.calls[0][0]({ type: 'offer', offerId: 'offer-1' }));

  expect(await screen.findByRole('timer')).toBeOnTheScreen();
});

test('waits until the previous fare is collected', async () => {
  const trip = buildDriverTrip({ status: 'completed', fare: FARE, paymentStatus: 'pending' });
  stubUploads(trip);
  await renderOffer(undefined, { trip });
  expect(screen.queryByRole('timer')).toBeNull();

  await pressControl('Cash collected');

  expect(await screen.findByRole('timer')).toBeOnTheScreen();
});

test("keeps Android's back button from the covered screen", async () => {
  const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderOffer();

  const [, handleBackPress] = addBackListener.mock.lastCall;

  expect(handleBackPress()).toBe(true);
});

test("closes the previous trip's chat on Accept", async () => {
  const trip = buildDriverTrip();
  stubUploads(trip);
  stubRoute('POST /offers/offer-1/accept', buildDriverTrip({ id: 'trip-2' }));
  await renderApp({ account: buildDriver({ online: true }), trip });
  await pressControl('Message');
  act(() => {
    applyTrip({ ...trip, version: 2, status: 'cancelled_passenger' });
    applyOffer(buildOffer());
  });

  await pressControl('Accept');

  expect(screen.getByText('Orizaba 152')).toBeVisible();
});
