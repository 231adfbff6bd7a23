import { screen } from '@testing-library/react-native';
import { createNetworkError, stubFailure, stubRoute } from '../../../../test/fakeApi';
import { buildDriver } from '../../../../test/fixtures';
import { buildEarningsSummary, buildEarningsTrip } from '../../../../test/membershipFixtures';
import { pressControl, renderWithProviders } from '../../../../test/renderWithProviders';
import { EarningsScreen } from './EarningsScreen';

async function renderEarnings({ trips = [buildEarningsTrip()], services = {} } = {}) {
  const summaryRoute = stubRoute('GET /driver/earnings', buildEarningsSummary());
  const tripsRoute = stubRoute('GET /driver/earnings/trips', { items: trips, nextCursor: null });
  await renderWithProviders(<EarningsScreen />, { account: buildDriver(), services });
  return { summaryRoute, tripsRoute };
}

test('lists a trip with its colonias and full fare', async () => {
  await renderEarnings();

  expect(await screen.findByRole('button', { name: /Del Valle → Roma/ })).toHaveTextContent(
    /\$136/,
  );
});

test.each([
  [{ fareVoided: true }, 'Voided'],
  [{ paymentStatus: 'unpaid' }, 'Unpaid'],
])('marks a trip with %j as %s', async (overrides, expectedLabel) => {
  await renderEarnings({ trips: [buildEarningsTrip(overrides)] });

  expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
});

test('shows the empty state of a period without trips', async () => {
  await renderEarnings({ trips: [] });

  expect(await screen.findByText('No trips this week')).toBeOnTheScreen();
});

test('one retry loads the total that failed', async () => {
  stubFailure('GET /driver/earnings', createNetworkError('ETIMEDOUT'));
  stubRoute('GET /driver/earnings/trips', { items: [], nextCursor: null });
  await renderWithProviders(<EarningsScreen />, { account: buildDriver() });
  await screen.findByText('Could not load this');
  stubRoute('GET /driver/earnings', buildEarningsSummary());

  await pressControl('Retry');

  expect(await screen.findByText('$217')).toBeOnTheScreen();
});

test('loads the previous period by the date that the server gave', async () => {
  const { summaryRoute } = await renderEarnings();

  await pressControl('Previous period');

  expect(summaryRoute).toHaveBeenLastCalledWith({ period: 'week', date: '2027-01-10' });
});

test('disables the next period when it has not begun', async () => {
  await renderEarnings();

  expect(await screen.findByRole('button', { name: 'Next period' })).toBeDisabled();
});

test('limits the list to the day of a pressed bar', async () => {
  const { tripsRoute } = await renderEarnings();

  await pressControl('Tuesday, January 12 · $81');

  expect(tripsRoute).toHaveBeenLastCalledWith({ period: 'day', date: '2027-01-12' });
});

test("shares a month's CSV unchanged", async () => {
  const shareFile = jest.fn();
  stubRoute('GET /driver/earnings/export', { fileName: 'month.csv', csv: '\uFEFFJuárez' });
  await renderEarnings({ services: { fileSharing: { shareFile } } });
  await pressControl('Month', 'tab');

  await pressControl('Export month (CSV)');

  expect(shareFile).toHaveBeenCalledWith({
    name: 'month.csv',
    mimeType: 'text/csv',
    text: '\uFEFFJuárez',
  });
});
