import type { Logger } from 'pino';
import type { Clock } from './config/clock.js';
import type { Settings } from './config/settings.js';
import type { Database } from './database/database.js';
import type { Geocoder } from './geo/geocoder.js';
import type { Router } from './geo/router.js';
import type { PushSender } from './messaging/push.js';
import type { MailSender, SmsSender } from './messaging/senders.js';
import type { BackgroundTasks } from './realtime/backgroundTasks.js';
import type { EventBus } from './realtime/eventBus.js';

/** What an entry point hands to `createApp`. */
export interface Dependencies {
  settings: Settings;
  database: Database;
  clock: Clock;
  logger: Logger;
  router: Router;
  geocoder: Geocoder;
  smsSender: SmsSender;
  mailSender: MailSender;
  /** Absent until the operator has a push vendor. */
  pushSender?: PushSender;
}

/** The first parameter of every service function. One exists for each server instance. */
export interface Context extends Dependencies {
  events: EventBus;
  tasks: BackgroundTasks;
}

/** Returns a getter for state that lives as long as its `Context`, such as a cache or a batcher. */
export function defineInstanceState<State>(
  createState: (context: Context) => State,
): (context: Context) => State {
  const states = new WeakMap<Context, State>();
  return (context) => {
    const state = states.get(context) ?? createState(context);
    states.set(context, state);
    return state;
  };
}
