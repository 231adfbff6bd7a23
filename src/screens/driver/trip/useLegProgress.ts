import type { DriverPosition, Trip } from '../../../api/types';
import { usePositionStore } from '../../../store/trip';

/** The server's progress along the current leg, or null while it still describes the previous one. */
export function useLegProgress({ startedAt }: Trip): DriverPosition | null {
  return usePositionStore(({ position }) =>
    position && (startedAt === null || position.recordedAt > startedAt) ? position : null,
  );
}
