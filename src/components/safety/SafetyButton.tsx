import type { Trip } from '../../api/types';
import type { ReactElement } from 'react';

export function SafetyButton(_props: {
  trip: Trip;
  variant: 'pill' | 'icon';
}): ReactElement | null {
  return null;
}
