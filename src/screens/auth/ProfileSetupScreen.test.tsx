import { fireEvent, screen } from '@testing-library/react-native';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { createNetworkError, createRefusal, stubFailure, stubRoute } from '../../../test/fakeApi';
import { buildPassenger } from '../../../test/fixtures';
import { pressControl, renderApp } from '../../../test/renderWithProviders';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));

async function openProfileSetup(role) {
  await renderApp({ account: buildPassenger({ role: null, name: null, gender: null }) });
  await pressControl(new RegExp(`^${role}`), 'radio');
  await pressControl('Continue');
}

async function fillProfile() {
  fireEvent.changeText(await screen.findByLabelText('Full name'), 'Ana Ruiz');
  await pressControl('Woman', 'radio');
}

test('saves a passenger without a photo', async () => {
  const setUpProfile = stubRoute('POST /me/profile', buildPassenger());
  await openProfileSetup('Passenger');
  await fillProfile();

  await pressControl('Continue');

  expect(setUpProfile).toHaveBeenCalledWith({
    role: 'passenger',
    name: 'Ana Ruiz',
    gender: 'woman',
  });
});

test('names each missing field of a driver', async () => {
  await openProfileSetup('Driver');

  await pressControl('Continue');

  expect(await screen.findByText(/Add a photo so that/)).toBeOnTheScreen();
  expect(screen.getByText('This is required.')).toBeOnTheScreen();
  expect(screen.getByText('Choose an option.')).toBeOnTheScreen();
});

test('keeps the form when the photo is refused', async () => {
  launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: 'file:///photo.jpg' }] });
  stubFailure('PUT /me/photo', createRefusal(413, 'image_too_large', { maxMegabytes: 10 }));
  await openProfileSetup('Driver');
  await fillProfile();
  await pressControl('Add photo');

  await pressControl('Continue');

  expect(await screen.findByText(/The photo is over 10 MB/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Ana Ruiz');
});

test('registers a passenger although the photo upload times out', async () => {
  launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: 'file:///photo.jpg' }] });
  stubFailure('PUT /me/photo', createNetworkError('ETIMEDOUT'));
  stubRoute('POST /me/profile', buildPassenger());
  await openProfileSetup('Passenger');
  await fillProfile();
  await pressControl('Add photo');

  await pressControl('Continue');

  expect(await screen.findByText('Where to?')).toBeOnTheScreen();
});
