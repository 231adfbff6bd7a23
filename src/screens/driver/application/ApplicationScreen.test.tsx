import { act, fireEvent, screen } from '@testing-library/react-native';
import * as ImagePicker from 'expo-image-picker';
import { useApplicationStore } from '../../../store/application';
import { endSession, setAccount } from '../../../store/session';
import {
  createNetworkError,
  createRefusal,
  stubFailure,
  stubRoute,
} from '../../../../test/fakeApi';
import { buildDriver } from '../../../../test/fixtures';
import {
  buildApplication,
  buildSubscription,
  EMPTY_APPLICATION,
  NO_SUBSCRIPTION,
} from '../../../../test/membershipFixtures';
import { pressControl, renderApp } from '../../../../test/renderWithProviders';

jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(async () => ({ assets: [{ uri: 'file:///licence.jpg' }] })),
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: false })),
}));

const UPLOAD_ROUTE = 'PUT /driver/application/drafts/licence';

async function typeInto(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

async function openVehicleStep() {
  stubRoute('GET /driver/application', EMPTY_APPLICATION);
  await renderApp({ account: { ...buildDriver(), driver: null } });
  await pressControl('Start application');
}

async function openLicenceStep() {
  await openVehicleStep();
  for (const label of ['Make', 'Model', 'Colour']) await typeInto(label, 'Text');
  await typeInto('Plate', 'abc 123 a');
  await pressControl('Continue');
}

function renderApplicant(applicationStatus, rejectReason = null) {
  stubRoute('GET /driver/application', buildApplication(applicationStatus));
  return renderApp({ account: buildDriver({ applicationStatus, rejectReason }) });
}

async function resubmitWithColor(color) {
  await renderApplicant('rejected');
  await pressControl('Correct and resubmit');
  await typeInto('Colour', color);
  for (let stepIndex = 0; stepIndex < 3; stepIndex++) await pressControl('Continue');
  await pressControl('Send for review');
}

test('shows an invalid plate beside its field', async () => {
  await openVehicleStep();
  await typeInto('Plate', 'ab');

  await pressControl('Continue');

  expect(screen.getByText(/Type the plate as it appears/)).toBeOnTheScreen();
});

test('stores a typed value in the draft and erases it when the session ends', async () => {
  await openVehicleStep();

  await typeInto('Make', 'Nissan');
  expect(useApplicationStore.getState().draft).toEqual({ make: 'Nissan' });
  await act(async () => endSession('chosen'));
  expect(useApplicationStore.getState().draft).toEqual({});
});

test('does not leave the licence step without its photo', async () => {
  await openLicenceStep();
  await typeInto('Licence number', 'N12345678');

  await pressControl('Continue');

  expect(screen.getByText('The photo is missing.')).toBeOnTheScreen();
});

test('points to Settings when the camera is denied', async () => {
  await openLicenceStep();

  await pressControl('Take photo');

  expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
});

test('retries a failed upload without picking the photo again', async () => {
  stubFailure(UPLOAD_ROUTE, createNetworkError('ETIMEDOUT'));
  await openLicenceStep();
  await pressControl('Library');
  await screen.findByText('The connection is slow. Try again.');
  stubRoute(UPLOAD_ROUTE, {
    ...EMPTY_APPLICATION,
    draftDocuments: [{ kind: 'licence', url: '/images/licence' }],
  });

  await pressControl('Retry');

  expect(await screen.findByLabelText("Photo: Driver's licence")).toBeOnTheScreen();
  expect(ImagePicker.launchImageLibraryAsync).toHaveBeenCalledTimes(1);
});

test('shows the reason of a rejection', async () => {
  await renderApplicant('rejected', 'The photo is blurred');

  expect(await screen.findByText('The photo is blurred')).toBeOnTheScreen();
});

test('resubmits the correction with the details that were not changed', async () => {
  const account = buildDriver({ applicationStatus: 'submitted' });
  const submitRoute = stubRoute('PUT /driver/application', account);

  await resubmitWithColor('Rojo');

  expect(await screen.findByText('Submitted')).toBeOnTheScreen();
  expect(submitRoute).toHaveBeenCalledWith({
    ...buildApplication('rejected').submission.details,
    color: 'Rojo',
  });
});

test('returns to the plate field, with the draft intact, when the plate is taken', async () => {
  stubFailure('PUT /driver/application', createRefusal(409, 'plate_taken', { field: 'plate' }));

  await resubmitWithColor('Rojo');

  expect(await screen.findByText(/already registered/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Colour')).toHaveDisplayValue('Rojo');
});

test.each(['Correct a detail', 'Account'])(
  'an approval after pressing "%s" lands on Subscription',
  async (controlName) => {
    stubRoute('GET /driver/subscription', NO_SUBSCRIPTION);
    await renderApplicant('submitted');
    await pressControl(controlName);

    await act(async () => setAccount(buildDriver()));

    expect(await screen.findByRole('button', { name: 'Subscribe' })).toBeOnTheScreen();
  },
);

test('tells a subscribed driver of a new approval', async () => {
  stubRoute('GET /driver/subscription', buildSubscription());
  await renderApplicant('submitted');

  await act(async () => setAccount(buildDriver()));

  expect(await screen.findByText(/We approved your application/)).toBeOnTheScreen();
});
