import Mapbox from '@rnmapbox/maps';
import { useEffect, useMemo, useRef, type ReactElement } from 'react';
import type { MapViewProps } from '../../services/MapComponents';
import { getBounds } from '../../utils/geometry';
import { FOCUS_MARGIN, MIN_FOCUS_SPAN_METERS } from './viewport';

const PIN_ZOOM_LEVEL = 16;

export function FocusCamera({
  focusPoints,
  focusKey,
  padding: { top, bottom },
}: MapViewProps): ReactElement {
  const camera = useRef<Mapbox.Camera>(null);
  const {
    southWest: { lat: south, lng: west },
    northEast: { lat: north, lng: east },
  } = getBounds(focusPoints, MIN_FOCUS_SPAN_METERS);
  const stop = useMemo(
    () => ({
      bounds: { sw: [west, south], ne: [east, north] },
      padding: {
        paddingTop: top + FOCUS_MARGIN,
        paddingBottom: bottom + FOCUS_MARGIN,
        paddingLeft: FOCUS_MARGIN,
        paddingRight: FOCUS_MARGIN,
      },
    }),
    [west, south, east, north, top, bottom],
  );
  useEffect(
    () => camera.current?.setCamera({ ...stop, animationMode: 'easeTo', animationDuration: 600 }),
    [stop, focusKey],
  );
  return <Mapbox.Camera ref={camera} defaultSettings={stop} />;
}

/**
 * Starts with the first of `focusPoints` at the center of the uncovered area. A later change of
 * `padding` keeps whichever coordinates are there, so that they stay under a fixed pin.
 */
export function PinCamera({
  focusPoints: [center],
  padding: { top, bottom },
}: MapViewProps): ReactElement {
  const camera = useRef<Mapbox.Camera>(null);
  const padding = useMemo(
    () => ({ paddingTop: top, paddingBottom: bottom, paddingLeft: 0, paddingRight: 0 }),
    [top, bottom],
  );
  useEffect(() => camera.current?.setCamera({ padding, animationMode: 'none' }), [padding]);
  return (
    <Mapbox.Camera
      ref={camera}
      defaultSettings={{
        centerCoordinate: center && [center.lng, center.lat],
        zoomLevel: PIN_ZOOM_LEVEL,
        padding,
      }}
    />
  );
}
