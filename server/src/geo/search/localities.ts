import { getDistanceMeters, type Coordinates } from '../coordinates.js';
import type { Candidate } from './candidates.js';
import { projectOntoLines } from './geometry.js';

const DISTRICT_RADIUS_METERS = 5000;
/** Beyond half its radius, a locality's fit halves over this many radii, up to a maximum. */
const FALLOFF_RADII = 1.5;
const MAX_FALLOFF_METERS = 3000;
/** Colonias share many words, so a name that matches less than this says nothing. */
const MIN_NAME_SCORE = 0.4;

/** The places that one typed colonia, district or postcode may refer to. */
export interface ResolvedLocality {
  candidates: Candidate[];
  /** The fraction by which a perfect match raises a result's score. */
  weight: number;
}

/**
 * Keeps the districts among `candidates`, which are ordered by name score. An extract may hold no
 * districts, in which case the colonia with the closest name stands in for one.
 */
export function selectDistricts(candidates: Candidate[]): Candidate[] {
  const districts = candidates.filter(({ kind }) => kind === 'district');
  if (districts.length > 0) return districts;
  return candidates
    .filter(({ nameScore }) => nameScore === candidates[0]?.nameScore)
    .map((colonia) => ({ ...colonia, kind: 'district', radiusMeters: DISTRICT_RADIUS_METERS }));
}

/** From 0 to 1: how likely it is that `locality` was meant and that `location` lies in it. */
export function getLocalityFit(locality: Candidate, location: Coordinates): number {
  const distanceMeters =
    locality.kind === 'street'
      ? projectOntoLines(location, locality.getLines()).distanceMeters
      : getDistanceMeters(location, locality.location);
  const excessMeters = Math.max(0, distanceMeters - locality.radiusMeters / 2);
  const falloffMeters = Math.min(FALLOFF_RADII * locality.radiusMeters, MAX_FALLOFF_METERS);
  const confidence = Math.max(0, (locality.nameScore - MIN_NAME_SCORE) / (1 - MIN_NAME_SCORE));
  return confidence / (1 + (excessMeters / falloffMeters) ** 2);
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
