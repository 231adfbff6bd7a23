import type { Page } from '@playwright/test';
import { createAcceptedRide } from './rides';

export const MAPBOX_ENVIRONMENT = {
  WATCHER_MAPBOX_TOKEN: `pk.${btoa('{"u":"test","a":"test"}').replaceAll('=', '')}.test`,
};

/** The link's origin is the `PUBLIC_URL` setting, so tests open its path on their own server. */
export function getLinkPath(url: string) {
  const { pathname, hash } = new URL(url);
  return pathname + hash;
}

/** Accepts a ride and shares it as its passenger. */
export async function createSharedRide(server, options = {}) {
  const ride = await createAcceptedRide(server, options);
  const { url } = await ride.passenger.api('POST', `/trips/${ride.trip.id}/share-link`);
  return { ...ride, linkPath: getLinkPath(url) };
}

/** Answers Mapbox's style request inside the browser, with a style that needs no tiles. */
export function stubMapboxStyle(page: Page) {
  const layers = [{ id: 'land', type: 'background', paint: { 'background-color': '#cfdde6' } }];
  return page.route(/api\.mapbox\.com\/styles/, (route) =>
    route.fulfill({
      json: { version: 8, sources: {}, layers },
      headers: { 'Access-Control-Allow-Origin': '*' },
    }),
  );
}
