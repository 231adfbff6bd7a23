import { LocateOff, TrendingUp } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SupportTripSummary } from '../../api/support';
import { useServerNow } from '../../hooks/useServerNow';
import { formatDuration, formatPesos } from '../../utils/format';
import { Badge } from '../ui/Badge';
import { Banner } from '../ui/Banner';

const REFRESH_INTERVAL_MS = 20_000;

/** Says why a trip needs an agent: its driver is silent, or its fare is far above the estimate. */
export function TripFlag({
  trip,
  variant,
}: {
  trip: SupportTripSummary;
  variant: 'badge' | 'banner';
}): ReactElement | null {
  const { t } = useTranslation();
  const now = useServerNow(REFRESH_INTERVAL_MS);
  if (!trip.silentSince && !trip.hasHighFare) return null;
  const icon = trip.silentSince ? LocateOff : TrendingUp;
  const message = trip.silentSince
    ? t('support.trips.silentFor', {
        duration: formatDuration((now - Date.parse(trip.silentSince)) / 1000),
      })
    : t('support.trips.highFare', { estimate: formatPesos(trip.fareEstimateMxn) });
  return variant === 'badge' ? (
    <Badge tone="warning" icon={icon} label={message} />
  ) : (
    <Banner icon={icon} message={message} />
  );
}
