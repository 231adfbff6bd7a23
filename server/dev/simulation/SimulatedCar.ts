import {
  getDistanceMeters,
  getHeading,
  interpolateCoordinates,
  offsetCoordinates,
  type Coordinates,
} from '../../src/geo/coordinates.js';
import type { Router } from '../../src/geo/router.js';

export function getRandomPoint(center: Coordinates, distanceMeters: number): Coordinates {
  const radians = Math.random() * 2 * Math.PI;
  return offsetCoordinates(
    center,
    distanceMeters * Math.cos(radians),
    distanceMeters * Math.sin(radians),
  );
}

/** A position that follows the roads toward a target. */
export class SimulatedCar {
  heading: number | null = null;
  private target: Coordinates | null = null;
  private remainingPath: Coordinates[] = [];

  constructor(
    private readonly router: Router,
    public location: Coordinates,
  ) {}

  /** Drives up to `distanceMeters` toward `target`, and returns true once it is there. */
  async driveToward(target: Coordinates, distanceMeters: number): Promise<boolean> {
    if (!this.target || getDistanceMeters(this.target, target) > 0) {
      this.remainingPath = [...(await this.router.findRoute(this.location, target)).path];
      this.target = target;
    }
    for (
      let nextPoint = this.remainingPath[0];
      nextPoint && distanceMeters > 0;
      nextPoint = this.remainingPath[0]
    ) {
      const segmentMeters = getDistanceMeters(this.location, nextPoint);
      if (segmentMeters > 0) this.heading = getHeading(this.location, nextPoint);
      if (segmentMeters <= distanceMeters) this.remainingPath.shift();
      this.location = interpolateCoordinates(
        this.location,
        nextPoint,
        Math.min(1, distanceMeters / segmentMeters),
      );
      distanceMeters -= segmentMeters;
    }
    return this.remainingPath.length === 0;
  }
}
