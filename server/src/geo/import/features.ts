import type { Database } from '../../database/database.js';
import type { Line } from '../search/geometry.js';
import { getTerm, getTerms } from '../search/terms.js';
import { readExtract, type OsmElement, type OsmTags } from './readExtract.js';
import { analyzeStagingTables, createTableWriter } from './staging.js';
import {
  getAreaType,
  getLandmarkNames,
  getNames,
  getRoadImportance,
  getStreetNames,
  isLandmark,
  isStreet,
} from './tags.js';

const GROUP_BATCH_SIZE = 1000;
const PROGRESS_STEP_COUNT = 10;
/** "Calle Durango" and "Durango" are one street, but "Calle 2" and "Avenida 2" are two. */
const IMPLIED_STREET_TERM = getTerm('calle');

export type FeatureCategory = 'road' | 'street' | 'area' | 'landmark' | 'house' | 'postcode';

/** An element in one of its roles, with its geometry resolved. */
export interface Feature {
  tags: OsmTags;
  /** One line for a way, one for each outer way of a relation, and a single point for a node. */
  lines: Line[];
}

interface FeatureRole {
  category: FeatureCategory;
  /** Features with the same key are read together. The default is a group of one. */
  groupKey?: string;
  tags: OsmTags;
}

interface FeatureRow {
  groupKey: string;
  tags: OsmTags;
  lines: [lat: number, lng: number][][];
}

function getStreetRoles(tags: OsmTags): FeatureRole[] {
  const highway = tags.highway ?? '';
  const names = getStreetNames(tags);
  return [
    { category: 'road', tags: { highway, ...(names[0] && { name: names[0] }) } },
    ...names.map((name, index) => ({
      category: 'street' as const,
      groupKey: getTerms(name)
        .filter((term) => term !== IMPLIED_STREET_TERM)
        .join(' '),
      tags: { highway, [index === 0 ? 'name' : 'alt_name']: name },
    })),
  ];
}

function getRoles({ type, tags }: OsmElement): FeatureRole[] {
  if (!tags) return [];
  if (type === 'way' && isStreet(tags) && tags.area !== 'yes') return getStreetRoles(tags);
  if (type === 'relation' && !['multipolygon', 'boundary'].includes(tags.type ?? '')) return [];

  const roles: FeatureRole[] = [];
  const [name] = getNames(tags);
  const postcode = tags['addr:postcode']?.match(/\b\d{5}\b/)?.[0];
  if (name && getAreaType(tags)) {
    roles.push({ category: 'area', groupKey: getTerms(name).join(' '), tags });
  } else if ((isLandmark(tags) || tags.area === 'yes') && getLandmarkNames(tags).length > 0) {
    roles.push({ category: 'landmark', tags });
  }
  if (tags['addr:housenumber']) roles.push({ category: 'house', tags });
  if (postcode) roles.push({ category: 'postcode', groupKey: postcode, tags: { name: postcode } });
  return roles;
}

function getGeometryColumns(element: OsmElement): Record<string, unknown> {
  if (element.type === 'node') return { lat: element.lat, lng: element.lon, way_ids: null };
  const wayIds =
    element.type === 'way'
      ? [element.id]
      : element.members
          .filter(({ type, role }) => type === 'way' && role !== 'inner')
          .map(({ ref }) => ref);
  return { lat: null, lng: null, way_ids: wayIds };
}

/** Copies `pbfFile` into the scratch tables. Throws if it holds no road that cars can use. */
export async function stageFeatures(
  database: Database,
  pbfFile: string,
  reportPercent: (percent: number) => void,
): Promise<void> {
  const nodes = createTableWriter(database, 'nodes');
  const ways = createTableWriter(database, 'ways');
  const features = createTableWriter(database, 'features');
  let hasRoads = false;
  let reportedStep = 0;
  for await (const { elements, fraction } of readExtract(pbfFile)) {
    for (const element of elements) {
      const { id, type, tags = {} } = element;
      const roles = getRoles(element);
      if (type === 'node') await nodes.addRow({ id, lat: element.lat, lng: element.lon });
      // Any way but a plain building may turn out to outline a relation, and relations come last.
      if (type === 'way' && (roles.length > 0 || !tags.building)) {
        await ways.addRow({ id, node_ids: element.refs });
      }
      hasRoads ||= type === 'way' && getRoadImportance(tags) !== undefined;
      for (const role of roles) {
        await features.addRow({
          category: role.category,
          group_key: role.groupKey ?? `${type[0]}${id}`,
          tags: role.tags,
          ...getGeometryColumns(element),
        });
      }
    }
    const step = Math.floor(fraction * PROGRESS_STEP_COUNT);
    if (step > reportedStep) reportPercent((100 * (reportedStep = step)) / PROGRESS_STEP_COUNT);
  }
  if (!hasRoads) throw new Error(`${pbfFile} contains no drivable roads`);
  for (const writer of [nodes, ways, features]) await writer.flush();
  await analyzeStagingTables(database, ['nodes', 'ways', 'features']);
}

const FEATURE_BATCH_SQL = `
  SELECT group_key AS "groupKey", tags, coalesce(
    (SELECT json_agg((
       SELECT coalesce(json_agg(
         (SELECT ARRAY[lat, lng] FROM road_import.nodes WHERE id = node_id) ORDER BY position), '[]')
       FROM unnest(node_ids) WITH ORDINALITY AS refs(node_id, position)))
     FROM road_import.ways WHERE id = ANY(way_ids)),
    CASE WHEN lat IS NULL THEN '[]' ELSE to_json(ARRAY[[[lat, lng]]]) END) AS lines
  FROM road_import.features
  WHERE category = $category AND group_key > $previousKey AND group_key <= (
    SELECT max(group_key) FROM (
      SELECT group_key FROM road_import.features
      WHERE category = $category AND group_key > $previousKey
      ORDER BY group_key LIMIT ${GROUP_BATCH_SIZE}) batch)
  ORDER BY group_key`;

/** Yields the staged features of `category`, one group at a time. */
export async function* readFeatureGroups(
  database: Database,
  category: FeatureCategory,
): AsyncGenerator<Feature[]> {
  let previousKey = '';
  for (;;) {
    const rows = await database.query<FeatureRow>(FEATURE_BATCH_SQL, { category, previousKey });
    if (rows.length === 0) return;
    const groups = new Map<string, Feature[]>();
    for (const { groupKey, tags, lines: rawLines } of rows) {
      previousKey = groupKey;
      // An extract cut at its border refers to nodes that it does not contain.
      const lines = rawLines
        .map((line) => line.filter(Boolean).map(([lat, lng]) => ({ lat, lng })))
        .filter((line) => line.length > 0);
      if (lines.length === 0) continue;
      const group = groups.get(groupKey) ?? [];
      group.push({ tags, lines });
      groups.set(groupKey, group);
    }
    yield* groups.values();
  }
}
