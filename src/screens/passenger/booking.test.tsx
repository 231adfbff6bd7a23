import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FakeLocationService, useFakeLocationStore } from '../../../dev/FakeLocationService';
import { queryClient } from '../../api/queryClient';
import { setConnected } from '../../store/connection';
import { createRefusal, stubFailure, stubRoute } from '../../../test/fakeApi';
import {
  buildPassenger,
  buildTrip,
  DROPOFF_LOCATION,
  PICKUP_LOCATION,
} from '../../../test/fixtures';
import { pressControl, renderApp } from '../../../test/renderWithProviders';

const HOME = { address: 'Orizaba 152, Roma Norte', location: PICKUP_LOCATION };
const THEATER = { address: 'Palacio de Bellas Artes, Centro', location: DROPOFF_LOCATION };
const ESTIMATE = {
  id: 'estimate-1',
  pickup: HOME,
  dropoff: THEATER,
  distanceMeters: 10_000,
  durationSeconds: 1200,
  fareMxn: 136,
  routePolyline: '',
};

function buildPlace(name, overrides = {}) {
  return {
    kind: 'landmark',
    name,
    area: 'Centro',
    location: DROPOFF_LOCATION,
    distanceMeters: 3800,
    needsConfirmation: false,
    ...overrides,
  };
}

async function openHome(accountOverrides = {}) {
  await renderApp({ account: buildPassenger(accountOverrides) });
  await screen.findByText('Palacio de Bellas Artes');
}

async function openEstimate(accountOverrides = {}) {
  await openHome(accountOverrides);
  await pressControl(/^Palacio de Bellas Artes/);
}

async function typeDestination(text) {
  fireEvent.changeText(await screen.findByPlaceholderText('Street, intersection or place'), text);
}

let tripRequests;

beforeEach(() => {
  stubRoute('GET /places/reverse', { place: buildPlace('Orizaba 152', { area: 'Roma Norte' }) });
  stubRoute('GET /places/shortcuts', { saved: [], recent: [THEATER] });
  stubRoute('POST /estimates', ESTIMATE);
  tripRequests = stubRoute('POST /trips', buildTrip({ status: 'requested' }));
});

test('shows the estimated fare of a recent destination', async () => {
  await openEstimate();

  expect(await screen.findByText('$136')).toBeOnTheScreen();
});

test('goes to Searching on Request', async () => {
  await openEstimate();

  await pressControl('Request');

  expect(await screen.findByText('Finding a driver')).toBeOnTheScreen();
});

test('requests women-only when the switch is on', async () => {
  await openEstimate();
  await pressControl('Women only', 'switch');

  await pressControl('Request');

  expect(tripRequests).toHaveBeenCalledWith(
    expect.objectContaining({ estimateId: 'estimate-1', womenOnly: true }),
  );
});

test('hides the women-only switch from a man', async () => {
  await openEstimate({ gender: 'man' });
  await screen.findByText('$136');

  expect(screen.queryByRole('switch')).toBeNull();
});

test('sends the chosen banknote', async () => {
  await openEstimate();
  await pressControl('Banknote');
  await pressControl('$200', 'radio');

  await pressControl('Request');

  expect(tripRequests).toHaveBeenCalledWith(expect.objectContaining({ banknoteMxn: 200 }));
});

test('repeats the request key when a failed request is retried', async () => {
  const requests = stubFailure('POST /trips', createRefusal(503, 'service_unavailable'));
  await openEstimate();

  await pressControl('Request');
  await pressControl('Request');

  expect(requests.mock.calls[1][0].requestKey).toBe(requests.mock.calls[0][0].requestKey);
});

test('shows the outcome when a retried request finds its trip already ended', async () => {
  stubRoute('POST /trips', buildTrip({ status: 'no_driver' }));
  await openEstimate();

  await pressControl('Request');

  expect(await screen.findByText('No driver available')).toBeOnTheScreen();
});

test('omits a banknote that no longer covers the fare', async () => {
  await openEstimate();
  await pressControl('Banknote');
  await pressControl('$200', 'radio');
  stubRoute('POST /estimates', { ...ESTIMATE, fareMxn: 260 });
  await act(() => queryClient.refetchQueries({ queryKey: ['estimate'] }));
  await screen.findByText('$260');

  await pressControl('Request');

  expect(tripRequests.mock.calls[0][0].banknoteMxn).toBeUndefined();
});

test('does not use a pickup detected an hour before the app resumed', async () => {
  const getCurrentFix = jest.fn(FakeLocationService.getCurrentFix);
  const location = { ...FakeLocationService, getCurrentFix };
  await renderApp({ account: buildPassenger(), services: { location } });
  await screen.findByText('Palacio de Bellas Artes');
  await waitFor(() => expect(queryClient.getQueryData(['detectedPickup'])).toBeDefined());
  queryClient.setQueryData(['detectedPickup'], (detection) => detection, {
    updatedAt: Date.now() - 3_600_000,
  });
  getCurrentFix.mockReturnValue(new Promise(() => undefined));
  await act(async () => {
    focusManager.setFocused(false);
    focusManager.setFocused(true);
    await new Promise((resolve) => setTimeout(resolve, 10));
  });

  await pressControl(/^Palacio de Bellas Artes/);

  expect(await screen.findByRole('heading', { name: 'Pickup' })).toBeOnTheScreen();
});

test('shows the new fare when the estimate has expired', async () => {
  stubFailure('POST /trips', createRefusal(410, 'estimate_expired'));
  await openEstimate();
  await screen.findByText('$136');
  stubRoute('POST /estimates', { ...ESTIMATE, id: 'estimate-2', fareMxn: 141 });

  await pressControl('Request');

  expect(await screen.findByText('$141')).toBeOnTheScreen();
});

test('explains a point outside coverage', async () => {
  stubFailure('POST /estimates', createRefusal(422, 'outside_coverage'));

  await openEstimate();

  expect(await screen.findByText('That point is outside our service area.')).toBeOnTheScreen();
});

test('disables Request while offline', async () => {
  await openEstimate();
  await screen.findByText('$136');

  act(() => setConnected(false));

  expect(screen.getByRole('button', { name: 'Request' })).toBeDisabled();
});

test.each([
  ['denied', { permission: 'denied' }],
  ['unavailable', { location: null }],
])('asks for the pickup by search when location is %s', async (_description, locationState) => {
  useFakeLocationStore.setState(locationState);
  await openHome();

  await pressControl('Where to?');

  expect(await screen.findByRole('heading', { name: 'Pickup' })).toBeOnTheScreen();
});

test('keeps newer search results when an older response arrives late', async () => {
  let resolveSlowResponse;
  const slowResponse = new Promise((resolve) => (resolveSlowResponse = resolve));
  const searches = stubRoute('GET /places/search', ({ query }) =>
    query === 'zo' ? slowResponse : { places: [buildPlace('Zócalo')] },
  );
  await openHome();
  await pressControl('Where to?');
  await typeDestination('zo');
  await waitFor(() => expect(searches).toHaveBeenCalled());
  await typeDestination('zocalo');
  await screen.findByText('Zócalo');

  await act(async () => resolveSlowResponse({ places: [buildPlace('Zoológico')] }));

  expect(screen.getByText('Zócalo')).toBeOnTheScreen();
});

test('keeps a typed house number after the passenger confirms the pin', async () => {
  stubRoute('GET /places/search', {
    places: [buildPlace('Tonalá 300', { kind: 'street', needsConfirmation: true })],
  });
  const estimateRequests = stubRoute('POST /estimates', ESTIMATE);
  await openHome();
  await pressControl('Where to?');
  await typeDestination('tonala 300');
  await pressControl(/^Tonalá 300/);

  await pressControl('Confirm spot');

  expect(estimateRequests.mock.calls[0][0].dropoff.address).toBe('Tonalá 300, Centro');
});
