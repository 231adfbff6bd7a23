import {
  encodePolyline,
  getDistanceMeters,
  getPathLengthMeters,
  type Coordinates,
} from '../coordinates.js';
import type { IndexKind } from '../search/candidates.js';
import {
  areBoundsNear,
  formatBox,
  formatPoint,
  getBounds,
  getCenter,
  projectOntoLines,
  type Bounds,
  type Line,
} from '../search/geometry.js';
import { getNameWeight, getTerms } from '../search/terms.js';
import type { Feature } from './features.js';
import {
  fixTitleCase,
  getAreaType,
  getLandmarkImportance,
  getLandmarkNames,
  getNames,
  getRoadImportance,
} from './tags.js';

/** Ways of one name are one street across a gap this wide, such as a park or an interchange. */
const MAX_STREET_GAP_METERS = 250;
const LONG_STREET_METERS = 5000;
const STREET_RADIUS_METERS = 150;
const ALIAS_IMPORTANCE_FACTOR = 0.5;
const MIN_AREA_RADIUS_METERS = 400;
/** A smaller outline is a housing complex. Shown as an area, it would reveal a passenger's address. */
const MIN_COLONIA_OUTLINE_METERS = 200;
const AREA_IMPORTANCE = 0.6;
const POSTCODE_RADIUS_METERS = 900;

export interface IndexedPlace {
  kind: IndexKind;
  /** The first is the label; the place is found by any of them. */
  names: string[];
  importance: number;
  location: Coordinates;
  radiusMeters: number;
  streetLines?: Line[];
  boundary?: Line;
}

/** Returns one row of the `places` table for each distinct name of `place`. */
export function toPlaceRows(place: IndexedPlace): Record<string, unknown>[] {
  const termLists = new Map(place.names.map(getTerms).map((terms) => [terms.join(' '), terms]));
  return [...termLists.values()].map((terms) => ({
    kind: place.kind,
    name: place.names[0],
    terms,
    name_weight: getNameWeight(terms),
    importance: place.importance,
    location: formatPoint(place.location),
    bounds: formatBox(getBounds(place.streetLines?.flat() ?? [place.location])),
    radius_meters: Math.round(place.radiusMeters),
    polylines: place.streetLines?.map(encodePolyline).join(' ') ?? null,
    boundary: place.boundary ? `(${place.boundary.map(formatPoint).join(',')})` : null,
  }));
}

export function getFeatureCenter({ lines }: Feature): Coordinates {
  return getCenter(getBounds(lines.flat()));
}

/** Groups `features` that are linked by gaps of at most `maxGapMeters`. */
function clusterFeatures(features: Feature[], maxGapMeters: number): Feature[][] {
  const remaining = new Map<Feature, Bounds>(
    features.map((feature) => [feature, getBounds(feature.lines.flat())]),
  );
  const clusters: Feature[][] = [];
  for (const seed of remaining) {
    remaining.delete(seed[0]);
    const members = [seed];
    for (const [, memberBounds] of members) {
      remaining.forEach((bounds, feature) => {
        if (!areBoundsNear(memberBounds, bounds, maxGapMeters)) return;
        remaining.delete(feature);
        members.push([feature, bounds]);
      });
    }
    clusters.push(members.map(([feature]) => feature));
  }
  return clusters;
}

function createStreet(ways: Feature[]): IndexedPlace {
  const lengthsByName = new Map<string, number>();
  let lengthMeters = 0;
  let weightedImportance = 0;
  for (const { tags, lines } of ways) {
    const wayMeters = getPathLengthMeters(lines.flat()) + 1;
    const name = tags.name ?? tags.alt_name ?? '';
    lengthsByName.set(name, (lengthsByName.get(name) ?? 0) + wayMeters);
    lengthMeters += wayMeters;
    weightedImportance +=
      wayMeters * (getRoadImportance(tags) ?? 0.2) * (tags.name ? 1 : ALIAS_IMPORTANCE_FACTOR);
  }
  const streetLines = ways.flatMap(({ lines }) => lines);
  const [commonestName = ''] = [...lengthsByName]
    .sort((first, second) => second[1] - first[1])
    .map(([name]) => name);
  return {
    kind: 'street',
    names: [commonestName],
    importance:
      (0.6 * weightedImportance) / lengthMeters +
      0.4 * Math.min(1, lengthMeters / LONG_STREET_METERS),
    location: projectOntoLines(getCenter(getBounds(streetLines.flat())), streetLines).location,
    radiusMeters: STREET_RADIUS_METERS,
    streetLines,
  };
}

/** Joins the ways of one name into streets; namesakes in other parts of the city stay apart. */
export function createStreets(ways: Feature[]): IndexedPlace[] {
  return clusterFeatures(ways, MAX_STREET_GAP_METERS).map(createStreet);
}

export function createLandmarks(features: Feature[]): IndexedPlace[] {
  return features.map((feature) => ({
    kind: 'landmark',
    names: getLandmarkNames(feature.tags),
    importance: getLandmarkImportance(feature.tags),
    location: getFeatureCenter(feature),
    radiusMeters: 0,
  }));
}

function isSamePoint(first?: Coordinates, second?: Coordinates): boolean {
  return first?.lat === second?.lat && first?.lng === second?.lng;
}

/** Chains `lines` end to end and returns the longest closed ring, if there is one. */
function findOuterRing(lines: Line[]): Line | undefined {
  const remaining = new Set(lines);
  const rings: Line[] = [];
  for (const start of remaining) {
    remaining.delete(start);
    let ring = start;
    while (!isSamePoint(ring[0], ring.at(-1))) {
      const end = ring.at(-1);
      const next = [...remaining].find(
        (line) => isSamePoint(line[0], end) || isSamePoint(line.at(-1), end),
      );
      if (!next) break;
      remaining.delete(next);
      ring = ring.concat(isSamePoint(next[0], end) ? next : next.toReversed());
    }
    if (ring.length > 3 && isSamePoint(ring[0], ring.at(-1))) rings.push(ring);
  }
  return rings.sort((first, second) => getPathLengthMeters(second) - getPathLengthMeters(first))[0];
}

function createArea(feature: Feature): IndexedPlace[] {
  const areaType = getAreaType(feature.tags);
  const ring = findOuterRing(feature.lines);
  // An open line is a stretch of border, or an area that lies mostly outside the extract.
  if (!areaType || (!ring && feature.lines.flat().length > 1)) return [];
  const bounds = getBounds(ring ?? feature.lines.flat());
  const location = getCenter(bounds);
  const cornerMeters = getDistanceMeters(location, { lat: bounds.north, lng: bounds.east });
  if (!feature.tags.place && ring && cornerMeters < MIN_COLONIA_OUTLINE_METERS) {
    return createLandmarks([feature]);
  }
  return [
    {
      kind: areaType.kind,
      names: getNames(feature.tags).map(fixTitleCase),
      importance: AREA_IMPORTANCE,
      location,
      radiusMeters: ring ? Math.max(cornerMeters, MIN_AREA_RADIUS_METERS) : areaType.radiusMeters,
      boundary: areaType.kind === 'colonia' ? ring : undefined,
    },
  ];
}

/** An area is often mapped twice. Its point marks the center better; its outline gives the limits. */
export function createAreas(namesakes: Feature[]): IndexedPlace[] {
  return clusterFeatures(namesakes, 0).flatMap((cluster) => {
    const areas = cluster.flatMap(createArea);
    const node = cluster.find(({ lines }) => lines.flat().length === 1);
    const outlines = cluster.filter((feature) => feature !== node).flatMap(createArea);
    if (!node || outlines.length !== 1) return areas;
    return outlines.map((outline) => ({ ...outline, location: getFeatureCenter(node) }));
  });
}

/** Places a postcode at the median of its addresses, which a few mistyped ones do not move. */
export function createPostcode(addresses: Feature[]): IndexedPlace[] {
  const centers = addresses.map(getFeatureCenter);
  const getMedian = (axis: keyof Coordinates): number =>
    centers.map((center) => center[axis]).sort((a, b) => a - b)[centers.length >> 1] ?? 0;
  return [
    {
      kind: 'postcode',
      names: getNames(addresses[0]?.tags ?? {}),
      importance: 0,
      location: { lat: getMedian('lat'), lng: getMedian('lng') },
      radiusMeters: POSTCODE_RADIUS_METERS,
    },
  ];
}
