export const SUPPORT_ERROR_CODES = [
  'application_already_decided',
  'application_changed',
  'report_already_resolved',
  'person_deleted',
  'person_already_suspended',
  'self_suspension_not_allowed',
] as const;
