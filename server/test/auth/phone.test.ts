import assert from 'node:assert/strict';
import { test } from 'node:test';
import { normalizePhone } from '../../src/services/auth/phone.js';

const SPELLINGS = [
  '5512345678',
  '55 1234 5678',
  '(55) 1234-5678',
  '55.1234.5678',
  '+52 55 1234 5678',
  '+52 1 55 1234 5678',
  '5215512345678',
  '0052 55 1234 5678',
  '044 55 1234 5678',
  '045 55 1234 5678',
  '01 55 1234 5678',
  '\u202a+52\u00a055\u20111234\u20115678\u202c',
];

for (const spelling of SPELLINGS) {
  test(`normalizes ${JSON.stringify(spelling)} to one E.164 number`, () => {
    assert.equal(normalizePhone(spelling), '+525512345678');
  });
}

for (const input of [
  '',
  '55 1234 567',
  '55 1234 56789',
  '+1 551 234 5678',
  '0000000000',
  'cinco',
]) {
  test(`rejects ${JSON.stringify(input)} as invalid_phone`, () => {
    assert.throws(() => normalizePhone(input), { code: 'invalid_phone' });
  });
}
