import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { applyLanguage, type Language } from '../translations';
import { createPersistOptions } from './persistence';

interface SettingsState {
  language: Language;
}

export const useSettingsStore = create<SettingsState>()(
  persist<SettingsState>(() => ({ language: 'es' }), createPersistOptions('settings')),
);

useSettingsStore.subscribe(({ language }) => applyLanguage(language));
