import type { ReactElement } from 'react';

export function AgentSubscriptionCard(_props: { driverId: string }): ReactElement | null {
  return null;
}
