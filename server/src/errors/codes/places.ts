export const PLACE_ERROR_CODES = [
  'outside_coverage',
  'no_route',
  'road_data_missing',
  'too_many_saved_places',
] as const;
