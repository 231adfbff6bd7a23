import { fork } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { join } from 'node:path';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@127.0.0.1:5432/postgres';

/** Returns a function that calls the API and throws on any refusal. */
export function createApi(url: string, token?: string) {
  return async (method: string, path: string, body?: object) => {
    const response = await fetch(url + path, {
      method,
      headers: {
        'Content-Type': 'application/json',
        ...(token && { Authorization: `Bearer ${token}` }),
      },
      body: body && JSON.stringify(body),
    });
    const result = await response.json();
    if (!response.ok) {
      throw new Error(`${method} ${path} answered ${response.status}: ${JSON.stringify(result)}`);
    }
    return result;
  };
}

/** Starts the real server on loopback, on a database of its own that it drops when stopped. */
export async function startServer(environment: Record<string, string> = {}) {
  const databaseUrl = new URL(process.env.DATABASE_URL || DEFAULT_DATABASE_URL);
  databaseUrl.pathname = `parejo_e2e_${randomUUID().replaceAll('-', '')}`;
  const child = fork('dev/e2e.ts', {
    cwd: join(__dirname, '../../server'),
    execArgv: ['--import', 'tsx'],
    env: {
      ...process.env,
      DATABASE_URL: databaseUrl.href,
      HOST: '127.0.0.1',
      PORT: '0',
      LOG_LEVEL: 'error',
      ...environment,
    },
  });
  const exit = once(child, 'exit');
  const [message] = await Promise.race([once(child, 'message'), exit]);
  if (!message?.port) throw new Error(`The server exited with code ${message} before listening`);
  const url = `http://127.0.0.1:${message.port}`;
  const api = createApi(url);

  return {
    url,
    api,
    advanceClock: (advanceSeconds: number) => api('POST', '/dev/clock', { advanceSeconds }),
    /** Creates an account from the dev server's `AccountOptions`, with an `api` signed in to it. */
    async createAccount(options: object) {
      const session = await api('POST', '/dev/sign-in', options);
      return { ...session, api: createApi(url, session.token) };
    },
    async stop() {
      child.disconnect();
      await exit;
    },
  };
}
