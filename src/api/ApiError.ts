import type { Schemas } from './types';

export type ApiErrorCode = Schemas['ErrorCode'] | 'timeout' | 'unreachable';

export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    message: string,
    /** The HTTP status, or null when no response arrived. */
    readonly status: number | null = null,
    readonly details: Schemas['Error']['details'] = {},
  ) {
    super(message);
  }

  /** True when the same request may succeed later. */
  get isTransient(): boolean {
    return this.status === null || this.status === 429 || this.status >= 500;
  }
}

export function hasErrorCode(error: unknown, code: ApiErrorCode): error is ApiError {
  return error instanceof ApiError && error.code === code;
}
