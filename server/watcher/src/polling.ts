import { RULES } from '../../src/config/rules.js';
import type { SharedTrip } from '../../src/schemas/sharing.js';

const REQUEST_TIMEOUT_MS = 10_000;

export type Refusal = 'malformed' | 'revoked' | 'expired';

/** An expired link is eventually deleted, so an unknown token counts as expired. */
const REFUSALS_BY_STATUS: Record<number, Refusal> = {
  400: 'malformed',
  403: 'revoked',
  404: 'expired',
  410: 'expired',
};

export interface WatchState {
  /** The last trip received, and when on `Date.now()`'s clock. */
  latest?: { trip: SharedTrip; receivedAt: number };
  refusal?: Refusal;
  isUnreachable?: boolean;
}

async function fetchState(token: string): Promise<WatchState> {
  const controller = new AbortController();
  setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  const response = await fetch('/shared-trip', {
    headers: { 'X-Share-Token': token },
    signal: controller.signal,
  });
  const refusal = REFUSALS_BY_STATUS[response.status];
  if (refusal) return { refusal };
  if (!response.ok) throw new Error(`GET /shared-trip answered ${response.status}`);
  return { latest: { trip: await response.json(), receivedAt: Date.now() } };
}

/** Resolves after a ping interval. A hidden page waits until it is shown. */
function waitForNextPoll(): Promise<void> {
  return new Promise((resolve) => {
    setTimeout(() => {
      if (!document.hidden) resolve();
      else document.addEventListener('visibilitychange', () => resolve(), { once: true });
    }, RULES.tripPingIntervalSeconds * 1000);
  });
}

/** Reports the state of the trip until it ends or the server refuses `token`. */
export async function pollTrip(token: string, onState: (state: WatchState) => void): Promise<void> {
  let state: WatchState = {};
  for (;;) {
    const { latest }: WatchState = state;
    state = await fetchState(token).catch(() => ({ latest, isUnreachable: true }));
    onState(state);
    if (state.refusal || state.latest?.trip.live === null) return;
    await waitForNextPoll();
  }
}
