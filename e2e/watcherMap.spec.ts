import { expect, pressButton, test } from './support/fixtures';
import { createSharedRide, MAPBOX_ENVIRONMENT, stubMapboxStyle } from './support/watcher';

test.use({ serverEnvironment: MAPBOX_ENVIRONMENT });

async function expectTripIsDrawn(page) {
  await expect(page.getByText('Mariana is on the way to the pickup')).toBeVisible();
  await expect(page.locator('#car')).toBeInViewport();
  await expect(page.locator('#route')).toBeInViewport({ ratio: 1 });
}

async function openWithStreets(server, openApp, prepare = (page) => page) {
  const { linkPath } = await createSharedRide(server);
  const page = await openApp({
    path: linkPath,
    prepare: (page) => Promise.all([stubMapboxStyle(page), prepare(page)]),
  });
  await expect(page.locator('.mapboxgl-canvas')).toBeVisible({ timeout: 60_000 });
  return { page, linkPath };
}

test('draws over Mapbox without violating the Content Security Policy', async ({
  server,
  openApp,
}) => {
  const violations = [];

  const { page } = await openWithStreets(server, openApp, (page) =>
    page.on('console', (message) => {
      if (message.text().includes('Content Security Policy')) violations.push(message.text());
    }),
  );

  await expectTripIsDrawn(page);
  expect(violations).toEqual([]);
});

test("keeps the token out of every request's URL and referrer", async ({ server, openApp }) => {
  const sentTexts = [];

  const { linkPath } = await openWithStreets(server, openApp, (page) =>
    page.on('request', (request) =>
      sentTexts.push(request.url().split('#')[0], request.headers().referer, request.postData()),
    ),
  );

  expect(sentTexts.join(' ')).not.toContain(linkPath.split('#')[1]);
});

test('returns to the car on Recenter after the map is dragged', async ({ server, openApp }) => {
  const { page } = await openWithStreets(server, openApp);
  const fittedTransform = await page.locator('#pickup').getAttribute('transform');
  await page.mouse.move(100, 200);
  await page.mouse.down();
  await page.mouse.move(300, 400, { steps: 5 });
  await page.mouse.up();
  await expect(page.locator('#pickup')).not.toHaveAttribute('transform', fittedTransform);

  await pressButton(page, 'Recenter');

  await expect(page.locator('#pickup')).toHaveAttribute('transform', fittedTransform);
});

test('shows status, car and route while the map library is still loading', async ({
  server,
  openApp,
}) => {
  const { linkPath } = await createSharedRide(server);

  const page = await openApp({
    path: linkPath,
    prepare: (page) => page.route(/mapbox-gl-csp/, () => undefined),
  });

  await expectTripIsDrawn(page);
});

test('keeps car and route when the style fails to load', async ({ server, openApp }) => {
  const { linkPath } = await createSharedRide(server);
  let styleFailure;

  const page = await openApp({
    path: linkPath,
    async prepare(page) {
      styleFailure = page.waitForEvent('requestfailed', (request) =>
        request.url().includes('/styles/'),
      );
    },
  });

  await styleFailure;
  await expectTripIsDrawn(page);
});

test('keeps car and route without WebGL', async ({ server, openApp }) => {
  const { linkPath } = await createSharedRide(server);
  let mapFailure;

  const page = await openApp({
    path: linkPath,
    async prepare(page) {
      await page.addInitScript(() => (HTMLCanvasElement.prototype.getContext = () => null));
      mapFailure = page.waitForEvent('console', (message) =>
        message.text().includes('plain background'),
      );
    },
  });

  await mapFailure;
  await expectTripIsDrawn(page);
});
