import { addSeconds, systemClock, type Clock } from '../src/config/clock.js';

export interface AdjustableClock extends Clock {
  advance(seconds: number): void;
  set(date: Date): void;
}

/** Follows `baseClock`, shifted by an offset that only tests change. */
export function createAdjustableClock(baseClock: Clock = systemClock): AdjustableClock {
  let offsetMs = 0;
  const clock: AdjustableClock = {
    now: () => new Date(baseClock.now().getTime() + offsetMs),
    advance: (seconds) => clock.set(addSeconds(clock.now(), seconds)),
    set(date) {
      offsetMs = date.getTime() - baseClock.now().getTime();
    },
  };
  return clock;
}
