import type { Context } from '../../src/context.js';
import { createSession } from '../../src/services/auth/sessions.js';
import { ensureAccount, type AccountOptions } from '../accounts.js';

export type CallApi = <Body>(method: string, path: string, body?: object) => Promise<Body>;

/** Creates the account if it is missing, and returns a client of the public API signed in to it. */
export async function createApiClient(
  context: Context,
  apiUrl: string,
  account: AccountOptions,
): Promise<CallApi> {
  const token = await createSession(context, (await ensureAccount(context, account)).id);
  return async <Body>(method: string, path: string, body?: object) => {
    const response = await fetch(apiUrl + path, {
      method,
      headers: { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json' },
      body: body && JSON.stringify(body),
    });
    if (!response.ok) {
      throw new Error(`${method} ${path} answered ${response.status}: ${await response.text()}`);
    }
    return (await response.json()) as Body;
  };
}
