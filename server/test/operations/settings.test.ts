import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { parseEnv } from 'node:util';
import { parseSettings } from '../../src/config/settings.js';

const example = parseEnv(readFileSync(new URL('../../.env.example', import.meta.url), 'utf8'));

test('.env.example is valid once SECRET_KEY is set', () => {
  assert.equal(parseSettings({ ...example, SECRET_KEY: 'x'.repeat(32) }).PORT, 4000);
});

test('names every missing or invalid setting', () => {
  assert.throws(() => parseSettings({ ...example, PORT: 'http' }), /PORT: .+; SECRET_KEY: Missing/);
});
