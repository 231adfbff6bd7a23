import { getSecondsBetween } from '../../config/clock.js';
import type { Ping } from '../../schemas/driving.js';
import { correctPhoneTime } from '../trips/phoneTime.js';
import type { Fix } from './position.js';

const MAX_FUTURE_SECONDS = 30;
const MAX_AGE_SECONDS = 86_400;

/** Returns `ping` on the server's clock, or null when it is mocked, zeroed or implausibly dated. */
export function parseFix(ping: Ping, sentAt: string, now: Date): Fix | null {
  const { location, heading } = ping;
  const recordedAt = correctPhoneTime(ping.recordedAt, sentAt, now);
  const ageSeconds = getSecondsBetween(recordedAt, now);
  const hasZeroCoordinate = Math.abs(location.lat) < 0.01 || Math.abs(location.lng) < 0.01;
  if (
    ping.mocked ||
    hasZeroCoordinate ||
    ageSeconds < -MAX_FUTURE_SECONDS ||
    ageSeconds > MAX_AGE_SECONDS
  ) {
    return null;
  }
  return {
    location,
    heading: typeof heading === 'number' && heading >= 0 ? Math.round(heading) % 360 : null,
    recordedAt: ageSeconds < 0 ? now : recordedAt,
  };
}
