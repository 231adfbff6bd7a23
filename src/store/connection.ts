import { onlineManager } from '@tanstack/react-query';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { createPersistOptions } from './persistence';

interface ConnectionState {
  /** False while the phone has no network or the last request did not reach the server. */
  isConnected: boolean;
  /** The server's clock minus the phone's. */
  clockOffsetMs: number;
}

/** The offset is stored for the location task, which can start before any response has arrived. */
export const useConnectionStore = create<ConnectionState>()(
  persist<ConnectionState, [], [], Pick<ConnectionState, 'clockOffsetMs'>>(
    () => ({ isConnected: true, clockOffsetMs: 0 }),
    { ...createPersistOptions('clock'), partialize: ({ clockOffsetMs }) => ({ clockOffsetMs }) },
  ),
);

export function useIsConnected(): boolean {
  return useConnectionStore((state) => state.isConnected);
}

export function setConnected(isConnected: boolean): void {
  if (isConnected === useConnectionStore.getState().isConnected) return;
  useConnectionStore.setState({ isConnected });
  onlineManager.setOnline(isConnected);
}

export function synchronizeClock(serverTime: string): void {
  useConnectionStore.setState({ clockOffsetMs: Date.parse(serverTime) - Date.now() });
}

/** The time on the server's clock, in milliseconds. Compare server timestamps with this alone. */
export function getServerNow(): number {
  return Date.now() + useConnectionStore.getState().clockOffsetMs;
}
