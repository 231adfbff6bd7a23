import axios, { type AxiosError } from 'axios';
import { API_URL } from '../config/environment';
import { ApiError } from './ApiError';
import type { Schemas } from './types';

const REQUEST_TIMEOUT_MS = 10_000;

export const apiClient = axios.create({
  baseURL: API_URL,
  timeout: REQUEST_TIMEOUT_MS,
  transitional: { clarifyTimeoutError: true },
});

export function getAbsoluteUrl(path: string): string {
  return `${apiClient.defaults.baseURL}${path}`;
}

function toApiError({
  response,
  code,
  message,
}: AxiosError<Partial<Schemas['Error']> | null>): ApiError {
  if (!response) return new ApiError(code === 'ETIMEDOUT' ? 'timeout' : 'unreachable', message);
  // A response without a code comes from a proxy or a captive portal, not from the server.
  if (!response.data?.code) return new ApiError('unreachable', message);
  return new ApiError(
    response.data.code,
    response.data.message ?? message,
    response.status,
    response.data.details,
  );
}

interface SessionHooks {
  getToken(): string | null;
  onSuccess(): void;
  /** `token` is the one that the failed request carried. */
  onFailure(error: ApiError, token: string | undefined): void;
}

/** Sends the bearer token on every call and converts each failure to an `ApiError`. */
export function installSessionHooks(hooks: SessionHooks): void {
  apiClient.interceptors.request.use((request) => {
    const token = hooks.getToken();
    if (token) request.headers.setAuthorization(`Bearer ${token}`);
    return request;
  });
  apiClient.interceptors.response.use(
    (response) => {
      hooks.onSuccess();
      return response;
    },
    (error: AxiosError<Schemas['Error']>) => {
      if (error.code === 'ERR_CANCELED') throw error;
      const apiError = toApiError(error);
      hooks.onFailure(apiError, error.config?.headers.Authorization?.toString().split(' ')[1]);
      throw apiError;
    },
  );
}
