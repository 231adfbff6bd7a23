import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { reverseGeocode } from '../api/places';
import type { Stop } from '../api/types';
import { useServices } from '../services/AppServices';
import type { LocationService } from '../services/LocationService';
import { useBookingStore } from '../store/booking';
import { resolveWithin } from '../utils/resolveWithin';
import { toStop } from '../utils/stops';

const LOCATION_TIMEOUT_MS = 8000;

type Detection = { status: 'denied' | 'unavailable' } | { status: 'found'; stop: Stop };

async function detectPickup(
  locationService: LocationService,
  fallbackAddress: string,
): Promise<Detection> {
  let permission = await locationService.getForegroundPermission();
  if (permission === 'undetermined')
    permission = await locationService.requestForegroundPermission();
  if (permission !== 'granted') return { status: 'denied' };
  const fix = await resolveWithin(locationService.getCurrentFix(), LOCATION_TIMEOUT_MS);
  if (!fix) return { status: 'unavailable' };
  const { place } = await reverseGeocode(fix.location).catch(() => ({ place: null }));
  return {
    status: 'found',
    stop: { address: place ? toStop(place).address : fallbackAddress, location: fix.location },
  };
}

interface PickupState {
  pickup: Stop | null;
  detectionStatus: Detection['status'] | 'locating';
  detectAgain(): Promise<void>;
}

/** The pickup that the passenger chose, or else the one at the phone's location. */
export function usePickup(): PickupState {
  const { t } = useTranslation();
  const { location } = useServices();
  const chosenPickup = useBookingStore((state) => state.chosenPickup);
  const { data, refetch } = useQuery({
    queryKey: ['detectedPickup'],
    queryFn: () => detectPickup(location, t('passenger.currentLocation')),
    staleTime: 30_000,
  });
  return {
    pickup: chosenPickup ?? (data?.status === 'found' ? data.stop : null),
    detectionStatus: data?.status ?? 'locating',
    async detectAgain() {
      useBookingStore.setState({ chosenPickup: null });
      await refetch();
    },
  };
}
