import { screen } from '@testing-library/react-native';
import { createNetworkError, stubFailure, stubRoute } from '../../../test/fakeApi';
import { buildPassenger, buildTrip, FARE } from '../../../test/fixtures';
import {
  pressControl,
  pressTab,
  renderApp,
  renderWithProviders,
} from '../../../test/renderWithProviders';
import { HistoryScreen } from './HistoryScreen';

const completedTrip = buildTrip({ status: 'completed', fare: FARE });

test('shows the empty state when the account has no trips', async () => {
  stubRoute('GET /trips', { items: [], nextCursor: null });

  await renderWithProviders(<HistoryScreen />, { account: buildPassenger() });

  expect(await screen.findByText('No trips yet')).toBeOnTheScreen();
});

test('loads the list on retry after a timeout', async () => {
  stubFailure('GET /trips', createNetworkError('ETIMEDOUT'));
  await renderWithProviders(<HistoryScreen />, { account: buildPassenger() });
  await screen.findByText('The connection is slow. Try again.');
  stubRoute('GET /trips', { items: [completedTrip], nextCursor: null });

  await pressControl('Retry');

  expect(await screen.findByText('$81')).toBeOnTheScreen();
});

test('opens the fare breakdown of a listed trip', async () => {
  stubRoute('GET /trips', { items: [completedTrip], nextCursor: null });
  stubRoute('GET /trips/trip-1', completedTrip);
  await renderApp({ account: buildPassenger() });
  await pressTab('My trips');

  await pressControl(/Orizaba 152/);

  expect(await screen.findByText('Base fare')).toBeOnTheScreen();
});
