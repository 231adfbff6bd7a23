import { screen } from '@testing-library/react-native';
import { stubRoute } from '../../../test/fakeApi';
import { buildPassenger, buildTrip, FARE, getTimestamp } from '../../../test/fixtures';
import { pressControl, renderWithProviders } from '../../../test/renderWithProviders';
import { buildReport } from '../../../test/reports';
import { TripDetailScreen } from './TripDetailScreen';

const UNRATED = { canRate: true, closesAt: getTimestamp(86_400), given: null, received: null };

function renderDetail({ ratings = UNRATED, reports = [], canReport = true } = {}) {
  stubRoute('GET /trips/trip-1', buildTrip({ status: 'completed', fare: FARE }));
  stubRoute('GET /trips/trip-1/ratings', ratings);
  stubRoute('GET /trips/trip-1/reports', { canReport, reports });
  return renderWithProviders(<TripDetailScreen route={{ params: { tripId: 'trip-1' } }} />, {
    account: buildPassenger(),
  });
}

test('rates a skipped trip and then shows the rating received', async () => {
  stubRoute('POST /trips/trip-1/ratings', {
    ...UNRATED,
    canRate: false,
    given: { stars: 5, comment: null },
    received: { stars: 4, comment: 'On time' },
  });
  await renderDetail();
  await pressControl(/^Rate trip/);
  await pressControl('5 stars', 'radio');

  await pressControl('Send rating');

  expect(await screen.findByText('On time')).toBeOnTheScreen();
});

test('explains when the received rating will show', async () => {
  await renderDetail();

  expect(await screen.findByText(/once you have both rated/)).toBeOnTheScreen();
});

test('offers no rating after the rating window', async () => {
  await renderDetail({ ratings: { ...UNRATED, canRate: false, closesAt: null } });

  expect(await screen.findByText('You did not rate this trip.')).toBeOnTheScreen();
});

test("shows a report's status and resolution", async () => {
  await renderDetail({
    reports: [buildReport({ status: 'resolved', resolutionNote: 'Refunded' })],
  });

  expect(await screen.findByText('Resolved')).toBeOnTheScreen();
  expect(screen.getByText('Refunded')).toBeOnTheScreen();
});

test('offers no report after the report window', async () => {
  await renderDetail({ canReport: false });

  expect(await screen.findByText('The time to report this trip is over.')).toBeOnTheScreen();
  expect(screen.queryByText('Report a problem')).toBeNull();
});
