import type { ReactElement } from 'react';

export function SupportNavigator(): ReactElement | null {
  return null;
}

export type SupportParams = { SupportTabs: undefined };
