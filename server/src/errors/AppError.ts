import type { ContentfulStatusCode } from 'hono/utils/http-status';
import type { ErrorCode } from './codes/index.js';

export type ErrorDetails = Record<string, string | number>;

/** A refusal that reaches the client. `message` is for logs; the app translates `code` with `details`. */
export abstract class AppError extends Error {
  abstract readonly status: ContentfulStatusCode;

  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: ErrorDetails = {},
  ) {
    super(message);
  }
}

export class ValidationError extends AppError {
  readonly status = 400;
}

export class UnauthorizedError extends AppError {
  readonly status = 401;
}

export class ForbiddenError extends AppError {
  readonly status = 403;
}

export class NotFoundError extends AppError {
  readonly status = 404;

  constructor(entityName: string) {
    super('not_found', `${entityName} not found`);
  }
}

export class ConflictError extends AppError {
  readonly status = 409;
}

export class GoneError extends AppError {
  readonly status = 410;
}

export class PayloadTooLargeError extends AppError {
  readonly status = 413;
}

export class UnprocessableError extends AppError {
  readonly status = 422;
}

export class RateLimitError extends AppError {
  readonly status = 429;

  constructor(limitName: string, retryAfterSeconds: number) {
    super(
      'rate_limited',
      `Rate limit ${limitName} exceeded; retryAfterSeconds is ${retryAfterSeconds}`,
      { retryAfterSeconds },
    );
  }
}

export class UnavailableError extends AppError {
  readonly status = 503;
}
