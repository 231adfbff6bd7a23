import type { Database } from '../../database/database.js';
import { getDistanceMeters, type Coordinates } from '../coordinates.js';
import type { Place } from '../geocoder.js';
import { findAreas } from './areas.js';
import { AREA_KINDS, INDEX_KINDS, findCandidates, type Candidate } from './candidates.js';
import { getBounds, type Bounds } from './geometry.js';
import { scoreIntersections } from './intersections.js';
import { selectDistricts, type ResolvedLocality } from './localities.js';
import { getPhraseWeight } from './matchName.js';
import { parseQuery, type Interpretation, type Locality } from './parseQuery.js';
import { scorePlace } from './scorePlace.js';
import type { ScoredPlace } from './scoring.js';
import { isSameStretch, selectResults } from './selectResults.js';
import { startsWithRoadType } from './terms.js';
import { createTokens, type Token } from './vocabulary.js';

const PLACE_LIMIT = 40;
const STREET_LIMIT = 100;
const LOCALITY_LIMIT = 16;
const MAX_FOCUS_COUNT = 6;
/** The first locality is usually the colonia; later ones are a postcode, district or city. */
const FIRST_LOCALITY_WEIGHT = 0.5;
const LATER_LOCALITY_WEIGHT = 0.2;
/** A name that includes the words after the comma competes with a name plus its locality. */
const WHOLE_QUERY_NAME_SHARE = 1.2;
const GUESSED_INTERSECTION_NAME_SHARE = 0.85;
const SUBJECT_KINDS = { area: AREA_KINDS, landmark: ['landmark'] } as const;
const MIN_IMPLIED_LOCALITY_SCORE = 0.6;
const MIN_IMPLIED_LOCALITY_SHARE = 0.35;
/** A result with this score accounts for the whole query, so less likely readings are skipped. */
const CONVINCING_SCORE = 0.95;

interface Search {
  database: Database;
  origin: Coordinates | null;
  getTokens(phrase: string[]): Token[];
}

function getFocus({ origin }: Search, localities: ResolvedLocality[] = []): Bounds[] {
  return [
    ...localities.flatMap(({ candidates }) =>
      candidates.slice(0, MAX_FOCUS_COUNT).map(({ bounds }) => bounds),
    ),
    ...(origin ? [getBounds([origin])] : []),
  ];
}

/** Resolves the last locality first, so that a city chooses among the colonias named "Centro". */
async function resolveLocalities(
  search: Search,
  localities: Locality[],
): Promise<ResolvedLocality[]> {
  const resolved: ResolvedLocality[] = [];
  for (const { words, isDistrict } of localities.toReversed()) {
    const candidates = await findCandidates(search.database, {
      tokens: search.getTokens(words),
      kinds: AREA_KINDS,
      focus: getFocus(search, resolved),
      limit: LOCALITY_LIMIT,
    });
    if (candidates.length === 0) continue;
    resolved.unshift({
      candidates: isDistrict ? selectDistricts(candidates) : candidates,
      weight: LATER_LOCALITY_WEIGHT,
    });
  }
  if (resolved[0]) resolved[0].weight = FIRST_LOCALITY_WEIGHT;
  return resolved;
}

/** The locality takes its share of the score from the name, so that both readings top out at 1. */
async function resolveImpliedLocality(
  search: Search,
  { subject, houseNumber, impliedLocality = [] }: Interpretation,
): Promise<ResolvedLocality> {
  const tokens = search.getTokens(impliedLocality);
  const candidates = await findCandidates(search.database, {
    tokens,
    kinds: houseNumber ? AREA_KINDS : [...AREA_KINDS, 'street'],
    focus: getFocus(search),
    limit: LOCALITY_LIMIT,
  });
  const share =
    getPhraseWeight(tokens) / getPhraseWeight([...search.getTokens(subject), ...tokens]);
  return houseNumber
    ? { candidates, weight: MIN_IMPLIED_LOCALITY_SHARE }
    : {
        candidates: candidates.filter(({ nameScore }) => nameScore >= MIN_IMPLIED_LOCALITY_SCORE),
        weight: Math.max(share, MIN_IMPLIED_LOCALITY_SHARE),
      };
}

function getNameShare({ subjectKind, crossStreet, isGuess }: Interpretation): number {
  if (subjectKind === 'landmark') return WHOLE_QUERY_NAME_SHARE;
  return crossStreet && isGuess ? GUESSED_INTERSECTION_NAME_SHARE : 1;
}

async function scoreInterpretation(
  search: Search,
  interpretation: Interpretation,
  typedLocalities: ResolvedLocality[],
): Promise<ScoredPlace[]> {
  const { subject, houseNumber, crossStreet, impliedLocality, requiredNumber, subjectKind } =
    interpretation;
  const implied = impliedLocality && (await resolveImpliedLocality(search, interpretation));
  if (implied?.candidates.length === 0 && !houseNumber) return [];
  const localities = implied ? [implied, ...typedLocalities] : typedLocalities;

  const context = {
    origin: search.origin,
    houseNumber,
    localities,
    nameShare: getNameShare(interpretation) - (implied?.weight ?? 0),
    hasRoadType: startsWithRoadType(subject),
  };

  function findPhrase(phrase: string[]): Promise<Candidate[]> {
    return findCandidates(search.database, {
      tokens: search.getTokens(phrase),
      focus: getFocus(search, localities),
      ...(crossStreet
        ? { kinds: ['street'], limit: STREET_LIMIT }
        : {
            kinds: subjectKind ? SUBJECT_KINDS[subjectKind] : INDEX_KINDS,
            limit: PLACE_LIMIT,
            houseNumber: houseNumber?.value,
            requiredTerm: requiredNumber,
          }),
    });
  }

  if (!crossStreet) {
    return (await findPhrase(subject)).flatMap((candidate) => scorePlace(candidate, context));
  }
  const [streets, crossStreets] = await Promise.all([findPhrase(subject), findPhrase(crossStreet)]);
  return scoreIntersections(streets, crossStreets, context);
}

/** Adds colonias and distances. Stretches of a street that then read the same are listed once. */
async function describeResults(
  { database, origin }: Search,
  results: ScoredPlace[],
): Promise<Place[]> {
  const areas = await findAreas(
    database,
    results.map((result) => result.location),
  );
  return results
    .map(({ kind, name, area, location, needsConfirmation }, index) => ({
      kind,
      name,
      area: kind === 'area' ? null : (area ?? areas[index] ?? null),
      location: { lat: Number(location.lat.toFixed(6)), lng: Number(location.lng.toFixed(6)) },
      distanceMeters: origin && Math.round(getDistanceMeters(origin, location)),
      needsConfirmation,
    }))
    .filter(
      (place, index, places) =>
        !places.slice(0, index).some((other) => isSameStretch(other, place)),
    );
}

/** Scores each reading of `text` against the index and returns the best places of all readings. */
export async function searchPlaces(
  database: Database,
  text: string,
  origin: Coordinates | null,
): Promise<Place[]> {
  const query = parseQuery(text);
  if (query.interpretations.length === 0) return [];
  const tokens = await createTokens(database, query.words);
  const search: Search = {
    database,
    origin,
    getTokens: (phrase) => [...new Set(phrase)].flatMap((word) => tokens.get(word) ?? []),
  };
  const localities = await resolveLocalities(search, query.localities);

  async function scoreAll(interpretations: Interpretation[]): Promise<ScoredPlace[]> {
    const places = await Promise.all(
      interpretations.map((reading) => scoreInterpretation(search, reading, localities)),
    );
    return places.flat();
  }

  const places = await scoreAll(query.interpretations.filter((reading) => !reading.isGuess));
  if (!places.some(({ score }) => score >= CONVINCING_SCORE)) {
    places.push(...(await scoreAll(query.interpretations.filter((reading) => reading.isGuess))));
  }
  return describeResults(search, selectResults(places));
}
