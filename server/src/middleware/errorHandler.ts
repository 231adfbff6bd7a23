import type { Context as RequestContext } from 'hono';
import { HTTPException } from 'hono/http-exception';
import { AppError, ValidationError } from '../errors/AppError.js';
import type { AppEnvironment } from './environment.js';

export function handleError(error: Error, c: RequestContext<AppEnvironment>): Response {
  const refusal =
    error instanceof HTTPException && error.status < 500
      ? new ValidationError('invalid_request', error.message)
      : error;
  if (refusal instanceof AppError) {
    const { code, message, details, status } = refusal;
    if (details.retryAfterSeconds) c.header('Retry-After', String(details.retryAfterSeconds));
    return c.json({ code, message, details }, status);
  }
  c.var.context.logger.error({ err: error }, 'Request failed');
  return c.json({ code: 'internal_error', message: 'Unexpected server error', details: {} }, 500);
}
