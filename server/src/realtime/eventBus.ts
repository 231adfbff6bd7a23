import { randomUUID } from 'node:crypto';
import { createRequire } from 'node:module';
import { setTimeout } from 'node:timers/promises';
import type pgListen from 'pg-listen';
import type { Dependencies } from '../context.js';
import { CONNECTION_OPTIONS } from '../database/database.js';
import type { ServerEvent } from '../schemas/events.js';
import type { BackgroundTasks } from './backgroundTasks.js';

/** pg-listen's types declare an ES default export, but the package is CommonJS. */
const createSubscriber: typeof pgListen.default = createRequire(import.meta.url)('pg-listen');

const CHANNEL = 'parejo_events';
/** A NOTIFY payload holds 7,999 bytes, and a code point takes at most four. */
const CHUNK_PATTERN = /[^]{1,1900}/gu;
/** The sender's id, the chunk's number, the batch's chunk count, then the chunk. */
const PAYLOAD_PATTERN = /^\S+ (\d+) (\d+) (.+)$/s;
const FLUSH_DELAY_MS = 15;
const RETRY_DELAY_MS = 500;
const CONNECTION_CHECK_INTERVAL_MS = 5000;

/** The recipient that stands for every signed-in agent. Any other recipient is a user id. */
export const ALL_AGENTS = 'agents';

type Listener = (recipient: string, event: ServerEvent) => void;
type Delivery = [recipient: string, event: ServerEvent];

interface Batch {
  deliveries: Delivery[];
  /** The sender's previous batch may not have been sent. */
  followsLoss: boolean;
}

export interface EventBus {
  /** Delivers `event` on every instance, at most once. Call it after the change has committed. */
  publish(recipient: string, event: ServerEvent): void;
  subscribe(listener: Listener): void;
  /** Calls `listener` when delivery resumes after events from other instances may have been lost. */
  subscribeToLoss(listener: () => void): void;
  isConnected(): boolean;
  connect(): Promise<void>;
  close(): Promise<void>;
}

export function createEventBus(
  { settings, database, logger }: Dependencies,
  tasks: BackgroundTasks,
): EventBus {
  const instanceId = randomUUID();
  const listeners: Listener[] = [];
  const lossListeners: (() => void)[] = [];
  const subscriber = createSubscriber(
    { ...CONNECTION_OPTIONS, connectionString: settings.DATABASE_URL },
    {
      parse: (payload) => payload,
      retryTimeout: Infinity,
      paranoidChecking: CONNECTION_CHECK_INTERVAL_MS,
    },
  );
  let outbox: Batch = { deliveries: [], followsLoss: false };
  let isFlushing = false;
  let isConnected = false;
  let receivedJson = '';

  function deliverLocally([recipient, event]: Delivery): void {
    listeners.forEach((listener) => listener(recipient, event));
  }

  function reportLoss(): void {
    logger.warn('Events from other instances may have been lost');
    lossListeners.forEach((listener) => listener());
  }

  /** One statement sends a whole batch, so its chunks arrive together and in order. */
  async function sendBatch(batch: Batch): Promise<void> {
    const chunks = JSON.stringify(batch).match(CHUNK_PATTERN) ?? [];
    const payloads = chunks.map(
      (chunk, index) => `${instanceId} ${index + 1} ${chunks.length} ${chunk}`,
    );
    await database.queryPrepared({
      name: 'sendEvents',
      text: `SELECT pg_notify('${CHANNEL}', payload) FROM string_to_table($1, E'\\n') payload`,
      // JSON never holds a raw line break, and one string is cheaper to send than an array.
      values: [payloads.join('\n')],
    });
  }

  /** A failed batch may have arrived, so it is not repeated; the next batch announces the loss. */
  async function flushOutbox(): Promise<void> {
    isFlushing = true;
    do {
      await setTimeout(outbox.followsLoss ? RETRY_DELAY_MS : FLUSH_DELAY_MS);
      const batch = outbox;
      outbox = { deliveries: [], followsLoss: false };
      await sendBatch(batch).catch((error: unknown) => {
        logger.warn({ err: error }, 'Sending events failed');
        outbox.followsLoss = true;
      });
    } while (outbox.deliveries.length > 0 || (outbox.followsLoss && isConnected));
    isFlushing = false;
  }

  function scheduleFlush(): void {
    if (!isFlushing) tasks.start('flushOutbox', flushOutbox);
  }

  subscriber.notifications.on(CHANNEL, (payload: string) => {
    if (payload.startsWith(instanceId)) return;
    const [, chunkNumber, chunkCount, chunk] = PAYLOAD_PATTERN.exec(payload) ?? [];
    if (!chunk) return;
    receivedJson = (chunkNumber === '1' ? '' : receivedJson) + chunk;
    if (chunkNumber !== chunkCount) return;
    const batch: Batch = JSON.parse(receivedJson);
    batch.deliveries.forEach(deliverLocally);
    if (batch.followsLoss) reportLoss();
  });
  subscriber.events.on('error', (error) => logger.error({ err: error }, 'Event listener failed'));
  subscriber.events.on('reconnect', () => (isConnected = false));

  return {
    publish(recipient, event) {
      deliverLocally([recipient, event]);
      outbox.deliveries.push([recipient, event]);
      scheduleFlush();
    },
    subscribe: (listener) => void listeners.push(listener),
    subscribeToLoss: (listener) => void lossListeners.push(listener),
    isConnected: () => isConnected,
    async connect() {
      await subscriber.connect();
      await subscriber.listenTo(CHANNEL);
      isConnected = true;
      subscriber.events.on('connected', () => {
        isConnected = true;
        reportLoss();
        if (outbox.followsLoss) scheduleFlush();
      });
    },
    close() {
      isConnected = false;
      return subscriber.close();
    },
  };
}
