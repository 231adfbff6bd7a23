import type { Trip } from '../api/types';

export function usePassengerPositionFallback(_trip: Trip): void {}
