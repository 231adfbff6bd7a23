import { test as base, type BrowserContext, type Page } from '@playwright/test';
import { startServer } from './server';

export { expect } from '@playwright/test';

interface PageOptions {
  /** From `server.createAccount`. Without it the app starts signed out. */
  session?: { token: string; account: object };
  /** Initial state of the fake location service. */
  location?: object;
  /** The spec's phrases are English, so tests default to it. */
  language?: 'es' | 'en';
  /** Defaults to the app. */
  path?: string;
  /** Runs before the page loads, for routes and clocks. */
  prepare?(page: Page): Promise<unknown>;
}

interface WorkerFixtures {
  serverEnvironment: Record<string, string>;
  server: Awaited<ReturnType<typeof startServer>>;
}

export const test = base.extend<
  { openApp(options?: PageOptions): Promise<Page>; emptyDatabase: void },
  WorkerFixtures
>({
  serverEnvironment: [{}, { scope: 'worker', option: true }],
  server: [
    async ({ serverEnvironment }, use) => {
      const server = await startServer(serverEnvironment);
      await use(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 300_000 },
  ],
  emptyDatabase: [
    async ({ server }, use) => {
      await server.api('POST', '/dev/reset');
      await use();
    },
    { auto: true },
  ],
  /** Opens a phone-sized page in a browser context of its own. An uncaught page error fails the test. */
  async openApp({ browser, server }, use) {
    const contexts: BrowserContext[] = [];
    const pageErrors: Error[] = [];
    await use(async ({ session, location, language = 'en', path = '/', prepare } = {}) => {
      const storedStates = {
        settings: { language },
        ...(session && { session: { token: session.token, account: session.account } }),
      };
      const localStorage = Object.entries(storedStates).map(([name, state]) => ({
        name: `parejo.${name}`,
        value: JSON.stringify({ state, version: 1 }),
      }));
      const context = await browser.newContext({
        viewport: { width: 390, height: 844 },
        locale: language === 'es' ? 'es-MX' : 'en-US',
        timezoneId: 'America/Mexico_City',
        reducedMotion: 'reduce',
        storageState: { cookies: [], origins: [{ origin: server.url, localStorage }] },
      });
      contexts.push(context);
      await context.route(
        (url) => url.protocol.startsWith('http') && url.hostname !== '127.0.0.1',
        (route) => route.abort(),
      );
      await context.addInitScript((options) => (window.previewOptions = options), {
        apiUrl: server.url,
        hidesDevMenu: true,
        location,
      });
      const page = await context.newPage();
      page.on('pageerror', (error) => pageErrors.push(error));
      await prepare?.(page);
      await page.goto(server.url + path);
      return page;
    });
    for (const context of contexts) await context.close();
    base.expect(pageErrors).toEqual([]);
  },
});

export function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).last().click();
}

export function setLocation(
  page: Page,
  location: { lat: number; lng: number },
  heading: number | null = null,
) {
  return page.evaluate((state) => window.fakeLocationStore.setState(state), { location, heading });
}

/** Answers requests to `pathname` with the server's error body. */
export function failRoute(page: Page, pathname: string, status = 500, code = 'internal_error') {
  return page.route(
    (url) => url.pathname === pathname,
    (route) => route.fulfill({ status, json: { code, message: code, details: {} } }),
  );
}

/** Leaves requests to `pathname` unanswered. */
export function holdRoute(page: Page, pathname: string) {
  return page.route(
    (url) => url.pathname === pathname,
    () => undefined,
  );
}
