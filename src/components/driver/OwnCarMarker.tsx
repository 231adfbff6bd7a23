import type { ReactElement } from 'react';
import { useTrackingStore } from '../../store/tracking';
import { CarMarker } from '../map/CarMarker';

/** The driver's car at the phone's own fix, so that it moves without a connection. */
export function OwnCarMarker(): ReactElement | null {
  const fix = useTrackingStore((state) => state.fix);
  return fix && <CarMarker location={fix.location} heading={fix.heading} />;
}
