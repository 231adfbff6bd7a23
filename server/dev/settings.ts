import { fileURLToPath } from 'node:url';
import { DEV_DATABASE_URL } from './databases.js';

const PUBLIC_URL = `http://localhost:${process.env.PORT || 4000}`;

/** A value for every required setting, for the dev entry, tests and benchmarks. */
export const DEV_ENVIRONMENT = {
  DATABASE_URL: DEV_DATABASE_URL,
  PUBLIC_URL,
  SECRET_KEY: 'development-only-secret-key-000000',
  ROAD_DATA_DIRECTORY: fileURLToPath(
    new URL(`../data${new URL(DEV_DATABASE_URL).pathname}`, import.meta.url),
  ),
  TRUSTED_PROXY_COUNT: '0',
  SMTP_URL: 'smtp://127.0.0.1:2525',
  SMTP_FROM: 'parejo@example.com',
  SMS_GATEWAY_ADDRESS: '52{number}@sms.example.com',
  PRIVACY_NOTICE_URL: `${PUBLIC_URL}/dev/privacy-notice`,
};
