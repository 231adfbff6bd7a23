import { act, screen } from '@testing-library/react-native';
import { applyServerEvent } from '../../store/liveState';
import { stubRoute } from '../../../test/fakeApi';
import { pressControl } from '../../../test/renderWithProviders';
import { buildApplicant, renderConsole, stubPage } from '../../../test/supportFixtures';

const DECISION_ROUTE = 'POST /support/applications/driver-1/decision';

async function openApplication() {
  stubPage('/support/applications', [buildApplicant()]);
  stubRoute('GET /support/people/driver-1', buildApplicant());
  await renderConsole('Applications');
  await pressControl(/Mariana Torres/);
  await screen.findByRole('button', { name: 'Approve' });
}

async function changeApplication() {
  stubRoute('GET /support/people/driver-1', buildApplicant('revision-2'));
  await act(async () => applyServerEvent({ type: 'resource.changed', resource: 'support' }));
  await screen.findByText(/The application changed/);
}

test('disables approval when the application changes while it is open', async () => {
  await openApplication();

  await changeApplication();

  expect(screen.getByRole('button', { name: 'Approve' })).toBeDisabled();
});

test('sends the opened revision when the application changes behind the confirmation', async () => {
  const decide = stubRoute(DECISION_ROUTE, {});
  await openApplication();
  await pressControl('Approve');
  await changeApplication();

  await pressControl('Approve');

  expect(decide).toHaveBeenCalledWith({ status: 'approved', revision: 'revision-1' });
});

test('approves the new revision once the agent has acknowledged it', async () => {
  const decide = stubRoute(DECISION_ROUTE, {});
  await openApplication();
  await changeApplication();
  await pressControl('Reviewed');

  await pressControl('Approve');
  await pressControl('Approve');

  expect(decide).toHaveBeenCalledWith({ status: 'approved', revision: 'revision-2' });
});

test('opens a document in the viewer', async () => {
  await openApplication();

  await pressControl('Driving licence');

  expect(await screen.findByRole('button', { name: 'Zoom in' })).toBeOnTheScreen();
});

test('marks a missing document', async () => {
  await openApplication();

  expect(screen.getByRole('button', { name: 'Insurance policy, No photo' })).toBeDisabled();
});
