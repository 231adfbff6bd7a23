import axios from 'axios';
import { apiClient } from '../src/api/client';
import type { PushMessage, PushService } from '../src/services/PushService';
import { useSessionStore } from '../src/store/session';

const POLL_INTERVAL_MS = 2000;

let registeredToken: string | null = null;

/** Skips the app's interceptors: a vendor's traffic says nothing about the connection or session. */
async function postToDevServer<Result>(path: string, token: string | null): Promise<Result> {
  const { adapter, baseURL, timeout } = apiClient.defaults;
  const headers = { Authorization: `Bearer ${token}` };
  return (await axios.post(path, {}, { adapter, baseURL, timeout, headers })).data;
}

/** Delivers the messages that the dev server's push sender holds for the signed-in account. */
export const FakePushService: PushService = {
  async register() {
    const { token } = useSessionStore.getState();
    await postToDevServer('/dev/push/register', token);
    registeredToken = token;
  },
  onMessage(listener) {
    const timer = setInterval(() => {
      if (!registeredToken) return;
      postToDevServer<PushMessage[]>('/dev/push/receive', registeredToken).then(
        (messages) => messages.forEach((message) => listener(message)),
        () => undefined,
      );
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  },
};
