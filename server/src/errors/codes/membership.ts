export const MEMBERSHIP_ERROR_CODES = [
  'application_not_approved',
  'subscription_inactive',
] as const;
