import { getDistanceMeters, type Coordinates } from '../coordinates.js';
import type { Candidate } from './candidates.js';
import { projectOntoLines } from './geometry.js';
import { locateHouse } from './houseNumbers.js';
import { getLocalityFit, type ResolvedLocality } from './localities.js';

const EXACT_HOUSE_BONUS = 0.15;
const ESTIMATED_HOUSE_BONUS = 0.12;
/** At this uncertainty, an estimated house keeps half of its bonus. */
const HOUSE_UNCERTAINTY_SCALE_METERS = 500;
const MIN_LOCALITY_FIT = 0.05;
const MAX_LOCALITY_POSITION_COUNT = 4;
const STRETCH_SPACING_METERS = 1500;
const MAX_STRETCH_COUNT = 2;
const STRETCH_PENALTY = 0.05;

export interface StreetPosition {
  location: Coordinates;
  /** What the evidence for this position adds to the score. */
  bonus: number;
  isExactHouse: boolean;
}

function findHousePosition(street: Candidate, number: number): StreetPosition[] {
  const exactHouses = street.houses.filter((house) => house.number === number);
  if (exactHouses.length > 0) {
    return exactHouses.map(({ lat, lng }) => ({
      location: { lat, lng },
      bonus: EXACT_HOUSE_BONUS,
      isExactHouse: true,
    }));
  }
  const estimate = locateHouse(street, number);
  if (!estimate) return [];
  const uncertainty = estimate.uncertaintyMeters / HOUSE_UNCERTAINTY_SCALE_METERS;
  const bonus = ESTIMATED_HOUSE_BONUS / (1 + uncertainty ** 2);
  return [{ location: estimate.location, bonus, isExactHouse: false }];
}

function findLocalityPositions(street: Candidate, localities: ResolvedLocality[]): Coordinates[] {
  return localities.flatMap(({ candidates }) =>
    candidates
      .map((area) => {
        const { location } = projectOntoLines(area.location, street.getLines());
        return { location, fit: getLocalityFit(area, location) };
      })
      .filter(({ fit }) => fit >= MIN_LOCALITY_FIT)
      .sort((first, second) => second.fit - first.fit)
      .slice(0, MAX_LOCALITY_POSITION_COUNT)
      .map(({ location }) => location),
  );
}

/** Returns points of `street` that are well apart from `center` and each other, nearest first. */
function findOtherStretches(street: Candidate, center: Coordinates): Coordinates[] {
  const vertices = street
    .getLines()
    .flat()
    .map((vertex) => ({ vertex, distanceMeters: getDistanceMeters(vertex, center) }))
    .filter(({ distanceMeters }) => distanceMeters >= STRETCH_SPACING_METERS)
    .sort((first, second) => first.distanceMeters - second.distanceMeters);
  const stretches: Coordinates[] = [];
  for (const { vertex } of vertices) {
    if (stretches.length === MAX_STRETCH_COUNT) break;
    if (stretches.every((other) => getDistanceMeters(other, vertex) >= STRETCH_SPACING_METERS)) {
      stretches.push(vertex);
    }
  }
  return stretches;
}

/**
 * Lists where on `street` an address may be: at or between known house numbers, and beside each
 * typed locality. Without either, a long street offers several stretches to choose from.
 */
export function findStreetPositions(
  street: Candidate,
  number: number | null,
  localities: ResolvedLocality[],
): StreetPosition[] {
  const toPosition = (location: Coordinates, bonus = 0): StreetPosition => ({
    location,
    bonus,
    isExactHouse: false,
  });
  const housePositions = number === null ? [] : findHousePosition(street, number);
  const localityPositions = findLocalityPositions(street, localities).filter((point) =>
    housePositions.every(
      ({ location, isExactHouse }) =>
        !isExactHouse || getDistanceMeters(location, point) > STRETCH_SPACING_METERS,
    ),
  );
  const positions = [...housePositions, ...localityPositions.map((point) => toPosition(point))];
  if (localityPositions.length > 0 || housePositions.some(({ bonus }) => bonus > STRETCH_PENALTY)) {
    return positions;
  }

  const center = housePositions[0] ?? toPosition(street.location);
  if (number === null) return [center];
  const stretches = findOtherStretches(street, center.location);
  return [center, ...stretches.map((point) => toPosition(point, -STRETCH_PENALTY))];
}
