import { parseDecimal } from './settingFields';

test.each([
  ['7.5', 7.5],
  ['7,50', 7.5],
  ['.5', 0.5],
  ['0', 0],
  ['25.', 25],
  ['1,200', 1200],
  [' $1,200.50 ', 1200.5],
  ['499 MXN', 499],
])('parseDecimal reads %j as %d', (text, expectedValue) => {
  expect(parseDecimal(text)).toBe(expectedValue);
});

test.each(['', '.', '-1', '1e3', '7.555', '0,750', '1.2.3', 'siete'])(
  'parseDecimal rejects %j',
  (text) => {
    expect(parseDecimal(text)).toBeNaN();
  },
);
