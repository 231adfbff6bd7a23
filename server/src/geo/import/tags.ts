import type { IndexKind } from '../search/candidates.js';
import { getTerms } from '../search/terms.js';
import type { OsmTags } from './readExtract.js';

/** Keeps the label of an intersection, two names and a number, within `RULES.maxAddressLength`. */
const MAX_NAME_LENGTH = 85;
const NAME_KEYS = 'name name:es alt_name official_name short_name loc_name old_name'.split(' ');

/** The importance of each class of road that cars use. */
const ROAD_IMPORTANCE = new Map(
  Object.entries({
    motorway: 0.9,
    trunk: 1,
    primary: 1,
    secondary: 0.8,
    tertiary: 0.6,
    unclassified: 0.3,
    residential: 0.3,
    living_street: 0.2,
    road: 0.2,
    service: 0.1,
    track: 0.1,
  }),
);
/** Ways closed to cars, which still have addresses when they have a name. */
const WALKWAY_CLASSES = ['pedestrian', 'footway', 'path', 'steps'];

const LANDMARK_KEYS = `amenity shop tourism leisure historic office healthcare craft club building
  public_transport man_made landuse junction`.split(/\s+/);
const LANDMARK_TAGS = `aeroway=aerodrome aeroway=terminal railway=station railway=halt
  railway=tram_stop highway=bus_stop aerialway=station place=square natural=beach`.split(/\s+/);
const MAJOR_LANDMARK_TAGS = `aeroway=aerodrome aeroway=terminal railway=station amenity=bus_station
  amenity=hospital amenity=university amenity=marketplace amenity=theatre shop=mall leisure=stadium
  tourism=museum tourism=attraction tourism=zoo place=square`.split(/\s+/);
const MINOR_LANDMARK_TAGS = `highway=bus_stop public_transport=stop_position amenity=parking
  public_transport=platform amenity=bicycle_rental`.split(/\s+/);

/** What people put before a name that is mapped without it, as in "Metro Hidalgo". */
const CATEGORY_WORDS = Object.entries({
  'station=subway': 'Metro',
  'railway=station': 'Estación',
  'public_transport=station': 'Estación',
  'aeroway=aerodrome': 'Aeropuerto',
  'aeroway=terminal': 'Aeropuerto',
  'amenity=bus_station': 'Terminal de Autobuses',
  'amenity=hospital': 'Hospital',
  'amenity=marketplace': 'Mercado',
  'amenity=school': 'Escuela',
  'amenity=university': 'Universidad',
  'amenity=place_of_worship': 'Iglesia',
  'amenity=theatre': 'Teatro',
  'amenity=cinema': 'Cine',
  'amenity=pharmacy': 'Farmacia',
  'amenity=restaurant': 'Restaurante',
  'amenity=fuel': 'Gasolinera',
  'leisure=park': 'Parque',
  'leisure=stadium': 'Estadio',
  'shop=mall': 'Plaza',
  'tourism=hotel': 'Hotel',
  'tourism=museum': 'Museo',
});

export interface AreaType {
  kind: IndexKind;
  /** Assumed when the area is mapped as a point. */
  radiusMeters: number;
}

const COLONIA: AreaType = { kind: 'colonia', radiusMeters: 700 };
const DISTRICT: AreaType = { kind: 'district', radiusMeters: 5000 };
const PLACE_TYPES = new Map<string, AreaType>([
  ['neighbourhood', COLONIA],
  ['quarter', COLONIA],
  ['hamlet', COLONIA],
  ['suburb', { kind: 'colonia', radiusMeters: 1000 }],
  ['village', { kind: 'colonia', radiusMeters: 1200 }],
  ['town', { kind: 'district', radiusMeters: 3000 }],
  ['borough', DISTRICT],
  ['municipality', DISTRICT],
  ['city', { kind: 'district', radiusMeters: 10_000 }],
]);
const MIN_DISTRICT_ADMIN_LEVEL = 6;
const MIN_COLONIA_ADMIN_LEVEL = 9;

function hasTag(tags: OsmTags, tag: string): boolean {
  const [key = '', value] = tag.split('=');
  return tags[key] === value;
}

export function cleanName(name: string): string {
  const singleLine = name.replace(/[\s\p{Cc}]+/gu, ' ').trim();
  return [...singleLine].slice(0, MAX_NAME_LENGTH).join('');
}

/** Repairs names that were capitalized by a program: "Lomas De Padierna Ii". */
export function fixTitleCase(name: string): string {
  return name
    .replace(/(?<= )(?:X{0,2}(?:I[ivx]i?|Vi{1,3})|X[ivx]{1,4})(?= |$)/g, (numeral) =>
      numeral.toUpperCase(),
    )
    .replace(/(?<= )(?:Del?(?: L[ao]s?)?|Y)(?= )/g, (particle) => particle.toLowerCase());
}

/** Returns the element's names, the main one first. */
export function getNames(tags: OsmTags, keys = NAME_KEYS): string[] {
  const names = keys.flatMap((key) => tags[key]?.split(';') ?? []).map(cleanName);
  return [...new Set(names)].filter((name) => /[\p{L}\d]/u.test(name));
}

/** Also returns route numbers such as "Eje 5 Sur", but no name that only shortens another. */
export function getStreetNames(tags: OsmTags): string[] {
  const names = getNames(tags, [...NAME_KEYS, 'ref']);
  const termLists = names.map(getTerms);
  return names.filter((_, index) =>
    termLists
      .slice(0, index)
      .every((earlier) => termLists[index]?.some((term) => !earlier.includes(term))),
  );
}

/** Returns the importance of a way that cars use, or undefined for any other. */
export function getRoadImportance({ highway = '' }: OsmTags): number | undefined {
  return highway.endsWith('_link') ? ROAD_IMPORTANCE.get('road') : ROAD_IMPORTANCE.get(highway);
}

export function isStreet(tags: OsmTags): boolean {
  const isNamedWalkway = WALKWAY_CLASSES.includes(tags.highway ?? '') && 'name' in tags;
  return isNamedWalkway || getRoadImportance(tags) !== undefined;
}

export function getAreaType(tags: OsmTags): AreaType | undefined {
  const placeType = PLACE_TYPES.get(tags.place ?? '');
  if (placeType) return placeType;
  if (tags.landuse === 'residential') return COLONIA;
  const adminLevel = tags.boundary === 'administrative' ? Number(tags.admin_level) : 0;
  if (adminLevel >= MIN_COLONIA_ADMIN_LEVEL) return COLONIA;
  return adminLevel >= MIN_DISTRICT_ADMIN_LEVEL ? DISTRICT : undefined;
}

export function isLandmark(tags: OsmTags): boolean {
  return LANDMARK_KEYS.some((key) => key in tags) || LANDMARK_TAGS.some((tag) => hasTag(tags, tag));
}

export function getLandmarkImportance(tags: OsmTags): number {
  if (MINOR_LANDMARK_TAGS.some((tag) => hasTag(tags, tag))) return 0;
  const isMajor = MAJOR_LANDMARK_TAGS.some((tag) => hasTag(tags, tag));
  return (isMajor ? 0.7 : 0.2) + (tags.wikidata ? 0.3 : 0);
}

/** Returns the label of a landmark, and then the other names that it is searched by. */
export function getLandmarkNames(tags: OsmTags): string[] {
  const names = getNames(tags, [...NAME_KEYS, 'name:en', 'brand', 'iata']);
  const [mainName] = names;
  if (!mainName) return [];
  const nameTerms = getTerms(mainName);
  const categories = CATEGORY_WORDS.filter(([tag]) => hasTag(tags, tag)).map(([, word]) => word);
  const networks = tags.public_transport === 'station' ? getNames(tags, ['network']) : [];
  const prefixedNames = [...categories, ...networks]
    .filter((prefix) => !getTerms(prefix).some((term) => nameTerms.includes(term)))
    .map((prefix) => `${prefix} ${mainName}`);
  // Stations are named after streets and colonias, so their labels say what they are.
  const isStation = tags.railway === 'station' || tags.public_transport === 'station';
  return isStation ? [...prefixedNames, ...names] : [...names, ...prefixedNames];
}
