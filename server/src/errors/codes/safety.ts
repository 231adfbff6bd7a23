export const SAFETY_ERROR_CODES = [] as const;
