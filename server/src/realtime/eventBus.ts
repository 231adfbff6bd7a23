import { randomUUID } from 'node:crypto';
import { createRequire } from 'node:module';
import type pgListen from 'pg-listen';
import type { Dependencies } from '../context.js';
import type { ServerEvent } from '../schemas/events.js';
import type { BackgroundTasks } from './backgroundTasks.js';

/** pg-listen's types declare an ES default export, but the package is CommonJS. */
const createSubscriber: typeof pgListen.default = createRequire(import.meta.url)('pg-listen');

const CHANNEL = 'parejo_events';
/** A NOTIFY payload holds 7,999 bytes, and a code point takes at most four. */
const CHUNK_PATTERN = /[^]{1,1900}/gu;

/** The recipient that stands for every signed-in agent. Any other recipient is a user id. */
export const ALL_AGENTS = 'agents';

type Listener = (recipient: string, event: ServerEvent) => void;
type Delivery = [recipient: string, event: ServerEvent];

export interface EventBus {
  /** Delivers `event` on every instance, at most once. Call it after the change has committed. */
  publish(recipient: string, event: ServerEvent): void;
  subscribe(listener: Listener): void;
  connect(): Promise<void>;
  close(): Promise<void>;
}

export function createEventBus(
  { settings, database, logger }: Dependencies,
  tasks: BackgroundTasks,
): EventBus {
  const instanceId = randomUUID();
  const listeners: Listener[] = [];
  const subscriber = createSubscriber(
    { connectionString: settings.DATABASE_URL },
    { parse: (payload) => payload, retryTimeout: Infinity },
  );
  let outbox: Delivery[] = [];
  let isFlushing = false;
  let receivedJson = '';

  function deliverLocally([recipient, event]: Delivery): void {
    listeners.forEach((listener) => listener(recipient, event));
  }

  /** One statement sends a whole batch, so its chunks arrive together and in order. */
  async function flushOutbox(): Promise<void> {
    isFlushing = true;
    try {
      while (outbox.length > 0) {
        const chunks = JSON.stringify(outbox).match(CHUNK_PATTERN) ?? [];
        outbox = [];
        const payloads = chunks.map(
          (chunk, index) => `${instanceId} ${index + 1} ${chunks.length}\n${chunk}`,
        );
        await database.query(
          `SELECT pg_notify('${CHANNEL}', payload) FROM unnest($payloads::text[]) payload`,
          { payloads },
        );
      }
    } finally {
      isFlushing = false;
    }
  }

  subscriber.notifications.on(CHANNEL, (payload: string) => {
    const headerLength = payload.indexOf('\n');
    const [senderId, chunkNumber, chunkCount] = payload.slice(0, headerLength).split(' ');
    if (senderId === instanceId) return;
    receivedJson = (chunkNumber === '1' ? '' : receivedJson) + payload.slice(headerLength + 1);
    if (chunkNumber !== chunkCount) return;
    const deliveries: Delivery[] = JSON.parse(receivedJson);
    deliveries.forEach(deliverLocally);
  });
  subscriber.events.on('error', (error) => logger.error({ err: error }, 'Event listener failed'));

  return {
    publish(recipient, event) {
      deliverLocally([recipient, event]);
      outbox.push([recipient, event]);
      if (!isFlushing) tasks.start('flushOutbox', flushOutbox);
    },
    subscribe: (listener) => void listeners.push(listener),
    async connect() {
      await subscriber.connect();
      await subscriber.listenTo(CHANNEL);
    },
    close: () => subscriber.close(),
  };
}
