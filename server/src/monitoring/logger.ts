import { pino, type DestinationStream, type Logger } from 'pino';
import type { Settings } from '../config/settings.js';

/** A run of characters long enough to be a token, or of digits long enough to be a PIN. */
const SENSITIVE_TEXT = /[\w-]{24,}|\d[\d ()-]{2,}\d/g;

/**
 * Copies only known fields: database errors also hold their SQL, parameters and row values, and
 * SMTP errors their recipient. Any message can quote such a value, so it is redacted.
 */
function serializeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const source = 'parent' in error && error.parent instanceof Error ? error.parent : error;
  return {
    type: error.name,
    code: 'code' in source ? source.code : undefined,
    constraint: 'constraint' in source ? source.constraint : undefined,
    message: source.message.replace(SENSITIVE_TEXT, '[redacted]'),
    stack: error.stack?.match(/(?<=^ {4}at ).+/gm),
  };
}

/** Writes one JSON object a line. Pass an error as `err`, which is serialized without personal data. */
export function createLogger(
  level: Settings['LOG_LEVEL'],
  destination?: DestinationStream,
): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
