export const ACCOUNT_ERROR_CODES = [
  'invalid_phone',
  'code_incorrect',
  'code_expired',
  'code_attempts_exceeded',
  'sms_unavailable',
  'profile_already_set',
  'image_too_large',
  'image_invalid',
  'gender_locked',
  'active_trip_exists',
] as const;
