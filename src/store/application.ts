import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import type { ApplicationDetails } from '../api/applications';
import { createPersistOptions, waitUntilHydrated } from './persistence';
import { onSessionEnd } from './session';

interface ApplicationState {
  /** What the driver has typed and not submitted. Draft photos are kept by the server. */
  draft: Partial<ApplicationDetails>;
  /** True from the applicant's screens until the first visit to Driver home. */
  wasApplicant: boolean;
}

const INITIAL_STATE: ApplicationState = { draft: {}, wasApplicant: false };

export const useApplicationStore = create<ApplicationState>()(
  persist<ApplicationState>(() => INITIAL_STATE, createPersistOptions('application')),
);

export function updateDraft(changes: Partial<ApplicationDetails>): void {
  useApplicationStore.setState(({ draft }) => ({ draft: { ...draft, ...changes } }));
}

export function clearDraft(): void {
  useApplicationStore.setState({ draft: {} });
}

/** Waits for the stored state, because an earlier write would replace the stored draft. */
export async function markAsApplicant(): Promise<void> {
  await waitUntilHydrated(useApplicationStore);
  useApplicationStore.setState({ wasApplicant: true });
}

onSessionEnd(() => useApplicationStore.setState(INITIAL_STATE));
