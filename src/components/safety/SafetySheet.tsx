import { useNavigation } from '@react-navigation/native';
import { CircleCheck, Phone, Siren, WifiOff } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { alertSupport } from '../../api/reports';
import type { Trip } from '../../api/types';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsConnected } from '../../store/connection';
import { ShareOptions } from '../sharing/ShareOptions';
import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import { ListRow } from '../ui/Rows';
import { callEmergencyNumber } from './callEmergencyNumber';
import { EmergencyDetails } from './EmergencyDetails';
import { cacheReport, useHasOpenReport } from './useTripReports';

function AlertSupportRow({ tripId }: { tripId: string }): ReactElement {
  const { t } = useTranslation();
  const isConnected = useIsConnected();
  const isAlerted = useHasOpenReport(tripId, 'safety_alert');
  useAnnouncement(isAlerted ? t('safety.sheet.alerted') : null);
  if (isAlerted) {
    return (
      <ListRow
        icon={CircleCheck}
        title={t('safety.sheet.alerted')}
        subtitle={t('safety.sheet.alertedHint')}
      />
    );
  }
  return isConnected ? (
    <ListRow
      icon={Siren}
      tone="danger"
      title={t('safety.sheet.alert')}
      subtitle={t('safety.sheet.alertHint')}
      trailing={null}
      onPress={async () => cacheReport(await alertSupport(tripId))}
    />
  ) : (
    <ListRow
      icon={WifiOff}
      tone="neutral"
      title={t('safety.sheet.alert')}
      subtitle={t('safety.sheet.alertOffline')}
    />
  );
}

export function SafetySheet({ trip, onClose }: { trip: Trip; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function openReportForm(): void {
    onClose();
    navigation.navigate('Report', { tripId: trip.id });
  }

  return (
    <BottomSheet
      staysInFront
      title={t('safety.sheet.title')}
      onClose={onClose}
      footer={
        <Button
          label={t('safety.sheet.call')}
          icon={Phone}
          variant="danger"
          isLarge
          onPress={callEmergencyNumber}
        />
      }
    >
      <EmergencyDetails trip={trip} />
      <RowGroup>
        <AlertSupportRow tripId={trip.id} />
      </RowGroup>
      <ShareOptions trip={trip} />
      <Button label={t('safety.report.title')} variant="link" onPress={openReportForm} />
    </BottomSheet>
  );
}
