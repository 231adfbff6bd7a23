import { expect, pressButton } from './support/fixtures';
import {
  COTURN_SKIP_MESSAGE,
  getCallStatistics,
  IS_COTURN_INSTALLED,
  recordCalls,
  test,
} from './support/relay';
import { createAcceptedRide } from './support/rides';

test.skip(!IS_COTURN_INSTALLED, COTURN_SKIP_MESSAGE);

async function openRide(server, openApp) {
  const ride = await createAcceptedRide(server);
  const receivedSignals = [];
  async function prepare(page) {
    await recordCalls(page);
    page.on('websocket', (socket) =>
      socket.on('framereceived', ({ payload }) => {
        const event = JSON.parse(payload);
        if (event.type === 'call.signal') receivedSignals.push(event.signal);
      }),
    );
  }
  const pages = await Promise.all(
    [ride.passenger, ride.driver].map((session) => openApp({ session, prepare })),
  );
  for (const page of pages) {
    await expect(page.getByRole('button', { name: 'Call', exact: true })).toBeVisible();
  }
  return { ...ride, pages, passengerPage: pages[0], driverPage: pages[1], receivedSignals };
}

async function connectCall({ passengerPage, driverPage, pages }) {
  await pressButton(passengerPage, 'Call');
  await pressButton(driverPage, 'Answer');
  await expectRelayedAudio(pages);
}

async function expectRelayedAudio(pages) {
  for (const page of pages) {
    await expect(page.getByRole('dialog').getByRole('timer')).toBeVisible();
    await expect(async () => {
      const statistics = await getCallStatistics(page);
      expect(statistics.packetsReceived).toBeGreaterThan(50);
      expect(statistics.audioEnergy).toBeGreaterThan(0);
      expect(statistics.localCandidateType).toBe('relay');
    }).toPass({ timeout: 20_000 });
  }
}

test('two pages complete a call with audio received on both sides through coturn', async ({
  server,
  openApp,
}) => {
  const ride = await openRide(server, openApp);
  await connectCall(ride);

  await pressButton(ride.driverPage, 'Hang up');

  await expect(ride.passengerPage.getByText('Call ended')).toBeVisible();
  await expect(ride.passengerPage.getByRole('dialog')).toBeHidden();
});

test('the signals of a real call carry no address but the relay candidates', async ({
  server,
  openApp,
}) => {
  const ride = await openRide(server, openApp);

  await connectCall(ride);

  const descriptions = ride.receivedSignals.flatMap(({ sdp }) => sdp ?? []);
  const candidates = ride.receivedSignals.flatMap(({ candidate }) => candidate ?? []);
  expect(new Set(descriptions.join().match(/\d+(\.\d+){3}/g))).toEqual(new Set(['0.0.0.0']));
  expect(new Set(candidates.map((candidate) => candidate.replace(/.* typ /, '')))).toEqual(
    new Set(['relay raddr 0.0.0.0 rport 0']),
  );
});

test('both parties calling at once are connected without answering', async ({
  server,
  openApp,
}) => {
  const { pages } = await openRide(server, openApp);
  // Neither page may receive its credentials, and so send its invite, before both have dialed.
  const heldRoutes = [];
  for (const page of pages) {
    await page.route('**/relay-credentials', (route) => void heldRoutes.push(route));
  }
  for (const page of pages) await pressButton(page, 'Call');
  await expect.poll(() => heldRoutes.length).toBe(2);

  await Promise.all(heldRoutes.map((route) => route.continue()));

  await expectRelayedAudio(pages);
});

test('the end of the trip ends the call on both pages', async ({ server, openApp }) => {
  const ride = await openRide(server, openApp);
  await connectCall(ride);

  await ride.passenger.api('POST', `/trips/${ride.trip.id}/cancel`);

  await Promise.all(
    ride.pages.map((page) =>
      expect(page.getByText('Calls close when the trip ends.')).toBeVisible(),
    ),
  );
  for (const page of ride.pages) {
    expect(await page.evaluate(() => window.peerConnections[0].connectionState)).toBe('closed');
  }
});
