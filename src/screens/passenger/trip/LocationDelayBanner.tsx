import { Clock } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RULES } from '../../../api/generated/rules';
import { Banner } from '../../../components/ui/Banner';
import { useServerNow } from '../../../hooks/useServerNow';
import { useIsConnected } from '../../../store/connection';
import { usePositionStore } from '../../../store/trip';

/** Hidden while the passenger is offline, when the delay is not the driver's. */
export function LocationDelayBanner(): ReactElement | null {
  const { t } = useTranslation();
  const now = useServerNow();
  const isConnected = useIsConnected();
  const isDelayed = usePositionStore(
    ({ position }) =>
      position !== null &&
      now - Date.parse(position.recordedAt) >= RULES.locationDelaySeconds * 1000,
  );
  return isDelayed && isConnected ? (
    <Banner icon={Clock} message={t('passenger.live.locationDelayed')} />
  ) : null;
}
