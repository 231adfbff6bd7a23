export const TRIP_ERROR_CODES = [
  'estimate_expired',
  'women_only_not_allowed',
  'offer_unavailable',
  'illegal_transition',
  'out_of_order',
  'too_far_from_pickup',
  'no_show_too_early',
  'start_pin_required',
  'start_pin_incorrect',
  'start_pin_locked',
  'trip_not_active',
  'trip_not_completed',
] as const;
