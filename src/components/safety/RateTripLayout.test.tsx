import { fireEvent, screen } from '@testing-library/react-native';
import { FareView } from '../../screens/passenger/trip/FareView';
import { RatePassengerView } from '../../screens/trips/RatePassengerView';
import { useTripStore } from '../../store/trip';
import { createNetworkError, createRefusal, stubFailure, stubRoute } from '../../../test/fakeApi';
import { buildDriver, buildPassenger, buildTrip, FARE } from '../../../test/fixtures';
import { pressControl, renderWithProviders } from '../../../test/renderWithProviders';

const ROUTE = 'POST /trips/trip-1/ratings';
const trip = buildTrip({ status: 'completed', fare: FARE, paymentStatus: 'collected' });

function renderFareView(account = buildPassenger()) {
  return renderWithProviders(<FareView trip={trip} />, { account, trip });
}

async function sendRating() {
  await pressControl('4 stars', 'radio');
  fireEvent.changeText(screen.getByLabelText('Leave a comment (optional)'), 'Very kind');
  await pressControl('Send rating');
}

test.each([
  ['passenger', FareView, buildPassenger()],
  ['driver', RatePassengerView, buildDriver()],
])("sends the %s's rating and leaves the trip", async (_role, View, account) => {
  const rateTrip = stubRoute(ROUTE, {});
  await renderWithProviders(<View trip={trip} />, { account, trip });

  await sendRating();

  expect(rateTrip).toHaveBeenCalledWith({ stars: 4, comment: 'Very kind' });
  expect(useTripStore.getState().trip).toBeNull();
});

test('disables sending until stars are chosen', async () => {
  await renderFareView();

  expect(screen.getByRole('button', { name: 'Send rating' })).toBeDisabled();
});

test('leaves the trip on Skip', async () => {
  await renderFareView();

  await pressControl('Skip');

  expect(useTripStore.getState().trip).toBeNull();
});

test('stays on the trip after a failed send', async () => {
  stubFailure(ROUTE, createNetworkError('ETIMEDOUT'));
  await renderFareView();

  await sendRating();

  expect(await screen.findByText('The connection is slow. Try again.')).toBeOnTheScreen();
  expect(useTripStore.getState().trip).not.toBeNull();
});

test('leaves the trip when an earlier send had already been saved', async () => {
  stubFailure(ROUTE, createRefusal(409, 'already_rated'));
  await renderFareView();

  await sendRating();

  expect(useTripStore.getState().trip).toBeNull();
});

test('says that one star ends matching with the person', async () => {
  await renderFareView();

  await pressControl('1 star', 'radio');

  expect(screen.getByText(/not be matched with this person again/)).toBeOnTheScreen();
});

test('offers a suspended person no rating', async () => {
  await renderFareView(buildPassenger({ status: 'suspended' }));

  expect(screen.queryByText('Send rating')).toBeNull();
});

test('asks for no money when the fare is voided', async () => {
  await renderWithProviders(<FareView trip={{ ...trip, fareVoided: true }} />, {
    account: buildPassenger(),
  });

  expect(screen.getByText('$0')).toBeOnTheScreen();
});
