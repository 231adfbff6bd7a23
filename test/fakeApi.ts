import { AxiosError } from 'axios';
import { apiClient } from '../src/api/client';

const handlers = new Map<string, jest.Mock>();

/** Throw it from a handler to answer with the server's error body. */
export function createRefusal(status: number, code: string, details = {}) {
  return { status, data: { code, message: code, details } };
}

/** Throw it from a handler to fail without a response. */
export function createNetworkError(code: 'ERR_NETWORK' | 'ETIMEDOUT' = 'ERR_NETWORK') {
  return { code };
}

/**
 * Answers `route`, such as `'POST /trips'`, with `response` or with what that function returns.
 * The returned mock records each call's JSON body, or its query parameters when it has no body.
 */
export function stubRoute(route: string, response: unknown) {
  const handler = jest.fn(typeof response === 'function' ? response : () => response);
  handlers.set(route, handler);
  return handler;
}

export function stubFailure(route: string, failure: object) {
  return stubRoute(route, () => Promise.reject(failure));
}

/** Replaces axios's transport alone, so that tests run the real API modules and interceptors. */
export function installFakeApi() {
  handlers.clear();
  apiClient.defaults.baseURL = 'http://127.0.0.1';
  apiClient.defaults.adapter = async (config) => {
    try {
      const handler = handlers.get(`${config.method.toUpperCase()} ${config.url}`);
      if (!handler) throw createRefusal(404, 'not_found');
      const data = await handler(
        typeof config.data === 'string' ? JSON.parse(config.data) : (config.data ?? config.params),
      );
      return { status: 200, statusText: 'OK', headers: {}, config, data };
    } catch (failure) {
      throw new AxiosError('Request failed', failure.code, config, null, failure.status && failure);
    }
  };
}
