import { ACCOUNT_ERROR_CODES } from './account.js';
import { COMMON_ERROR_CODES } from './common.js';
import { CONTACT_ERROR_CODES } from './contact.js';
import { MEMBERSHIP_ERROR_CODES } from './membership.js';
import { PLACE_ERROR_CODES } from './places.js';
import { SAFETY_ERROR_CODES } from './safety.js';
import { SUPPORT_ERROR_CODES } from './support.js';
import { TRIP_ERROR_CODES } from './trips.js';

export const ERROR_CODES = [
  ...COMMON_ERROR_CODES,
  ...ACCOUNT_ERROR_CODES,
  ...TRIP_ERROR_CODES,
  ...PLACE_ERROR_CODES,
  ...MEMBERSHIP_ERROR_CODES,
  ...SAFETY_ERROR_CODES,
  ...CONTACT_ERROR_CODES,
  ...SUPPORT_ERROR_CODES,
] as const;

export type ErrorCode = (typeof ERROR_CODES)[number];
