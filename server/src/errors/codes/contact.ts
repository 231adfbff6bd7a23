export const CONTACT_ERROR_CODES = [] as const;
