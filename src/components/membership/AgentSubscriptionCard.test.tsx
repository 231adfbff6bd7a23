import { screen } from '@testing-library/react-native';
import { createNetworkError, stubFailure, stubRoute } from '../../../test/fakeApi';
import { buildPassenger } from '../../../test/fixtures';
import { buildSubscription, NO_SUBSCRIPTION } from '../../../test/membershipFixtures';
import { pressControl, renderWithProviders } from '../../../test/renderWithProviders';
import { AgentSubscriptionCard } from './AgentSubscriptionCard';

const PAYMENT_ROUTE = 'POST /support/drivers/driver-1/payments';

async function openPaymentSheet() {
  stubRoute('GET /support/drivers/driver-1/subscription', NO_SUBSCRIPTION);
  await renderWithProviders(<AgentSubscriptionCard driverId="driver-1" />, {
    account: buildPassenger({ role: 'agent' }),
  });
  await pressControl('Record a payment');
}

test('shows the subscription as active after recording a payment', async () => {
  stubRoute(PAYMENT_ROUTE, buildSubscription());
  await openPaymentSheet();

  await pressControl('Record payment');

  expect(await screen.findByText('Active')).toBeOnTheScreen();
});

test('a retry after a timeout sends the same requestKey', async () => {
  const paymentRoute = stubFailure(PAYMENT_ROUTE, createNetworkError('ETIMEDOUT'));
  await openPaymentSheet();

  await pressControl('Record payment');
  await pressControl('Record payment');

  const [[firstBody], [secondBody]] = paymentRoute.mock.calls;
  expect(secondBody).toEqual(firstBody);
});
