import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import type { RequestBody } from '../api/types';
import { createPersistOptions } from './persistence';
import { onSessionEnd } from './session';

type ReportDraft = Partial<RequestBody<'submitReport'>> & { requestKey: string };

interface ReportDraftState {
  draftsByTripId: Record<string, ReportDraft>;
}

/** An unsent report outlasts a failed send, leaving its screen, and a restart. */
export const useReportDraftStore = create<ReportDraftState>()(
  persist<ReportDraftState>(() => ({ draftsByTripId: {} }), createPersistOptions('reportDrafts')),
);

/** Each edit takes a new `requestKey`: a retry makes one report, and an edited retry is not dropped. */
export function editReportDraft(tripId: string, changes: Omit<ReportDraft, 'requestKey'>): void {
  useReportDraftStore.setState(({ draftsByTripId }) => ({
    draftsByTripId: {
      ...draftsByTripId,
      [tripId]: { ...draftsByTripId[tripId], ...changes, requestKey: randomUUID() },
    },
  }));
}

export function discardReportDraft(tripId: string): void {
  const draftsByTripId = { ...useReportDraftStore.getState().draftsByTripId };
  delete draftsByTripId[tripId];
  useReportDraftStore.setState({ draftsByTripId });
}

onSessionEnd(() => useReportDraftStore.setState({ draftsByTripId: {} }));
