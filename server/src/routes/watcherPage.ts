import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';
import { secureHeaders } from 'hono/secure-headers';
import type { AppEnvironment } from '../middleware/environment.js';
import { WATCHER_PATH } from '../services/sharing/shareLinks.js';

/** Vite's output. The path is the same from `src/routes` and from `dist/routes`. */
const PAGE_DIRECTORY = join(import.meta.dirname, '../../dist/watcher');

const MAPBOX_ORIGINS = [
  'https://api.mapbox.com',
  'https://*.tiles.mapbox.com',
  'https://events.mapbox.com',
];

export const watcherPageRoutes = new Hono<AppEnvironment>().basePath(WATCHER_PATH);

watcherPageRoutes.use(
  secureHeaders({
    // A Mapbox token that is restricted by URL needs the origin as referrer.
    referrerPolicy: 'strict-origin',
    strictTransportSecurity: false,
    xFrameOptions: 'DENY',
    contentSecurityPolicy: {
      defaultSrc: ["'none'"],
      scriptSrc: ["'self'"],
      styleSrc: ["'self'"],
      fontSrc: ["'self'"],
      imgSrc: ["'self'", 'data:', 'blob:'],
      workerSrc: ["'self'"],
      connectSrc: ["'self'", ...MAPBOX_ORIGINS],
      baseUri: ["'none'"],
      formAction: ["'none'"],
      frameAncestors: ["'none'"],
    },
  }),
);

watcherPageRoutes.get('/', async (c) =>
  c.html(await readFile(join(PAGE_DIRECTORY, 'index.html'), 'utf8'), 200, {
    'Cache-Control': 'no-cache',
    'X-Robots-Tag': 'noindex, nofollow, noarchive',
  }),
);

watcherPageRoutes.get('/assets/:fileName{[\\w-]+\\.\\w+}', async (c) => {
  const path = join(PAGE_DIRECTORY, 'assets', c.req.param('fileName'));
  const response = await serveStatic({ path, precompressed: true })(c, async () => undefined);
  if (!response) return c.notFound();
  // Vite puts a hash of the content in each file name.
  response.headers.set('Cache-Control', 'public, max-age=31536000, immutable');
  return response;
});
