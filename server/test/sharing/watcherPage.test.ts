import assert from 'node:assert/strict';
import { test } from 'node:test';
import { gzipSync } from 'node:zlib';
import { createClient } from '../support/clients.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

async function getPage() {
  const { body, headers } = await createClient(server).get('/watch');
  const assetPaths = body.toString().match(/\/watch\/assets\/[\w-]+\.(js|css)/g);
  return { body, headers, assetPaths };
}

test('allows scripts from its own origin only', async () => {
  const { headers } = await getPage();

  assert.match(headers.get('Content-Security-Policy'), /^default-src 'none'; script-src 'self';/);
});

test('sends only the origin as referrer', async () => {
  assert.equal((await getPage()).headers.get('Referrer-Policy'), 'strict-origin');
});

test('asks search engines not to index the page', async () => {
  assert.match((await getPage()).headers.get('X-Robots-Tag'), /noindex/);
});

test('needs under 50 KB gzipped to show the status', async () => {
  const { body, assetPaths } = await getPage();

  const assets = await Promise.all(assetPaths.map((path) => createClient(server).get(path)));

  const contents = [body, ...assets.map((asset) => asset.body)];
  const byteCount = contents.reduce((total, content) => total + gzipSync(content).length, 0);
  assert.ok(byteCount < 50_000, `byteCount is ${byteCount}`);
});

test('serves assets compressed and immutable', async () => {
  const [path] = (await getPage()).assetPaths;

  const { headers } = await createClient(server).get(path);

  assert.deepEqual(
    [headers.get('Content-Encoding'), headers.get('Cache-Control')],
    ['gzip', 'public, max-age=31536000, immutable'],
  );
});

for (const fileName of ['missing.js', '..%2Findex.html']) {
  test(`answers 404 for the asset ${fileName}`, async () => {
    assert.equal((await createClient(server).get(`/watch/assets/${fileName}`)).status, 404);
  });
}
