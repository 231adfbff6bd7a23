import { getDistanceMeters, interpolateCoordinates, type Coordinates } from '../coordinates.js';
import type { Candidate, KnownHouse } from './candidates.js';
import { projectOntoLines } from './geometry.js';

/** A typical advance along the street for each house number. */
const METERS_PER_NUMBER = 5;
/** Numbering restarts along long roads, so houses farther apart may be in different sequences. */
const MAX_METERS_PER_NUMBER = 15;

export interface HouseEstimate {
  location: Coordinates;
  /** A rough bound on the error of `location`. */
  uncertaintyMeters: number;
}

function interpolateHouse(
  number: number,
  lower: KnownHouse,
  upper: KnownHouse,
): HouseEstimate | null {
  const numberSpan = upper.number - lower.number;
  const spanMeters = getDistanceMeters(lower, upper);
  if (spanMeters > 200 + numberSpan * MAX_METERS_PER_NUMBER) return null;
  const fraction = (number - lower.number) / numberSpan;
  return {
    location: interpolateCoordinates(lower, upper, fraction),
    uncertaintyMeters: (spanMeters * Math.min(fraction, 1 - fraction)) / 2,
  };
}

/** Estimates where house `number` is from the known houses of `street`, if it has any. */
export function locateHouse(street: Candidate, number: number): HouseEstimate | null {
  const [nearest] = street.houses;
  if (!nearest) return null;
  const lower = street.houses.find((house) => house.number < number);
  const upper = street.houses.find((house) => house.number > number);
  const estimate = (lower && upper && interpolateHouse(number, lower, upper)) ?? {
    location: nearest,
    uncertaintyMeters: Math.abs(nearest.number - number) * METERS_PER_NUMBER,
  };
  return { ...estimate, location: projectOntoLines(estimate.location, street.getLines()).location };
}
