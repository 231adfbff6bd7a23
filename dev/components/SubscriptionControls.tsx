import type { ReactElement } from 'react';

export function SubscriptionControls(): ReactElement | null {
  return null;
}
