import type { Coordinates } from '../coordinates.js';
import type { Candidate } from './candidates.js';
import { findTypedColonia, getLocalityScore, type ResolvedLocality } from './localities.js';
import {
  appendHouseNumber,
  getPriorScore,
  type ScoredPlace,
  type ScoringContext,
} from './scoring.js';
import { findStreetPositions } from './streetPositions.js';

/** Keeps the street "Oriente 233" above number 233 of the street "Oriente". */
const HOUSE_NUMBER_PENALTY = 0.08;
/** A number suggests a street, though a landmark or colonia may carry the street's name. */
const UNUSED_NUMBER_PENALTY = 0.4;
const UNUSED_ROAD_TYPE_PENALTY = 0.15;

/** A street locates a landmark, as in "Oxxo Insurgentes", but no other kind of place. */
function getApplicableLocalities(
  { id, kind }: Candidate,
  localities: ResolvedLocality[],
): ResolvedLocality[] {
  return localities.map(({ weight, candidates }) => ({
    weight,
    candidates: candidates.filter(
      (other) => other.id !== id && (other.kind !== 'street' || kind === 'landmark'),
    ),
  }));
}

/** Turns a street, landmark or area into results for the typed number and localities. */
export function scorePlace(candidate: Candidate, context: ScoringContext): ScoredPlace[] {
  const { houseNumber, hasRoadType, nameShare, origin } = context;
  const { kind, name, terms, nameScore, importance } = candidate;
  const localities = getApplicableLocalities(candidate, context.localities);
  const number = houseNumber?.value ?? null;

  function getScore(location: Coordinates, priorLocation: Coordinates): number {
    return (
      nameScore * (nameShare + getLocalityScore(location, localities)) +
      getPriorScore(importance, priorLocation, origin)
    );
  }

  if (kind !== 'street') {
    const { location } = candidate;
    return [
      {
        kind: kind === 'landmark' ? 'landmark' : 'area',
        name: kind === 'postcode' ? `C.P. ${name}` : name,
        terms,
        location,
        area: findTypedColonia(location, localities),
        score:
          getScore(location, location) -
          (number === null ? 0 : UNUSED_NUMBER_PENALTY) -
          (hasRoadType ? UNUSED_ROAD_TYPE_PENALTY : 0),
        needsConfirmation: kind !== 'landmark',
      },
    ];
  }

  const positions = findStreetPositions(candidate, number, localities);
  return positions.map(({ location, bonus, isExactHouse }) => ({
    kind: houseNumber ? 'address' : 'street',
    name: appendHouseNumber(name, houseNumber),
    terms,
    location,
    area: findTypedColonia(location, localities),
    // The origin chooses among streets; it says nothing about where on one the address is.
    score:
      getScore(location, positions[0]?.location ?? location) +
      bonus * nameScore -
      (number === null ? 0 : HOUSE_NUMBER_PENALTY),
    needsConfirmation: !isExactHouse,
  }));
}
