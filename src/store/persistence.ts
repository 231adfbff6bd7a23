import AsyncStorage from '@react-native-async-storage/async-storage';
import { createJSONStorage, type PersistOptions } from 'zustand/middleware';

interface PersistedStore {
  persist: { hasHydrated(): boolean; onFinishHydration(listener: () => void): () => void };
}

/** Options for zustand's `persist`. Raise `version`, with a `migrate`, when the stored shape changes. */
export function createPersistOptions<State>(storeName: string): PersistOptions<State> {
  return {
    name: `parejo.${storeName}`,
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
  };
}

export async function waitUntilHydrated(...stores: PersistedStore[]): Promise<void> {
  for (const { persist } of stores) {
    if (!persist.hasHydrated())
      await new Promise<void>((resolve) => persist.onFinishHydration(() => resolve()));
  }
}
