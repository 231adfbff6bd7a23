import { getDistanceMeters, type Coordinates } from '../coordinates.js';
import type { Candidate } from './candidates.js';
import { projectOntoLines } from './geometry.js';

const DISTRICT_RADIUS_METERS = 5000;
/** Beyond half its radius, a locality's pull halves over this many radii. */
const FALLOFF_RADII = 1.5;
/** Colonias share many words, so a name that matches less than this says nothing. */
const MIN_NAME_SCORE = 0.4;

/** The places that one typed colonia, district or postcode may refer to. */
export interface ResolvedLocality {
  candidates: Candidate[];
  /** The fraction by which a perfect match raises a result's score. */
  weight: number;
}

/** An extract may hold no districts, in which case a colonia of that name stands in for one. */
export function widenToDistrict(candidate: Candidate): Candidate {
  const radiusMeters = Math.max(candidate.radiusMeters, DISTRICT_RADIUS_METERS);
  return { ...candidate, kind: 'district', radiusMeters };
}

/** From 0 to 1: how likely it is that `locality` was meant and that `location` lies in it. */
export function getLocalityFit(locality: Candidate, location: Coordinates): number {
  const distanceMeters =
    locality.kind === 'street'
      ? projectOntoLines(location, locality.getLines()).distanceMeters
      : getDistanceMeters(location, locality.location);
  const excessRadii = Math.max(0, distanceMeters / locality.radiusMeters - 0.5);
  const confidence = Math.max(0, (locality.nameScore - MIN_NAME_SCORE) / (1 - MIN_NAME_SCORE));
  return confidence / (1 + (excessRadii / FALLOFF_RADII) ** 2);
}

/** Scores how well `location` fits all the typed `localities`. */
export function getLocalityScore(location: Coordinates, localities: ResolvedLocality[]): number {
  return localities.reduce(
    (total, { candidates, weight }) =>
      total + weight * Math.max(0, ...candidates.map((area) => getLocalityFit(area, location))),
    0,
  );
}

/** A colonia that is mapped as a point has no known limits, so the typed one is trusted nearby. */
export function findTypedColonia(
  location: Coordinates,
  localities: ResolvedLocality[],
): string | null {
  const colonia = localities[0]?.candidates.find(
    (area) => area.kind === 'colonia' && getLocalityFit(area, location) >= 0.7,
  );
  return colonia?.name ?? null;
}
