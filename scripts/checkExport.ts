import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

// Checks the output of `expo export --no-bytecode --source-maps` for the production entry.

const outputDirectory = process.argv[2] ?? 'dist';

for (const platform of ['android', 'ios']) {
  const bundleDirectory = join(outputDirectory, '_expo/static/js', platform);
  const bundleName = readdirSync(bundleDirectory).find((fileName) => fileName.endsWith('.js'));
  assert.ok(bundleName, `No bundle in ${bundleDirectory}`);
  const bundle = readFileSync(join(bundleDirectory, bundleName), 'utf8');
  const { sources }: { sources: string[] } = JSON.parse(
    readFileSync(join(bundleDirectory, `${bundleName}.map`), 'utf8'),
  );

  assert.ok(
    /"?\$compiled"?:/.test(bundle) && bundle.includes('"rounded-card":'),
    `The ${platform} bundle has no compiled NativeWind styles`,
  );
  assert.ok(
    sources.includes('/src/App.tsx'),
    `The ${platform} source map does not list /src/App.tsx`,
  );
  assert.deepEqual(
    sources.filter((source) => /^\/(dev|test)\//.test(source)),
    [],
    `The ${platform} bundle holds dev modules`,
  );
  console.log(`${platform}: styles present, ${sources.length} modules, none from dev/`);
}
