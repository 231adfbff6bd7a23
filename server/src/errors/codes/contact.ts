export const CONTACT_ERROR_CODES = ['relay_not_configured', 'chat_limit_reached'] as const;
