import type { Coordinates } from '../src/api/types';
import { getDistanceMeters, getRemainingPath } from '../src/utils/geometry';
import { useFakeLocationStore } from './FakeLocationService';

const METERS_PER_SECOND = 22;

let timer: ReturnType<typeof setInterval> | undefined;

export function setFakeLocation(location: Coordinates): void {
  clearInterval(timer);
  useFakeLocationStore.setState({ location, heading: null });
}

function getHeading(from: Coordinates, to: Coordinates): number {
  return ((Math.atan2(to.lng - from.lng, to.lat - from.lat) * 180) / Math.PI + 360) % 360;
}

/** Moves the simulated location along `path`, once a second, until its end. */
export function followRoute(path: Coordinates[]): void {
  clearInterval(timer);
  let remainingMeters = path.reduce(
    (total, point, index) => total + getDistanceMeters(path[index - 1] ?? point, point),
    0,
  );
  timer = setInterval(() => {
    remainingMeters = Math.max(0, remainingMeters - METERS_PER_SECOND);
    const [location, nextPoint] = getRemainingPath(path, remainingMeters);
    if (location && nextPoint) {
      useFakeLocationStore.setState({ location, heading: getHeading(location, nextPoint) });
    }
    if (remainingMeters === 0) clearInterval(timer);
  }, 1000);
}
