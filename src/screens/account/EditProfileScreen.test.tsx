import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { accountScreens } from '../../navigation/accountScreens';
import { Stack, STACK_OPTIONS } from '../../navigation/Stack';
import { createNetworkError, stubFailure, stubRoute } from '../../../test/fakeApi';
import { buildDriver, buildPassenger } from '../../../test/fixtures';
import { pressControl, renderWithProviders } from '../../../test/renderWithProviders';

async function editName(account = buildPassenger()) {
  await renderWithProviders(
    <Stack.Navigator screenOptions={STACK_OPTIONS}>{accountScreens}</Stack.Navigator>,
    { account },
  );
  await pressControl('Edit profile');
  fireEvent.changeText(await screen.findByLabelText('Full name'), 'Ana Ruiz');
}

function waitUntilFormCloses() {
  return waitFor(() => expect(screen.queryByLabelText('Full name')).toBeNull());
}

test('shows the saved name on the account screen', async () => {
  stubRoute('PATCH /me', (changes) => buildPassenger(changes));
  await editName();

  await pressControl('Save');

  await waitUntilFormCloses();
  expect(screen.getByText('Ana Ruiz')).toBeOnTheScreen();
});

test('keeps the typed name after a failed save', async () => {
  stubFailure('PATCH /me', createNetworkError('ETIMEDOUT'));
  await editName();

  await pressControl('Save');

  expect(await screen.findByText('The connection is slow. Try again.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Ana Ruiz');
});

test('offers no choice of gender once it is locked', async () => {
  await editName(buildPassenger({ genderLocked: true }));

  expect(screen.getByText(/only support can change it/)).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: 'Man' })).toBeNull();
});

test('saves an approved driver only after they confirm the review', async () => {
  const updateAccount = stubRoute('PATCH /me', buildDriver({ applicationStatus: 'submitted' }));
  await editName(buildDriver());

  await pressControl('Save');
  expect(updateAccount).not.toHaveBeenCalled();
  await pressControl('Save and send');

  expect(updateAccount).toHaveBeenCalledWith({ name: 'Ana Ruiz', gender: 'woman' });
});

test('asks before discarding changes', async () => {
  await editName();

  await pressControl('Back');
  await pressControl('Leave without saving');

  await waitUntilFormCloses();
  expect(screen.getByText('Lucía Hernández')).toBeOnTheScreen();
});
