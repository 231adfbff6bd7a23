import type { IncomingMessage } from 'node:http';
import { isIP } from 'node:net';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import { LIMITS } from '../config/limits.js';
import { defineInstanceState, type Context } from '../context.js';
import { RateLimitError } from '../errors/AppError.js';

const getRateLimiters = defineInstanceState(({ settings }) => {
  const createLimiter = (points: number): RateLimiterMemory =>
    new RateLimiterMemory({ points, duration: 60 });
  return {
    requestsPerAccount: createLimiter(settings.ACCOUNT_REQUESTS_PER_MINUTE),
    requestsPerAddress: createLimiter(settings.ADDRESS_REQUESTS_PER_MINUTE),
    uploadsPerAccount: createLimiter(LIMITS.maxUploadsPerMinute),
  };
});

/** Counts one request of `key` on this instance, and rejects once the minute's limit is used up. */
export async function enforceRequestRate(
  context: Context,
  limitName: keyof ReturnType<typeof getRateLimiters>,
  key: string,
): Promise<void> {
  const limiter = getRateLimiters(context)[limitName];
  const { consumedPoints, msBeforeNext } = await limiter.penalty(key);
  if (consumedPoints > limiter.points) {
    throw new RateLimitError(limitName, Math.ceil(msBeforeNext / 1000));
  }
}

/** Returns the client's IP address. Only the entries that trusted proxies appended are believed. */
export function findClientAddress({ settings }: Context, request: IncomingMessage): string {
  const proxyCount = settings.TRUSTED_PROXY_COUNT;
  const forwardedAddress =
    proxyCount > 0
      ? request.headers['x-forwarded-for']?.toString().split(',').at(-proxyCount)?.trim()
      : undefined;
  return forwardedAddress && isIP(forwardedAddress)
    ? forwardedAddress
    : (request.socket.remoteAddress ?? 'unknown');
}
