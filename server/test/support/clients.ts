import assert from 'node:assert/strict';
import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import { WebSocket } from 'ws';
import { ensureAccount, type AccountOptions } from '../../dev/accounts.js';
import { createSession } from '../../src/services/auth/sessions.js';
import type { TestServer } from './testServer.js';

/** An HTTP client. Each call resolves to `{ status, body, headers }`, whatever the status. */
export function createClient(server: TestServer, token?: string) {
  async function send(method, path, body?, headers = {}) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(server.url + path, {
      method,
      redirect: 'manual',
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(isJson && { 'Content-Type': 'application/json' }),
        ...headers,
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const hasJson = response.headers.get('Content-Type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: hasJson ? await response.json() : Buffer.from(await response.arrayBuffer()),
    };
  }
  return {
    server,
    token,
    send,
    get: (path) => send('GET', path),
    post: (path, body?) => send('POST', path, body),
    put: (path, body?) => send('PUT', path, body),
    patch: (path, body?) => send('PATCH', path, body),
    delete: (path) => send('DELETE', path),
  };
}

/** Creates an account and returns a client that is signed in to it. */
export async function signInAs(server: TestServer, options: AccountOptions) {
  const user = await ensureAccount(server.context, options);
  return {
    ...createClient(server, await createSession(server.context, user.id)),
    id: user.id,
    phone: user.phone,
  };
}

/** Asserts that a request succeeded and returns its body. */
export async function expectSuccess(request) {
  const { status, body } = await request;
  assert.equal(status, 200, JSON.stringify(body));
  return body;
}

/** Asserts that a request was refused with `expectedStatus` and `expectedCode`, and returns the error. */
export async function expectRefusal(request, expectedStatus, expectedCode) {
  const { status, body } = await request;
  assert.deepEqual(
    { status, code: body.code },
    { status: expectedStatus, code: expectedCode },
    JSON.stringify(body),
  );
  return body;
}

/** Polls `getValue` until it returns something truthy, and returns that. */
export async function waitUntil(getValue, timeoutMs = 15_000) {
  const deadline = Date.now() + timeoutMs;
  for (;;) {
    const value = await getValue();
    if (value) return value;
    assert.ok(Date.now() < deadline, `Condition not met within ${timeoutMs} ms: ${getValue}`);
    await setTimeout(10);
  }
}

/** Opens an authenticated socket that records every event it receives. */
export async function openSocket({ server, token }) {
  const socket = new WebSocket(`${server.url}/events`);
  const events = [];
  socket.on('message', (data) => events.push(JSON.parse(data.toString())));
  await once(socket, 'open');
  const send = (message) => socket.send(JSON.stringify(message));
  const waitForEvent = (type, matches = (event) => Boolean(event)) =>
    waitUntil(() => events.find((event) => event.type === type && matches(event)));
  send({ type: 'authenticate', token });
  await waitForEvent('ready');
  return { socket, events, send, waitForEvent };
}
