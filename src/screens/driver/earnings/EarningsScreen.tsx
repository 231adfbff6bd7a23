import type { ReactElement } from 'react';

export function EarningsScreen(): ReactElement | null {
  return null;
}
