import { systemClock, type Clock } from './config/clock.js';
import type { Settings } from './config/settings.js';
import type { Dependencies } from './context.js';
import { openDatabase } from './database/database.js';
import { createGeocoder } from './geo/geocoder.js';
import { createValhallaRouter } from './geo/valhallaRouter.js';
import { createGatewaySmsSender, createSmtpMailSender } from './messaging/smtp.js';
import { createLogger } from './monitoring/logger.js';

/** Builds the production implementation of every dependency. */
export function createDependencies(settings: Settings, clock: Clock = systemClock): Dependencies {
  const database = openDatabase(settings.DATABASE_URL, settings.DATABASE_POOL_SIZE);
  const mailSender = createSmtpMailSender(settings);
  return {
    settings,
    database,
    clock,
    logger: createLogger(settings.LOG_LEVEL),
    router: createValhallaRouter({
      database,
      clock,
      roadDataDirectory: settings.ROAD_DATA_DIRECTORY,
      timeZone: settings.TIME_ZONE,
    }),
    geocoder: createGeocoder(database),
    mailSender,
    smsSender: createGatewaySmsSender(settings, mailSender),
  };
}
