import { KeyRound, MapPinCheck, Signpost } from 'lucide-react-native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Trip } from '../../../api/types';
import {
  LocationBanner,
  PendingUploadBanner,
  RejectionBanner,
} from '../../../components/driver/DriverBanners';
import { Banner } from '../../../components/ui/Banner';
import { useIsConnected } from '../../../store/connection';
import { useTrackingStore } from '../../../store/tracking';
import { formatPesos } from '../../../utils/format';

export function TripNotices({ trip }: { trip: Trip }): ReactElement {
  const { t } = useTranslation();
  const isConnected = useIsConnected();
  const isStayingAtDestination = useTrackingStore((state) => state.isStayingAtDestination);
  const [acknowledgedChangeAt, setAcknowledgedChangeAt] = useState<string | null>(null);
  return (
    <>
      {trip.destinationChangedAt !== acknowledgedChangeAt && (
        <Banner
          icon={Signpost}
          message={t('driver.destinationChanged', { fare: formatPesos(trip.fareEstimateMxn) })}
          action={{
            label: t('driver.acknowledge'),
            onPress: () => setAcknowledgedChangeAt(trip.destinationChangedAt),
          }}
        />
      )}
      {trip.status === 'in_progress' && isStayingAtDestination && (
        <Banner tone="primary" icon={MapPinCheck} message={t('driver.atDestination')} />
      )}
      {trip.status === 'arrived' && trip.requiresStartPin && (
        <Banner
          tone={isConnected ? 'primary' : 'warning'}
          icon={KeyRound}
          message={t(isConnected ? 'driver.pin.required' : 'driver.pin.needsConnection')}
        />
      )}
      <LocationBanner />
      <RejectionBanner />
      <PendingUploadBanner />
    </>
  );
}
