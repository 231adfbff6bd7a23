import { act, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import {
  FakeSubscriptionService,
  setFakeSubscriptionState,
} from '../../../../dev/FakeSubscriptionService';
import { queryClient } from '../../../api/queryClient';
import { operatorSubscriptionService } from '../../../services/operatorSubscriptionService';
import { stubRoute } from '../../../../test/fakeApi';
import { buildDriver } from '../../../../test/fixtures';
import { buildSubscription, NO_SUBSCRIPTION } from '../../../../test/membershipFixtures';
import { pressControl, renderWithProviders } from '../../../../test/renderWithProviders';
import { SubscriptionScreen } from './SubscriptionScreen';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

function renderSubscription(subscription, service = operatorSubscriptionService) {
  stubRoute('GET /driver/subscription', subscription);
  return renderWithProviders(<SubscriptionScreen />, {
    account: buildDriver(),
    services: { subscription: service },
  });
}

test.each([
  [NO_SUBSCRIPTION, 'Your application is approved. Subscribe to go online.'],
  [buildSubscription(), 'Next renewal'],
  [buildSubscription({ status: 'past_due' }), 'You can drive until Sunday, February 14 at 12:00.'],
  [buildSubscription({ status: 'cancelled' }), 'Ends on'],
  [buildSubscription({ status: 'expired' }), /Your subscription expired/],
])('explains subscription state %#', async (subscription, expectedText) => {
  await renderSubscription(subscription);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test("Subscribe shows the operator's instructions and the driver's reference", async () => {
  await renderSubscription(NO_SUBSCRIPTION);

  await pressControl('Subscribe');

  expect(screen.getByText('Pay at the office')).toBeOnTheScreen();
  expect(screen.getByText('1000001')).toBeOnTheScreen();
});

test('a plan that costs zero asks for no payment', async () => {
  await renderSubscription({ ...NO_SUBSCRIPTION, priceMxn: 0 });

  await pressControl('Subscribe');

  expect(screen.getByText(/There is nothing to pay/)).toBeOnTheScreen();
});

test('copies the reference', async () => {
  await renderSubscription(NO_SUBSCRIPTION);
  await pressControl('Subscribe');

  await pressControl('Copy reference');

  expect(setStringAsync).toHaveBeenCalledWith('1000001');
});

test('closes the instructions when the payment is recorded', async () => {
  await renderSubscription(NO_SUBSCRIPTION);
  await pressControl('Subscribe');
  stubRoute('GET /driver/subscription', buildSubscription());

  await act(() => queryClient.invalidateQueries({ queryKey: ['subscription'] }));

  await waitFor(() => expect(screen.queryByText('How to pay')).not.toBeOnTheScreen());
});

test('restore shows a payment that the app had not seen', async () => {
  await renderSubscription(NO_SUBSCRIPTION);
  await screen.findByText('Not active');
  stubRoute('GET /driver/subscription', buildSubscription());

  await pressControl('I already paid');

  expect(await screen.findByText('Active')).toBeOnTheScreen();
});

test('cancels only after confirmation', async () => {
  const cancelRoute = stubRoute('POST /driver/subscription/cancel', buildSubscription());
  await renderSubscription(buildSubscription());

  await pressControl('Cancel subscription');
  expect(cancelRoute).not.toHaveBeenCalled();
  await pressControl('Yes, cancel');
  expect(cancelRoute).toHaveBeenCalledTimes(1);
});

test('warns that cancelling during grace stops trips at once', async () => {
  await renderSubscription(buildSubscription({ status: 'past_due' }));

  await pressControl('Cancel subscription');

  expect(screen.getByText(/you stop receiving trips right now/)).toBeOnTheScreen();
});

test('offers a retry when the service fails on load', async () => {
  await setFakeSubscriptionState('failing');

  await renderSubscription(NO_SUBSCRIPTION, FakeSubscriptionService);

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test('shows the failure when the service fails to subscribe', async () => {
  await renderSubscription(NO_SUBSCRIPTION, FakeSubscriptionService);
  await screen.findByText('Not active');
  await act(() => setFakeSubscriptionState('failing'));

  await pressControl('Subscribe');

  expect(screen.getByText('The payment service did not respond. Try again.')).toBeOnTheScreen();
});
