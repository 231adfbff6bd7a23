import type { Database } from '../../database/database.js';
import { decodePolyline, type Coordinates } from '../coordinates.js';
import { formatBox, type Bounds, type Line } from './geometry.js';
import { getPhraseWeight, matchName } from './matchName.js';

import type { Token } from './vocabulary.js';

/** How many places one lookup may rank. It keeps common words from slowing a large index. */
const MAX_SCANNED_PLACE_COUNT = 3000;
/** A lone common word is sought this many degrees around the focus, divided by its place count. */
const COMMON_WORD_RANGE_DEGREES = 800;
const MIN_NAME_SCORE = 0.3;

export const AREA_KINDS = ['colonia', 'district', 'postcode'] as const;
export const INDEX_KINDS = ['street', 'landmark', ...AREA_KINDS] as const;
export type IndexKind = (typeof INDEX_KINDS)[number];

export interface KnownHouse extends Coordinates {
  number: number;
}

export interface Candidate {
  id: number;
  kind: IndexKind;
  name: string;
  terms: string[];
  /** From 0 to 1. */
  importance: number;
  location: Coordinates;
  bounds: Bounds;
  radiusMeters: number;
  /** The street's known houses whose numbers are closest to the requested one. */
  houses: KnownHouse[];
  /** From 0 to 1: how well the name matches the requested tokens. */
  nameScore: number;
  /** The street's geometry, or a single point for other kinds. */
  getLines(): Line[];
}

export interface CandidateRequest {
  tokens: Token[];
  kinds: readonly IndexKind[];
  /** Among namesakes, those near any of these boxes are kept. */
  focus: Bounds[];
  limit: number;
  houseNumber?: number | null;
  requiredTerm?: string;
}

interface CandidateRow
  extends
    Pick<Candidate, 'id' | 'kind' | 'name' | 'importance' | 'radiusMeters'>,
    Bounds,
    Coordinates {
  terms: string;
  polylines: string | null;
  houses: KnownHouse[] | null;
}

const HOUSES_SQL = `(
  SELECT json_agg(nearest) FROM (
    SELECT number, location[1] AS lat, location[0] AS lng FROM house_numbers
    WHERE street_id = ranked.id ORDER BY abs(number - $houseNumber) LIMIT 8
  ) nearest)`;

/**
 * A place needs only one of the rare words, so that a wrong or extra word does not hide it. Words
 * that are too common to scan must occur together, or near the focus when there is only one.
 */
function createFilter({ tokens, focus }: CandidateRequest): string {
  const known = tokens
    .map((token, index) => ({ ...token, sql: `terms && $terms${index}::text[]` }))
    .filter((token) => token.placeCount > 0)
    .sort((first, second) => first.placeCount - second.placeCount);
  const proper = known.filter((token) => token.isProper);
  const anchors = proper.length > 0 ? proper : known;
  let scannedCount = 0;
  const rare = anchors.filter(
    (token) => (scannedCount += token.placeCount) <= MAX_SCANNED_PLACE_COUNT,
  );
  const common = anchors.slice(rare.length);
  const conditions = rare.map((token) => token.sql);
  if (common.length > 1) conditions.push(common.map((token) => token.sql).join(' AND '));
  const [loneToken] = common;
  if (conditions.length > 0 || !loneToken) return conditions.join(' OR ');
  if (focus.length === 0) return loneToken.sql;

  const rangeDegrees = COMMON_WORD_RANGE_DEGREES / loneToken.placeCount;
  const ranges = focus.map(
    (_, index) => `bounds && box(circle(center($focus${index}::box), ${rangeDegrees}))`,
  );
  return `${loneToken.sql} AND (${ranges.join(' OR ')})`;
}

/** A cheap approximation of the final score, to choose the places that are worth loading. */
function createRankExpression({ tokens, focus }: CandidateRequest): string {
  const phraseWeight = getPhraseWeight(tokens);
  const tokenScores = tokens.map(
    (token, index) =>
      `CASE WHEN $term${index} = ANY(terms) THEN 1 WHEN terms && $terms${index}::text[] THEN 0.8 ELSE 0 END
       * ${token.weight / phraseWeight}::float8`,
  );
  const distances = focus.map((_, index) => `bounds <-> $focus${index}::box`);
  const distancePenalty = focus.length > 0 ? `0.08 * ln(1 + least(${distances}) / 0.02)` : '0';
  return `${tokenScores.join(' + ')} - 0.05 * name_weight + 0.15 * importance - ${distancePenalty}`;
}

function toCandidate(row: CandidateRow, tokens: Token[]): Candidate {
  const { id, kind, name, importance, radiusMeters, west, south, east, north } = row;
  const location = { lat: row.lat, lng: row.lng };
  const terms = row.terms.split(' ');
  let lines: Line[] | undefined;
  return {
    id,
    kind,
    name,
    terms,
    importance,
    location,
    radiusMeters,
    bounds: { west, south, east, north },
    houses: row.houses ?? [],
    nameScore: matchName(tokens, terms),
    getLines: () =>
      (lines ??= row.polylines?.split(' ').map((line) => decodePolyline(line)) ?? [[location]]),
  };
}

/** Finds the places whose names resemble `tokens`, best name first. */
export async function findCandidates(
  database: Database,
  request: CandidateRequest,
): Promise<Candidate[]> {
  const { tokens, kinds, focus, limit, houseNumber, requiredTerm } = request;
  const filter = createFilter(request);
  if (!filter) return [];
  // MATERIALIZED hides the LIMIT from the planner, which would otherwise gamble on a table scan.
  const rows = await database.query<CandidateRow>(
    `WITH matches AS MATERIALIZED (
       SELECT * FROM places WHERE kind = ANY($kinds) AND (${filter})
       ${requiredTerm ? 'AND terms @> ARRAY[$requiredTerm::text]' : ''}
     )
     SELECT id, kind, name, array_to_string(terms, ' ') AS terms, importance, polylines,
            radius_meters AS "radiusMeters", location[1] AS lat, location[0] AS lng,
            (bounds[1])[0] AS west, (bounds[1])[1] AS south,
            (bounds[0])[0] AS east, (bounds[0])[1] AS north,
            ${typeof houseNumber === 'number' ? HOUSES_SQL : 'NULL'} AS houses
     FROM (
       SELECT * FROM (SELECT * FROM matches LIMIT ${2 * MAX_SCANNED_PLACE_COUNT}) scanned
       ORDER BY ${createRankExpression(request)} DESC, id LIMIT $limit
     ) ranked`,
    {
      kinds,
      limit,
      houseNumber,
      requiredTerm,
      ...Object.fromEntries([
        ...tokens.map((token, index) => [`term${index}`, token.term]),
        ...tokens.map((token, index) => [`terms${index}`, [...token.similarities.keys()]]),
        ...focus.map((bounds, index) => [`focus${index}`, formatBox(bounds)]),
      ]),
    },
  );
  return rows
    .map((row) => toCandidate(row, tokens))
    .filter((candidate) => candidate.nameScore >= MIN_NAME_SCORE)
    .sort((first, second) => second.nameScore - first.nameScore);
}
