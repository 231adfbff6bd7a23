import type { Database } from '../database/database.js';
import type { Coordinates } from './coordinates.js';
import { findAreas } from './search/areas.js';
import { reverseGeocode } from './search/reverseGeocode.js';
import { searchPlaces } from './search/searchPlaces.js';

export const PLACE_KINDS = ['address', 'street', 'intersection', 'landmark', 'area'] as const;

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
  /** Describes `location` by a house or landmark there, else by its street; null outside coverage. */
  reverseGeocode(location: Coordinates): Promise<Place | null>;
  /** Returns the colonia at `location`. */
  findArea(location: Coordinates): Promise<string | null>;
}

export function createGeocoder(database: Database): Geocoder {
  return {
    searchPlaces: (text, origin) => searchPlaces(database, text, origin),
    reverseGeocode: (location) => reverseGeocode(database, location),
    findArea: async (location) => (await findAreas(database, [location]))[0] ?? null,
  };
}
