import type { ReactElement } from 'react';

export function CallOverlay(): ReactElement | null {
  return null;
}
