import type { ReactElement } from 'react';

export function TodayEarnings(): ReactElement | null {
  return null;
}
