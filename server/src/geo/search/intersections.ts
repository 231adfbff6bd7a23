import { getDistanceMeters } from '../coordinates.js';
import type { Candidate } from './candidates.js';
import { areBoundsNear, getBounds, projectOntoLines, type Projection } from './geometry.js';
import { getLocalityScore } from './localities.js';
import {
  appendHouseNumber,
  getPriorScore,
  type ScoredPlace,
  type ScoringContext,
} from './scoring.js';

/** Streets also meet across a roundabout, a plaza or a service lane, where they share no node. */
const MAX_GAP_METERS = 250;
const MAX_EXACT_GAP_METERS = 50;
const MAX_GAP_PENALTY = 0.2;
const MIN_CROSSING_SPACING_METERS = 300;
const MAX_CROSSING_COUNT = 2;
const MAX_PAIR_COUNT = 24;
/** Two matching streets that meet are better evidence than either name alone. */
const INTERSECTION_BONUS = 0.08;

/** Projects the vertices of `street` onto `other`, keeping those within `MAX_GAP_METERS`. */
function findApproaches(street: Candidate, other: Candidate): Projection[] {
  const otherLines = other
    .getLines()
    .map((line) => ({ line, bounds: getBounds(line) }))
    .filter(({ bounds }) => areBoundsNear(bounds, street.bounds, MAX_GAP_METERS));
  return street.getLines().flatMap((line) => {
    const lineBounds = getBounds(line);
    const nearbyLines = otherLines
      .filter(({ bounds }) => areBoundsNear(bounds, lineBounds, MAX_GAP_METERS))
      .map((nearby) => nearby.line);
    if (nearbyLines.length === 0) return [];
    return line
      .map((vertex) => projectOntoLines(vertex, nearbyLines))
      .filter(({ distanceMeters }) => distanceMeters <= MAX_GAP_METERS);
  });
}

/** Returns where two streets come closest. A loop can cross the same street twice. */
function findCrossings(first: Candidate, second: Candidate): Projection[] {
  const approaches = [...findApproaches(first, second), ...findApproaches(second, first)].sort(
    (left, right) => left.distanceMeters - right.distanceMeters,
  );
  const crossings = approaches.slice(0, 1);
  for (const approach of approaches) {
    if (crossings.length === MAX_CROSSING_COUNT || approach.distanceMeters > MAX_EXACT_GAP_METERS) {
      break;
    }
    const isDistinct = crossings.every(
      ({ location }) =>
        getDistanceMeters(location, approach.location) > MIN_CROSSING_SPACING_METERS,
    );
    if (isDistinct) crossings.push(approach);
  }
  return crossings;
}

/** Returns the points at which one of `streets` meets one of `crossStreets`. */
export function scoreIntersections(
  streets: Candidate[],
  crossStreets: Candidate[],
  { houseNumber, localities, nameShare, origin }: ScoringContext,
): ScoredPlace[] {
  const pairs = streets.flatMap((first) =>
    crossStreets
      .filter((second) => areBoundsNear(first.bounds, second.bounds, MAX_GAP_METERS))
      .filter((second) => second.name !== first.name)
      .map((second) => {
        const nameScore = (first.nameScore + second.nameScore) / 2;
        const importance = (first.importance + second.importance) / 2;
        const shorter = first.importance < second.importance ? first : second;
        const expectedScore = nameScore + getPriorScore(importance, shorter.location, origin);
        return { first, second, nameScore, importance, expectedScore };
      }),
  );
  return pairs
    .sort((left, right) => right.expectedScore - left.expectedScore)
    .slice(0, MAX_PAIR_COUNT)
    .flatMap(({ first, second, nameScore, importance }) =>
      findCrossings(first, second).map(({ location, distanceMeters }) => ({
        kind: 'intersection' as const,
        name: `${appendHouseNumber(first.name, houseNumber)} y ${second.name}`,
        terms: [...first.terms, ...second.terms],
        area: null,
        location,
        needsConfirmation: distanceMeters > MAX_EXACT_GAP_METERS || houseNumber !== null,
        score:
          nameScore * (nameShare + getLocalityScore(location, localities)) +
          INTERSECTION_BONUS -
          (MAX_GAP_PENALTY * distanceMeters) / MAX_GAP_METERS +
          getPriorScore(importance, location, origin),
      })),
    );
}
