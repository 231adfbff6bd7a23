import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { reverseGeocode } from '../api/places';
import type { Stop } from '../api/types';
import { useServices } from '../services/AppServices';
import type { LocationService } from '../services/LocationService';
import { resolveWithin } from '../utils/resolveWithin';
import { toStop } from '../utils/stops';

const LOCATION_TIMEOUT_MS = 8000;
const REFRESH_INTERVAL_MS = 30_000;

type Detection =
  { status: 'denied' | 'unavailable'; pickup: null } | { status: 'found'; pickup: Stop };

async function detectPickup(
  locationService: LocationService,
  fallbackAddress: string,
): Promise<Detection> {
  let permission = await locationService.getForegroundPermission();
  if (permission === 'undetermined')
    permission = await locationService.requestForegroundPermission();
  if (permission !== 'granted') return { status: 'denied', pickup: null };
  const fix = await resolveWithin(locationService.getCurrentFix(), LOCATION_TIMEOUT_MS);
  if (!fix) return { status: 'unavailable', pickup: null };
  const { place } = await reverseGeocode(fix.location).catch(() => ({ place: null }));
  return {
    status: 'found',
    pickup: { address: place ? toStop(place).address : fallbackAddress, location: fix.location },
  };
}

interface DetectedPickup {
  pickup: Stop | null;
  status: Detection['status'] | 'locating';
  detectAgain(): Promise<unknown>;
}

/** The pickup at the phone's location, kept current while the screen is in front. */
export function useDetectedPickup(): DetectedPickup {
  const { t } = useTranslation();
  const { location } = useServices();
  const { data, refetch } = useQuery({
    queryKey: ['detectedPickup'],
    queryFn: () => detectPickup(location, t('passenger.currentLocation')),
    enabled: useIsFocused(),
    refetchInterval: REFRESH_INTERVAL_MS,
    // Where the passenger stood before a trip must not be offered as the pickup after it.
    gcTime: 0,
  });
  return { pickup: data?.pickup ?? null, status: data?.status ?? 'locating', detectAgain: refetch };
}
