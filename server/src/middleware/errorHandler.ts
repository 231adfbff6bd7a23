import type { Context as RequestContext } from 'hono';
import { HTTPException } from 'hono/http-exception';
import { isDatabaseUnavailable } from '../database/failures.js';
import { AppError, UnavailableError, ValidationError } from '../errors/AppError.js';
import type { AppEnvironment } from './environment.js';

const OUTAGE_RETRY_SECONDS = 2;

class InternalError extends AppError {
  readonly status = 500;
}

function toAppError(error: Error, c: RequestContext<AppEnvironment>): AppError {
  if (error instanceof AppError) return error;
  if (error instanceof HTTPException && error.status < 500) {
    return new ValidationError('invalid_request', error.message);
  }
  const { context, requestId } = c.var;
  if (isDatabaseUnavailable(error)) {
    context.logger.warn({ err: error, requestId }, 'Database is unavailable');
    return new UnavailableError('service_unavailable', 'The database is unavailable', {
      retryAfterSeconds: OUTAGE_RETRY_SECONDS,
    });
  }
  context.logger.error({ err: error, requestId }, 'Request failed');
  return new InternalError('internal_error', 'Unexpected server error');
}

export function handleError(error: Error, c: RequestContext<AppEnvironment>): Response {
  const { code, message, details, status } = toAppError(error, c);
  c.set('errorCode', code);
  if (details.retryAfterSeconds) c.header('Retry-After', String(details.retryAfterSeconds));
  return c.json({ code, message, details }, status);
}
