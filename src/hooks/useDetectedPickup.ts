import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { reverseGeocode } from '../api/places';
import type { Coordinates, Stop } from '../api/types';
import { useServices } from '../services/AppServices';
import type { LocationService } from '../services/LocationService';
import { resolveWithin } from '../utils/resolveWithin';
import { toStop } from '../utils/stops';

const LOCATION_TIMEOUT_MS = 8000;
const REFRESH_INTERVAL_MS = 30_000;
const MAX_DETECTION_AGE_MS = 90_000;

type Detection =
  { status: 'denied' | 'unavailable'; pickup: null } | { status: 'found'; pickup: Stop };

async function detectPickup(
  locationService: LocationService,
  fallbackAddress: string,
): Promise<Detection> {
  let permission = await locationService.getForegroundPermission();
  if (permission === 'undetermined') {
    permission = await locationService.requestForegroundPermission();
  }
  if (permission !== 'granted') return { status: 'denied', pickup: null };
  const fix = await resolveWithin(locationService.getCurrentFix(), LOCATION_TIMEOUT_MS);
  if (!fix) return { status: 'unavailable', pickup: null };
  const { place } = await reverseGeocode(fix.location).catch(() => ({ place: null }));
  return {
    status: 'found',
    pickup: { address: place ? toStop(place).address : fallbackAddress, location: fix.location },
  };
}

function isDetectionExpired(detectedAt: number): boolean {
  return Date.now() - detectedAt > MAX_DETECTION_AGE_MS;
}

interface DetectedPickup {
  pickup: Stop | null;
  /** Outlasts an expired `pickup`, so that the map does not jump during the next detection. */
  lastLocation: Coordinates | null;
  status: Detection['status'] | 'locating';
  detectAgain(): Promise<unknown>;
}

/** The pickup at the phone's location, kept current while the screen is in front. */
export function useDetectedPickup(): DetectedPickup {
  const { t } = useTranslation();
  const { location } = useServices();
  const { data, dataUpdatedAt, isFetching, refetch } = useQuery({
    queryKey: ['detectedPickup'],
    queryFn: () => detectPickup(location, t('passenger.currentLocation')),
    enabled: useIsFocused(),
    refetchInterval: REFRESH_INTERVAL_MS,
    // Where the passenger stood before a trip must not be offered as the pickup after it.
    gcTime: 0,
  });
  // After time in the background, the cached detection is of a location that she may have left.
  const detection = isFetching && isDetectionExpired(dataUpdatedAt) ? undefined : data;
  return {
    pickup: detection?.pickup ?? null,
    lastLocation: data?.pickup?.location ?? null,
    status: detection?.status ?? 'locating',
    detectAgain: refetch,
  };
}
