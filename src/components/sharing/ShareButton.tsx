import type { Trip } from '../../api/types';
import type { ReactElement } from 'react';

export function ShareButton(_props: { trip: Trip; showsLabel?: boolean }): ReactElement | null {
  return null;
}
