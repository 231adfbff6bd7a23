export const MEMBERSHIP_ERROR_CODES = [
  'application_not_approved',
  'document_missing',
  'invalid_licence_no',
  'invalid_plate',
  'plate_taken',
  'subscription_inactive',
] as const;
