import type { LocationFix } from '../services/LocationService';
import { useConnectionStore } from './connection';

export const MAX_FUTURE_MS = 30_000;

/** A smaller offset is within the error of measuring it, and within what the server accepts. */
const MIN_CLOCK_OFFSET_MS = 15_000;

/**
 * Android can stamp fixes with GPS time, which agrees with the server's clock. On a phone whose clock
 * is wrong, a delivery that is nearer to the server's time is shifted to the phone's.
 */
function convertToPhoneClock(fixes: LocationFix[]): LocationFix[] {
  const { clockOffsetMs } = useConnectionStore.getState();
  const phoneTime = Date.now();
  const isInGpsTime = ({ timestamp }: LocationFix): boolean =>
    Math.abs(timestamp - clockOffsetMs - phoneTime) < Math.abs(timestamp - phoneTime);
  if (Math.abs(clockOffsetMs) < MIN_CLOCK_OFFSET_MS || !fixes.every(isInGpsTime)) return fixes;
  return fixes.map((fix) => ({ ...fix, timestamp: fix.timestamp - clockOffsetMs }));
}

/** The server discards the other fixes too. Here they would also displace a good one. */
function isUsableFix({ location, mocked, timestamp }: LocationFix): boolean {
  const isNullIsland = Math.abs(location.lat) < 0.01 && Math.abs(location.lng) < 0.01;
  const isOnEarth = Math.abs(location.lat) <= 90 && Math.abs(location.lng) <= 180;
  return isOnEarth && !isNullIsland && !mocked && timestamp <= Date.now() + MAX_FUTURE_MS;
}

/** Returns the plausible fixes of a delivery, oldest first, on the phone's clock. */
export function selectUsableFixes(fixes: LocationFix[]): LocationFix[] {
  return convertToPhoneClock(fixes)
    .filter(isUsableFix)
    .sort((first, second) => first.timestamp - second.timestamp);
}
