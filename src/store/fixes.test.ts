import { getTimestamp, PICKUP_LOCATION } from '../../test/fixtures';
import { synchronizeClock } from './connection';
import { selectUsableFixes } from './fixes';

/** All times are in seconds from the phone's clock. */
function convertFixTimes(serverSeconds, fixSeconds) {
  synchronizeClock(getTimestamp(serverSeconds));
  const fixes = fixSeconds.map((seconds) => ({
    location: PICKUP_LOCATION,
    heading: 0,
    mocked: false,
    timestamp: Date.now() + seconds * 1000,
  }));
  return selectUsableFixes(fixes).map(({ timestamp }) => (timestamp - Date.now()) / 1000);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('converts GPS times on a phone whose clock is five minutes slow', () => {
  expect(convertFixTimes(300, [292, 296, 300])).toEqual([-8, -4, 0]);
});

test('converts GPS times on a phone whose clock is an hour fast', () => {
  expect(convertFixTimes(-3600, [-3608, -3604, -3600])).toEqual([-8, -4, 0]);
});

test("keeps times that are already on the phone's wrong clock", () => {
  expect(convertFixTimes(300, [-8, -4, 0])).toEqual([-8, -4, 0]);
});

test('keeps the times of a late delivery on a correct clock', () => {
  expect(convertFixTimes(0, [-600, -596])).toEqual([-600, -596]);
});
