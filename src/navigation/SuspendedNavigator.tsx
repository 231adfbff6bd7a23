import type { ReactElement } from 'react';

export function SuspendedNavigator(): ReactElement | null {
  return null;
}
