import type { Database } from '../database/database.js';
import { fromPostgresPoint, type PostgresPoint } from '../database/models/columns.js';
import { getDistanceMeters, type Coordinates } from './coordinates.js';

export const PLACE_KINDS = ['address', 'street', 'intersection', 'landmark', 'area'] as const;

const MAX_RESULT_COUNT = 8;
const MAX_REVERSE_DISTANCE_METERS = 500;

export interface Place {
  kind: (typeof PLACE_KINDS)[number];
  name: string;
  /** The colonia. */
  area: string | null;
  location: Coordinates;
  /** Straight-line distance from the search origin, or null without one. */
  distanceMeters: number | null;
  /** True when `location` is approximate, as for a house number that the data lacks. */
  needsConfirmation: boolean;
}

export interface Geocoder {
  searchPlaces(text: string, origin: Coordinates | null): Promise<Place[]>;
  /** Describes `location` by the nearest address or street, or returns null outside coverage. */
  reverseGeocode(location: Coordinates): Promise<Place | null>;
  /** Returns the colonia at `location`. */
  findArea(location: Coordinates): Promise<string | null>;
}

interface AddressRow {
  kind: Place['kind'];
  name: string;
  area: string | null;
  location: PostgresPoint;
}

function toPlace(row: AddressRow, origin: Coordinates | null): Place {
  const location = fromPostgresPoint(row.location);
  const distanceMeters = origin && Math.round(getDistanceMeters(origin, location));
  return { ...row, location, distanceMeters, needsConfirmation: row.kind === 'street' };
}

export function createGeocoder(database: Database): Geocoder {
  async function findNearest(kind: Place['kind'], location: Coordinates): Promise<Place | null> {
    const [row] = await database.query<AddressRow>(
      `SELECT kind, name, area, location FROM addresses WHERE kind = $kind
       ORDER BY location <-> point($lng, $lat) LIMIT 1`,
      { kind, ...location },
    );
    return row ? toPlace(row, location) : null;
  }

  return {
    async searchPlaces(text, origin) {
      const words = text.match(/[\p{L}\p{N}]+/gu);
      if (!words) return [];
      const rows = await database.query<AddressRow>(
        `SELECT * FROM (
           SELECT DISTINCT ON (name, area) kind, name, area, location FROM addresses
           WHERE terms @@ to_tsquery('simple', unaccent($query))
         ) matches ORDER BY length(name), location <-> point($lng, $lat) LIMIT ${MAX_RESULT_COUNT}`,
        { query: `${words.join(' & ')}:*`, lat: origin?.lat ?? 0, lng: origin?.lng ?? 0 },
      );
      return rows.map((row) => toPlace(row, origin));
    },
    async reverseGeocode(location) {
      const street = await findNearest('street', location);
      if (!street || getDistanceMeters(location, street.location) > MAX_REVERSE_DISTANCE_METERS)
        return null;
      return { ...street, location, distanceMeters: 0, needsConfirmation: false };
    },
    findArea: async (location) => (await findNearest('area', location))?.name ?? null,
  };
}
