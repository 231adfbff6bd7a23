import { FakeSubscriptionService } from '../FakeSubscriptionService';
import { stubRoute } from '../../test/fakeApi';
import { buildDriver } from '../../test/fixtures';
import { pressControl, renderWithProviders } from '../../test/renderWithProviders';
import { SubscriptionControls } from './SubscriptionControls';

test('sends the chosen status to the dev server', async () => {
  const statusRoute = stubRoute('PUT /dev/billing/status', {});
  await renderWithProviders(<SubscriptionControls />, { account: buildDriver() });

  await pressControl('past_due', 'radio');

  expect(statusRoute).toHaveBeenCalledWith({ status: 'past_due' });
});

test('the failing state makes the fake service reject', async () => {
  await renderWithProviders(<SubscriptionControls />, { account: buildDriver() });

  await pressControl('failing', 'radio');

  await expect(FakeSubscriptionService.subscribe()).rejects.toThrow('state is failing');
});
