import AsyncStorage from '@react-native-async-storage/async-storage';
import { createJSONStorage, type PersistOptions, type StateStorage } from 'zustand/middleware';

interface PersistedStore {
  persist: { hasHydrated(): boolean; onFinishHydration(listener: () => void): () => void };
}

/** zustand never finishes hydration after a failed read, so an unreadable value counts as absent. */
async function readValidJson(key: string): Promise<string | null> {
  try {
    const json = await AsyncStorage.getItem(key);
    if (json !== null) JSON.parse(json);
    return json;
  } catch {
    return null;
  }
}

const jsonStorage: StateStorage = {
  getItem: readValidJson,
  setItem: (key, json) => AsyncStorage.setItem(key, json),
  removeItem: (key) => AsyncStorage.removeItem(key),
};

/** Options for zustand's `persist`. Raise `version`, with a `migrate`, when the stored shape changes. */
export function createPersistOptions<State>(
  storeName: string,
): Pick<PersistOptions<State>, 'name' | 'version' | 'storage'> {
  return {
    name: `parejo.${storeName}`,
    version: 1,
    storage: createJSONStorage(() => jsonStorage),
  };
}

export async function waitUntilHydrated(...stores: PersistedStore[]): Promise<void> {
  for (const { persist } of stores) {
    if (!persist.hasHydrated()) {
      await new Promise<void>((resolve) => persist.onFinishHydration(() => resolve()));
    }
  }
}
