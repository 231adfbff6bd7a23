import type { Page } from '@playwright/test';
import { expect } from './fixtures';
import { DRIVER, DRIVER_START, PASSENGER, requestTrip, setOnline } from './rides';

/** Opens the app of a driver who is online near the pickup. */
export async function openOnlineDriver(server, openApp, pageOptions = {}) {
  const driver = await server.createAccount(DRIVER);
  await setOnline(driver);
  const page: Page = await openApp({
    session: { ...driver, account: await driver.api('GET', '/me') },
    location: { location: DRIVER_START },
    ...pageOptions,
  });
  await expect(page.getByRole('switch').first()).toBeChecked();
  return { driver, page };
}

export async function requestAsNewPassenger(server, tripOptions = {}) {
  const passenger = await server.createAccount(PASSENGER);
  return { passenger, trip: await requestTrip(passenger, tripOptions) };
}

/** Cuts the page off from the API and its socket. Unlike `setOffline`, it lets the page reload. */
export async function createNetworkSwitch(page: Page) {
  const sockets = [];
  let isConnected = true;
  await page.route('**/*', (route) => {
    const isApiCall = ['xhr', 'fetch'].includes(route.request().resourceType());
    return isApiCall && !isConnected ? route.abort() : route.fallback();
  });
  await page.routeWebSocket('**/events', (socket) => {
    if (!isConnected) return socket.close();
    socket.connectToServer();
    sockets.push(socket);
  });
  return {
    async disconnect() {
      isConnected = false;
      await Promise.all(sockets.splice(0).map((socket) => socket.close()));
    },
    reconnect() {
      isConnected = true;
    },
  };
}
