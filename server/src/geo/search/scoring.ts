import { getDistanceMeters, type Coordinates } from '../coordinates.js';
import type { Place } from '../geocoder.js';
import type { ResolvedLocality } from './localities.js';
import type { HouseNumber } from './parseQuery.js';

const IMPORTANCE_WEIGHT = 0.15;
const DISTANCE_WEIGHT = 0.07;
const DISTANCE_SCALE_METERS = 3000;

/** A result before its colonia is looked up. A perfect name with nothing else scores about 1. */
export interface ScoredPlace extends Omit<Place, 'distanceMeters'> {
  score: number;
  terms: string[];
}

export interface ScoringContext {
  origin: Coordinates | null;
  houseNumber: HouseNumber | null;
  localities: ResolvedLocality[];
  /** The score of a perfect name. It is below 1 when an implied locality took some of the words. */
  nameShare: number;
  /** The text starts with a word such as "Calle". */
  hasRoadType: boolean;
}

/** What prominence and closeness to `origin` add to a score. They only decide between similar names. */
export function getPriorScore(
  importance: number,
  location: Coordinates,
  origin: Coordinates | null,
): number {
  const distanceMeters = origin ? getDistanceMeters(origin, location) : 0;
  return (
    IMPORTANCE_WEIGHT * importance -
    DISTANCE_WEIGHT * Math.log1p(distanceMeters / DISTANCE_SCALE_METERS)
  );
}

export function appendHouseNumber(streetName: string, houseNumber: HouseNumber | null): string {
  return houseNumber ? `${streetName} ${houseNumber.label}` : streetName;
}
