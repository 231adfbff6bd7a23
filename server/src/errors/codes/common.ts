export const COMMON_ERROR_CODES = [
  'invalid_request',
  'unauthenticated',
  'forbidden',
  'account_suspended',
  'not_found',
  'payload_too_large',
  'rate_limited',
  'service_unavailable',
  'internal_error',
] as const;
