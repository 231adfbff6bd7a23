import { getDistanceMeters } from '../coordinates.js';
import type { Place } from '../geocoder.js';
import type { ScoredPlace } from './scoring.js';
import { getTerms, getTermWeight } from './terms.js';

const MAX_RESULT_COUNT = 8;
/** Results that trail the best one by more than this are noise. */
const MAX_SCORE_GAP = 0.5;

/** Within this distance, results of one kind with the same proper words are the same place. */
const DUPLICATE_RADIUS_METERS: Record<ScoredPlace['kind'], number> = {
  address: 700,
  street: 700,
  area: 1000,
  intersection: 200,
  landmark: 250,
};
/** Within this distance, different names can still mean the same corner or landmark. */
const SAME_SPOT_METERS = 60;
/** Farther apart than this, two colonias of one name are in different towns. */
const SAME_COLONIA_METERS = 3000;

function getProperTerms({ terms }: ScoredPlace): string {
  return terms
    .filter((term) => getTermWeight(term) === 1)
    .sort()
    .join(' ');
}

function isOnStreet({ kind }: Pick<Place, 'kind'>): boolean {
  return kind === 'street' || kind === 'address';
}

function containsName(first: ScoredPlace, second: ScoredPlace): boolean {
  const [firstTerms, secondTerms] = [getTerms(first.name), getTerms(second.name)];
  const sharedCount = firstTerms.filter((term) => secondTerms.includes(term)).length;
  return sharedCount === Math.min(firstTerms.length, secondTerms.length);
}

function isDuplicate(first: ScoredPlace, second: ScoredPlace): boolean {
  if (first.kind !== second.kind && !(isOnStreet(first) && isOnStreet(second))) return false;
  const distanceMeters = getDistanceMeters(first.location, second.location);
  if (distanceMeters <= SAME_SPOT_METERS) {
    if (first.kind === 'intersection') return true;
    if (first.kind === 'landmark' && containsName(first, second)) return true;
  }
  return (
    distanceMeters <= DUPLICATE_RADIUS_METERS[first.kind] &&
    (first.name === second.name || getProperTerms(first) === getProperTerms(second))
  );
}

/** True for two positions on a street that have the same label and colonia. */
export function isSameStretch(first: Place, second: Place): boolean {
  return (
    isOnStreet(first) &&
    first.name === second.name &&
    first.area === second.area &&
    getDistanceMeters(first.location, second.location) <= SAME_COLONIA_METERS
  );
}

/** Returns the best of `places`, without near-duplicates. */
export function selectResults(places: ScoredPlace[]): ScoredPlace[] {
  const results: ScoredPlace[] = [];
  for (const place of places.toSorted((first, second) => second.score - first.score)) {
    const bestScore = results[0]?.score ?? place.score;
    if (results.length === MAX_RESULT_COUNT || place.score < bestScore - MAX_SCORE_GAP) break;
    if (!results.some((result) => isDuplicate(result, place))) results.push(place);
  }
  return results;
}
