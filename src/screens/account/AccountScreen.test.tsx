import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { editReportDraft } from '../../store/reportDrafts';
import { useSessionStore } from '../../store/session';
import { createRefusal, stubFailure, stubRoute } from '../../../test/fakeApi';
import { buildDriver, buildPassenger } from '../../../test/fixtures';
import {
  pressControl,
  pressTab,
  renderApp,
  renderWithProviders,
} from '../../../test/renderWithProviders';
import { buildReport } from '../../../test/reports';
import { AccountScreen } from './AccountScreen';

const fileSharing = { shareFile: jest.fn(), deleteCachedFiles: jest.fn() };
const clearMemoryCache = jest.spyOn(Image, 'clearMemoryCache').mockResolvedValue(true);

function renderAccount(account = buildPassenger()) {
  return renderWithProviders(<AccountScreen route={{ name: 'Account' }} />, {
    account,
    services: { fileSharing },
  });
}

async function confirmSignOut() {
  await pressControl('Sign out');
  await pressControl('Sign out');
}

async function confirmDeletion() {
  await pressControl('Delete account');
  await pressControl('Delete my account');
  await pressControl('Delete forever');
}

test('shows an unrated person as new', async () => {
  await renderAccount();

  expect(screen.getByText('New')).toBeOnTheScreen();
});

test('turns the start PIN on', async () => {
  stubRoute('PATCH /me', (changes) => buildPassenger(changes));
  await renderAccount();

  await pressControl('Start PIN', 'switch');

  expect(screen.getByRole('switch', { name: 'Start PIN' })).toBeChecked();
});

test.each([
  ['approved', 1],
  ['submitted', 0],
])('a driver who is %s has %i subscription rows', async (applicationStatus, expectedCount) => {
  await renderAccount(buildDriver({ applicationStatus }));

  expect(screen.queryAllByText('Subscription')).toHaveLength(expectedCount);
});

test('shares the export as a JSON file', async () => {
  stubRoute('GET /me/export', { trips: [] });
  await renderAccount();

  await pressControl(/^Download my data/);

  const [{ name, text }] = fileSharing.shareFile.mock.calls[0];
  expect([name, JSON.parse(text)]).toEqual(['parejo-my-data.json', { trips: [] }]);
});

test('leaves nothing of the account in storage after sign-out', async () => {
  stubRoute('POST /auth/sign-out', {});
  await renderAccount();
  editReportDraft('trip-1', { text: 'Unsent report' });

  await confirmSignOut();

  const storage = JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
  expect(storage).toContain('parejo.session');
  expect(storage).not.toMatch(/test-token|passenger-1|Lucía|5512345678|Unsent report/);
});

test('erases cached files and photos at sign-out', async () => {
  stubRoute('POST /auth/sign-out', {});
  await renderAccount();

  await confirmSignOut();

  expect(fileSharing.deleteCachedFiles).toHaveBeenCalled();
  expect(clearMemoryCache).toHaveBeenCalled();
});

test('stays signed in when sign-out is refused during a trip', async () => {
  stubFailure('POST /auth/sign-out', createRefusal(409, 'active_trip_exists'));
  await renderAccount();

  await confirmSignOut();

  expect(await screen.findByText(/You have an active trip/)).toBeOnTheScreen();
  expect(useSessionStore.getState().token).toBe('test-token');
});

test("lists the account's reports", async () => {
  stubRoute('GET /me/reports', { items: [buildReport()], nextCursor: null });
  await renderApp({ account: buildPassenger() });
  await pressTab('Account');

  await pressControl('My reports');

  expect(await screen.findByText('Took a detour')).toBeOnTheScreen();
});

test('returns to sign-in after deletion', async () => {
  stubRoute('DELETE /me', {});
  await renderApp({ account: buildPassenger() });
  await pressTab('Account');

  await confirmDeletion();

  expect(await screen.findByText('Send code')).toBeOnTheScreen();
});

test('tells a suspended person why', async () => {
  await renderApp({
    account: buildPassenger({ status: 'suspended', suspensionReason: 'Assault' }),
  });

  expect(screen.getByText('Your account is suspended')).toBeOnTheScreen();
  expect(screen.getByText('Assault')).toBeOnTheScreen();
});

test('warns a suspended person that deletion keeps the suspension', async () => {
  await renderApp({ account: buildPassenger({ status: 'suspended' }) });

  await pressControl('Delete account');

  expect(await screen.findByText(/The suspension stays/)).toBeOnTheScreen();
});
