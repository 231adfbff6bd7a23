import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { installSessionHooks } from '../api/client';
import { queryClient } from '../api/queryClient';
import type { Account } from '../api/types';
import { setConnected } from './connection';
import { createPersistOptions } from './persistence';

interface SessionState {
  token: string | null;
  account: Account | null;
}

/** Why a session ended: the person signed out or deleted the account, or the server answered 401. */
export type SessionEndReason = 'chosen' | 'expired';

export const useSessionStore = create<SessionState>()(
  persist<SessionState>(() => ({ token: null, account: null }), createPersistOptions('session')),
);

const sessionEndListeners: ((reason: SessionEndReason) => void)[] = [];

/** Every store that holds account data registers here to erase it. */
export function onSessionEnd(listener: (reason: SessionEndReason) => void): void {
  sessionEndListeners.push(listener);
}

export function startSession(session: { token: string; account: Account }): void {
  useSessionStore.setState(session);
}

export function endSession(reason: SessionEndReason): void {
  useSessionStore.setState({ token: null, account: null });
  sessionEndListeners.forEach((listener) => listener(reason));
  queryClient.clear();
}

/** Stores a newer copy of the signed-in account. A late response for another account is ignored. */
export function setAccount(account: Account): void {
  if (useSessionStore.getState().account?.id === account.id) useSessionStore.setState({ account });
}

installSessionHooks({
  getToken: () => useSessionStore.getState().token,
  onSuccess: () => setConnected(true),
  onFailure(error, token) {
    if (error.code !== 'timeout') setConnected(error.code !== 'unreachable');
    if (error.status === 401 && token === useSessionStore.getState().token) endSession('expired');
    if (error.code === 'account_suspended') {
      void queryClient.invalidateQueries({ queryKey: ['account'] });
    }
  },
});
