import type { Database } from '../../database/database.js';
import { METERS_PER_DEGREE } from '../coordinates.js';
import { formatBox, formatPoint, getBounds } from '../search/geometry.js';
import { getTerms, getTermWeight, getTypoKeys } from '../search/terms.js';
import { readFeatureGroups, type Feature, type FeatureCategory } from './features.js';
import {
  createAreas,
  createLandmarks,
  createPostcode,
  createStreets,
  getFeatureCenter,
  toPlaceRows,
  type IndexedPlace,
} from './places.js';
import { analyzeStagingTables, createTableWriter } from './staging.js';
import { cleanName, getNames } from './tags.js';

const MAX_HOUSE_SETBACK_METERS = 150;
const MIN_STREET_TERM_WEIGHT = 0.5;
const MISSING_STREET_CELL_DEGREES = 0.02;
const TERM_BATCH_SIZE = 5000;

const PLACE_FACTORIES: [FeatureCategory, (group: Feature[]) => IndexedPlace[]][] = [
  ['street', createStreets],
  ['landmark', createLandmarks],
  ['area', createAreas],
  ['postcode', createPostcode],
];

/** Writes the rows that `createRows` makes of each group in `category`. Returns their count. */
async function writeRows(
  database: Database,
  category: FeatureCategory,
  table: string,
  createRows: (group: Feature[]) => Record<string, unknown>[],
): Promise<number> {
  const writer = createTableWriter(database, table);
  let rowCount = 0;
  for await (const group of readFeatureGroups(database, category)) {
    for (const row of createRows(group)) {
      await writer.addRow(row);
      rowCount++;
    }
  }
  await writer.flush();
  return rowCount;
}

function toSegmentRows({ tags, lines }: Feature): Record<string, unknown>[] {
  return lines
    .filter((line) => line.length > 1)
    .map((line) => ({
      name: tags.name ?? null,
      road_class: tags.highway,
      geometry: `[${line.map(formatPoint).join(',')}]`,
      bounds: formatBox(getBounds(line)),
    }));
}

function toHouseRows(house: Feature): Record<string, unknown>[] {
  const [streetName = ''] = getNames(house.tags, ['addr:street', 'addr:place']);
  const terms = getTerms(streetName).filter(
    (term) => getTermWeight(term) >= MIN_STREET_TERM_WEIGHT,
  );
  if (terms.length === 0) return [];
  return (house.tags['addr:housenumber'] ?? '').split(/[;,]/).flatMap((text) => {
    const [, label, digits] = /^\s*(?:#|no\.?)?\s*((\d{1,5})(?!\d).{0,8})$/iu.exec(text) ?? [];
    if (!label) return [];
    return {
      street_name: streetName,
      terms,
      number: Number(digits),
      label: cleanName(label),
      location: formatPoint(getFeatureCenter(house)),
    };
  });
}

/** `addr:street` is often shortened, so a house is on the nearby street that has all its words. */
const HOUSE_STREET_SQL = `
  SELECT id, name FROM (
    SELECT * FROM road_import.places
    WHERE bounds && box(circle(houses.location, ${MAX_HOUSE_SETBACK_METERS / METERS_PER_DEGREE}))
    OFFSET 0
  ) nearby
  WHERE kind = 'street' AND terms @> houses.terms
  ORDER BY round(name_weight * 2), bounds <-> houses.location, importance DESC LIMIT 1`;

/** Houses whose street is unmapped or named differently get a street of their own, without a line. */
async function addMissingStreets(database: Database): Promise<void> {
  await database.query(
    `INSERT INTO road_import.places
       (kind, name, terms, name_weight, importance, location, bounds, radius_meters)
     SELECT 'street', min(street_name), terms, cardinality(terms), 0, (array_agg(location))[1],
            box(point(min(location[0]), min(location[1])), point(max(location[0]), max(location[1]))),
            ${MAX_HOUSE_SETBACK_METERS}
     FROM road_import.houses WHERE NOT EXISTS (${HOUSE_STREET_SQL})
     GROUP BY terms, round(location[0] / $cellDegrees), round(location[1] / $cellDegrees)`,
    { cellDegrees: MISSING_STREET_CELL_DEGREES },
  );
}

async function linkHousesToStreets(database: Database): Promise<void> {
  await database.query(
    `INSERT INTO road_import.house_numbers (street_id, street_name, number, label, location)
     SELECT street.id, street.name, number, label, location
     FROM road_import.houses, LATERAL (${HOUSE_STREET_SQL}) street`,
  );
}

async function writeSearchTerms(database: Database): Promise<void> {
  await database.sequelize.query(
    `CREATE UNLOGGED TABLE road_import.term_counts AS
     SELECT term, count(*)::integer AS place_count FROM road_import.places, unnest(terms) AS term
     GROUP BY term;
     CREATE INDEX ON road_import.term_counts (term)`,
  );
  const writer = createTableWriter(database, 'search_terms');
  let previousTerm: string | undefined = '';
  while (previousTerm !== undefined) {
    const rows: { term: string }[] = await database.query(
      `SELECT * FROM road_import.term_counts WHERE term > $previousTerm
       ORDER BY term LIMIT ${TERM_BATCH_SIZE}`,
      { previousTerm },
    );
    for (const row of rows) await writer.addRow({ ...row, typo_keys: getTypoKeys(row.term) });
    previousTerm = rows.at(-1)?.term;
  }
  await writer.flush();
}

/** Fills the staged index tables from the staged features. */
export async function buildAddressIndex(
  database: Database,
  reportProgress: (message: string) => void,
): Promise<void> {
  const segmentCount = await writeRows(database, 'road', 'road_segments', (roads) =>
    roads.flatMap(toSegmentRows),
  );
  reportProgress(`Indexed ${segmentCount} road segments`);
  for (const [category, createPlaces] of PLACE_FACTORIES) {
    const nameCount = await writeRows(database, category, 'places', (group) =>
      createPlaces(group).flatMap(toPlaceRows),
    );
    reportProgress(`Indexed ${nameCount} ${category} names`);
  }
  const houseCount = await writeRows(database, 'house', 'houses', (houses) =>
    houses.flatMap(toHouseRows),
  );
  await analyzeStagingTables(database, ['places', 'houses']);
  await addMissingStreets(database);
  await linkHousesToStreets(database);
  reportProgress(`Indexed ${houseCount} house numbers`);
  await writeSearchTerms(database);
  await analyzeStagingTables(database);
}
