import type { ReactElement } from 'react';

export function ApplicantNavigator(): ReactElement | null {
  return null;
}
