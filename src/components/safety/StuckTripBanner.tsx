import type { Trip } from '../../api/types';
import type { ReactElement } from 'react';

export function StuckTripBanner(_props: { trip: Trip }): ReactElement | null {
  return null;
}
