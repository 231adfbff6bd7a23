export const SAFETY_ERROR_CODES = [
  'already_rated',
  'rating_window_closed',
  'report_window_closed',
  'too_many_reports',
  'trip_not_stuck',
] as const;
