import { act, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { Share } from 'react-native';
import { setConnected } from '../../store/connection';
import { createNetworkError, stubFailure, stubRoute } from '../../../test/fakeApi';
import { buildPassenger, buildTrip } from '../../../test/fixtures';
import { pressControl, renderWithProviders } from '../../../test/renderWithProviders';
import { ShareButton } from './ShareButton';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

const url = 'https://parejo.example/watch#0123456789abcdef0123456789abcdef';
const share = jest.spyOn(Share, 'share');

async function openSheet({ isShared = false } = {}) {
  share.mockResolvedValue({ action: 'sharedAction' });
  stubRoute('GET /trips/trip-1/share-link', { link: isShared ? { url } : null });
  stubRoute('POST /trips/trip-1/share-link', { url });
  await renderWithProviders(<ShareButton trip={buildTrip()} />, { account: buildPassenger() });
  await pressControl('Share trip');
  if (isShared) await screen.findByText('You are sharing this trip');
}

test('opens the system share sheet with the link and the plate in the message', async () => {
  await openSheet();

  await pressControl(/^Send trip link/);

  expect(share).toHaveBeenCalledWith({
    message: `Follow my trip on Parejo (Nissan Versa gris, plate A12-BCD): ${url}`,
  });
});

test('copies the link', async () => {
  await openSheet();

  await pressControl('Copy link');

  expect(setStringAsync).toHaveBeenCalledWith(url);
});

test('copies the link when the system share sheet fails', async () => {
  await openSheet();
  share.mockRejectedValue(new Error('No activity handles the intent'));

  await pressControl(/^Send trip link/);

  expect(setStringAsync).toHaveBeenCalledWith(url);
});

test('offers to stop sharing only once a link exists', async () => {
  await openSheet();
  expect(screen.queryByText('Stop sharing')).toBeNull();

  await pressControl('Copy link');

  expect(await screen.findByText('Stop sharing')).toBeOnTheScreen();
});

test('revokes the link on Stop sharing', async () => {
  const revokeLink = stubRoute('DELETE /trips/trip-1/share-link', {});
  await openSheet({ isShared: true });

  await pressControl(/^Stop sharing/);

  expect(revokeLink).toHaveBeenCalledTimes(1);
});

test('still shows the trip as shared when revoking fails', async () => {
  stubFailure('DELETE /trips/trip-1/share-link', createNetworkError('ETIMEDOUT'));
  await openSheet({ isShared: true });

  await pressControl(/^Stop sharing/);

  expect(screen.getByText('You are sharing this trip')).toBeOnTheScreen();
});

test('cannot create a link offline', async () => {
  await openSheet();

  await act(async () => setConnected(false));

  expect(screen.getByRole('button', { name: 'Copy link' })).toBeDisabled();
});

test('sends an existing link offline', async () => {
  await openSheet({ isShared: true });
  await act(async () => setConnected(false));

  await pressControl(/^Send trip link/);

  expect(share).toHaveBeenCalledTimes(1);
});
