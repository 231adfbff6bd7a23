import { sendOnCallMails } from '../services/reports/onCallMail.js';
import type { Job } from './scheduler.js';

export const ON_CALL_MAIL_JOBS: Job[] = [
  { name: 'sendOnCallMails', intervalMs: 15_000, run: sendOnCallMails },
];
