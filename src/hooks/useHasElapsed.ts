import { useEffect, useState } from 'react';

/** Longer than a double tap, and than a tap that was already on its way. */
export const INPUT_DELAY_MS = 600;

/** False until `delayMs` after mounting, and again each time `resetKey` changes. */
export function useHasElapsed(delayMs: number, resetKey = ''): boolean {
  const [elapsedKey, setElapsedKey] = useState<string | null>(null);
  useEffect(() => {
    const timer = setTimeout(() => setElapsedKey(resetKey), delayMs);
    return () => clearTimeout(timer);
  }, [delayMs, resetKey]);
  return elapsedKey === resetKey;
}
