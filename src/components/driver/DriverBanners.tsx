import { useQuery } from '@tanstack/react-query';
import * as Linking from 'expo-linking';
import { BellOff, CloudUpload, MapPinOff } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getTrackingProblem, useTrackingPermission } from '../../hooks/useTrackingPermission';
import { useServices } from '../../services/AppServices';
import { openLocationSettings } from '../../services/locationSettings';
import { useIsConnected } from '../../store/connection';
import { useQueueStore } from '../../store/driving';
import { clearRejection, useRejectionStore } from '../../store/queue/rejections';
import { useTrackingStore } from '../../store/tracking';
import { Banner } from '../ui/Banner';

/** Says why the phone cannot be tracked, when it cannot. */
export function LocationBanner(): ReactElement | null {
  const { t } = useTranslation();
  const problem = getTrackingProblem(useTrackingPermission());
  const isMocked = useTrackingStore((state) => state.isMocked);
  if (!problem) {
    return isMocked ? <Banner icon={MapPinOff} message={t('driver.location.mocked')} /> : null;
  }
  return (
    <Banner
      icon={MapPinOff}
      message={t(`driver.location.problems.${problem}`)}
      action={{ label: t('common.openSettings'), onPress: () => openLocationSettings(problem) }}
    />
  );
}

export function NotificationsBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { notifications } = useServices();
  const { data: isBlocked } = useQuery({
    queryKey: ['notificationsBlocked'],
    queryFn: () => notifications.isBlocked(),
  });
  if (!isBlocked) return null;
  return (
    <Banner
      icon={BellOff}
      message={t('driver.alerts.blocked')}
      action={{ label: t('common.openSettings'), onPress: () => Linking.openSettings() }}
    />
  );
}

/** Says that the server refused something that the driver did offline. */
export function RejectionBanner(): ReactElement | null {
  const { t } = useTranslation();
  const reason = useRejectionStore((state) => state.reason);
  return (
    reason && (
      <Banner
        message={t(`driver.rejections.${reason}`)}
        action={{ label: t('driver.acknowledge'), onPress: clearRejection }}
      />
    )
  );
}

export function PendingUploadBanner(): ReactElement | null {
  const { t } = useTranslation();
  const hasActions = useQueueStore((state) => Boolean(state.actions?.length));
  const isConnected = useIsConnected();
  if (!hasActions || isConnected) return null;
  return <Banner tone="neutral" icon={CloudUpload} message={t('driver.pendingUpload')} />;
}
