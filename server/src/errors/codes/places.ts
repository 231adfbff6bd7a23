export const PLACE_ERROR_CODES = [
  'outside_coverage',
  'no_route',
  'stops_too_close',
  'road_data_missing',
  'too_many_saved_places',
] as const;
