import { Venus } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TripStatus, TripSummary } from '../../api/types';
import { Badge } from '../ui/Badge';
import type { Tone } from '../ui/tones';

const STATUS_TONES: Record<TripStatus, Tone> = {
  requested: 'neutral',
  accepted: 'primary',
  arrived: 'primary',
  in_progress: 'primary',
  completed: 'primary',
  cancelled_passenger: 'danger',
  cancelled_driver: 'danger',
  no_driver: 'warning',
};

export function TripStatusBadge({
  trip,
}: {
  trip: Pick<TripSummary, 'status' | 'fareVoided' | 'paymentStatus'>;
}): ReactElement {
  const { t } = useTranslation();
  if (trip.fareVoided) return <Badge tone="neutral" label={t('trips.voided')} />;
  if (trip.paymentStatus === 'unpaid') return <Badge tone="warning" label={t('trips.unpaid')} />;
  return <Badge tone={STATUS_TONES[trip.status]} label={t(`trips.statuses.${trip.status}`)} />;
}

export function WomenOnlyBadge(): ReactElement {
  const { t } = useTranslation();
  return <Badge tone="womenOnly" icon={Venus} label={t('trips.womenOnly')} />;
}
