import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import type { ApiError } from '../../api/ApiError';
import { createPersistOptions } from '../persistence';
import { onSessionEnd } from '../session';
import type { DriverTransition } from './items';

interface RejectionState {
  /** Why the server refused a queued transition. It stays until the driver has seen it. */
  reason: 'cancelled' | 'cancelled_after_start' | 'trip_changed' | null;
}

export const useRejectionStore = create<RejectionState>()(
  persist<RejectionState>(() => ({ reason: null }), createPersistOptions('rejection')),
);

export function recordRejection({ status }: DriverTransition, { details }: ApiError): void {
  if (details?.currentStatus !== 'cancelled_passenger') {
    useRejectionStore.setState({ reason: 'trip_changed' });
  } else {
    useRejectionStore.setState({
      reason: status === 'arrived' ? 'cancelled' : 'cancelled_after_start',
    });
  }
}

export function clearRejection(): void {
  useRejectionStore.setState({ reason: null });
}

onSessionEnd(clearRejection);
