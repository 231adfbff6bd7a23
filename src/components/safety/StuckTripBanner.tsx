import { Headset } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RULES } from '../../api/generated/rules';
import { reportStuckTrip } from '../../api/reports';
import type { Trip } from '../../api/types';
import { useServerNow } from '../../hooks/useServerNow';
import { useIsConnected } from '../../store/connection';
import { usePositionStore } from '../../store/trip';
import { Banner } from '../ui/Banner';
import { cacheReport, useHasOpenReport } from './useTripReports';

const CHECK_INTERVAL_MS = 5000;

function ClosureRequestBanner({ tripId }: { tripId: string }): ReactElement {
  const { t } = useTranslation();
  return useHasOpenReport(tripId, 'stuck_trip') ? (
    <Banner tone="primary" icon={Headset} message={t('safety.stuck.requested')} />
  ) : (
    <Banner
      icon={Headset}
      message={t('safety.stuck.message', { minutes: RULES.stuckTripSeconds / 60 })}
      action={{
        label: t('safety.stuck.action'),
        onPress: async () => cacheReport(await reportStuckTrip(tripId)),
      }}
    />
  );
}

/** Lets the passenger ask support to close a trip whose driver has stopped sending pings. */
export function StuckTripBanner({ trip }: { trip: Trip }): ReactElement | null {
  const now = useServerNow(CHECK_INTERVAL_MS);
  const isConnected = useIsConnected();
  const isStuck = usePositionStore(
    ({ position }) =>
      position !== null && now - Date.parse(position.recordedAt) >= RULES.stuckTripSeconds * 1000,
  );
  return isStuck && isConnected ? <ClosureRequestBanner tripId={trip.id} /> : null;
}
