import type { IncomingMessage } from 'node:http';
import type { MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { LIMITS } from '../config/limits.js';
import { RULES } from '../config/rules.js';
import { PayloadTooLargeError, ValidationError } from '../errors/AppError.js';
import { createImageTooLargeError } from '../services/accounts/images.js';
import { enforceRequestRate } from '../services/requestRates.js';
import type { AppEnvironment } from './environment.js';

const MULTIPART_OVERHEAD_BYTES = 16 * 1024;

const limitUploadSize = bodyLimit({
  maxSize: RULES.maxImageBytes + MULTIPART_OVERHEAD_BYTES,
  onError() {
    throw createImageTooLargeError();
  },
});

function createBodyTooLargeError(): PayloadTooLargeError {
  const maxBytes = LIMITS.maxJsonBodyBytes;
  return new PayloadTooLargeError('payload_too_large', `Body exceeds maxBytes ${maxBytes}`, {
    maxBytes,
  });
}

/** Reads Node's stream directly: converting it to a web stream would double the cost of a ping. */
function readBodyText(request: IncomingMessage): Promise<string> {
  return new Promise((resolve, reject) => {
    const rejectAsAborted = (): void =>
      reject(new ValidationError('invalid_request', 'The connection closed before the body ended'));
    if (request.destroyed) return rejectAsAborted();
    if (Number(request.headers['content-length']) > LIMITS.maxJsonBodyBytes) {
      return reject(createBodyTooLargeError());
    }
    const chunks: Buffer[] = [];
    let byteCount = 0;
    request.on('data', (chunk: Buffer) => {
      byteCount += chunk.length;
      if (byteCount > LIMITS.maxJsonBodyBytes) reject(createBodyTooLargeError());
      else chunks.push(chunk);
    });
    request.on('end', () => resolve(Buffer.concat(chunks).toString()));
    request.on('error', rejectAsAborted);
  });
}

/** Bounds every body. Only a multipart PUT, which is how images arrive, may be large. */
export const limitBody: MiddlewareHandler<AppEnvironment> = async (c, next) => {
  const { method } = c.req;
  if (method === 'GET' || method === 'HEAD') return next();
  if (method === 'PUT' && /^multipart\/form-data/i.test(c.req.header('Content-Type') ?? '')) {
    const user = c.get('sessionUser');
    if (user) await enforceRequestRate(c.get('context'), 'uploadsPerAccount', user.id);
    return limitUploadSize(c, next);
  }
  const text = await readBodyText(c.env.incoming);
  // Hono's readers expect promises in `bodyCache`, although its type declares plain values.
  Object.assign(c.req.bodyCache, { text: Promise.resolve(text) });
  await next();
};
