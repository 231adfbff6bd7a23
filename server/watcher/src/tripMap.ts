import {
  decodePolyline,
  getDistanceMeters,
  getHeading,
  interpolateCoordinates,
  type Coordinates,
} from '../../src/geo/coordinates.js';
import type { LiveSharedTrip, SharedPosition } from '../../src/schemas/sharing.js';
import { createPlainCamera, getBounds } from './camera.js';
import { getElement, setVisible } from './elements.js';

const GLIDE_DURATION_MS = 3000;

/** GPS noise sets the direction of a shorter step. */
const MIN_TURN_STEP_METERS = 15;

export interface TripMap {
  /** Draws `trip`, or clears the map when it is null. */
  show(trip: LiveSharedTrip | null): void;
}

/** Draws route and markers in SVG, which needs no token, tiles or WebGL. Mapbox adds the streets. */
export function createTripMap(): TripMap {
  let camera = createPlainCamera(getElement('map'));
  let trip: LiveSharedTrip | null = null;
  let route: Coordinates[] = [];
  let car: { location: Coordinates; heading: number } | null = null;
  let animationFrame = 0;
  let hasRequestedStreets = false;

  function drawMarker(id: string, location: Coordinates | null | undefined, heading = 0): void {
    setVisible(id, Boolean(location));
    const { x, y } = location ? camera.project(location) : { x: 0, y: 0 };
    getElement(id).setAttribute(
      'transform',
      `translate(${x.toFixed(1)} ${y.toFixed(1)}) rotate(${heading})`,
    );
  }

  function drawPosition(): void {
    const source = trip?.position?.source;
    drawMarker('car', source === 'driver' ? car?.location : null, car?.heading);
    drawMarker('passenger', source === 'passenger' ? car?.location : null);
  }

  function drawOverlay(): void {
    const pathData = route
      .map((point) => camera.project(point))
      .map(({ x, y }, index) => `${index === 0 ? 'M' : 'L'}${x.toFixed(1)} ${y.toFixed(1)}`)
      .join('');
    for (const id of ['route', 'route-casing']) getElement(id).setAttribute('d', pathData);
    for (const kind of ['pickup', 'dropoff']) {
      drawMarker(kind, trip?.target.kind === kind ? trip.target.location : null);
    }
    drawPosition();
  }

  function fitCamera(): void {
    if (trip) {
      const locations = trip.position ? [trip.position.location] : [];
      camera.fitBounds(getBounds([...route, ...locations, trip.target.location]));
    }
    drawOverlay();
  }

  function glideTo({ location, heading }: SharedPosition): void {
    const start = car ?? { location, heading: heading ?? 0 };
    const hasMoved = getDistanceMeters(start.location, location) >= MIN_TURN_STEP_METERS;
    const endHeading = heading ?? (hasMoved ? getHeading(start.location, location) : start.heading);
    const turnDegrees = ((((endHeading - start.heading) % 360) + 540) % 360) - 180;
    const isMotionReduced = matchMedia('(prefers-reduced-motion: reduce)').matches;
    const startedAt = performance.now();
    function drawFrame(): void {
      const fraction = isMotionReduced
        ? 1
        : Math.min(1, (performance.now() - startedAt) / GLIDE_DURATION_MS);
      car = {
        location: interpolateCoordinates(start.location, location, fraction),
        heading: start.heading + turnDegrees * Math.min(1, fraction * 4),
      };
      drawPosition();
      if (fraction < 1) animationFrame = requestAnimationFrame(drawFrame);
    }
    drawFrame();
  }

  async function addStreets(accessToken: string): Promise<void> {
    const { loadMapboxCamera } = await import('./mapboxCamera.js');
    camera = await loadMapboxCamera(accessToken, drawOverlay);
    if (trip) fitCamera();
    else camera.dispose();
  }

  new ResizeObserver(fitCamera).observe(getElement('map'));

  return {
    show(liveTrip) {
      trip = liveTrip;
      route = decodePolyline(trip?.routePolyline ?? '');
      cancelAnimationFrame(animationFrame);
      setVisible('overlay', trip !== null);
      fitCamera();
      if (!trip) camera.dispose();
      if (trip?.position) glideTo(trip.position);
      if (trip?.mapboxToken && !hasRequestedStreets) {
        hasRequestedStreets = true;
        addStreets(trip.mapboxToken).catch((error: unknown) =>
          console.warn('Mapbox failed to load; keeping the plain background', error),
        );
      }
    },
  };
}
