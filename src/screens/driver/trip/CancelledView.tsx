import { CircleX } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Trip } from '../../../api/types';
import { Button } from '../../../components/ui/Button';
import { Screen } from '../../../components/ui/Screen';
import { EmptyState } from '../../../components/ui/States';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { INPUT_DELAY_MS, useHasElapsed } from '../../../hooks/useHasElapsed';
import { clearRejection, useRejectionStore } from '../../../store/queue/rejections';
import { dismissTrip } from '../../../store/trip';

function leaveTrip(): void {
  clearRejection();
  dismissTrip();
}

export function CancelledView({ trip }: { trip: Trip }): ReactElement {
  const { t } = useTranslation();
  const acceptsInput = useHasElapsed(INPUT_DELAY_MS);
  const hadStarted = useRejectionStore((state) => state.reason === 'cancelled_after_start');
  const name = trip.counterpart?.firstName;
  const partyTitle =
    trip.status === 'cancelled_passenger' && name
      ? t('driver.passengerCancelled', { name })
      : t('driver.cancelled');
  const title =
    trip.cancelReason === 'closed_by_support' ? t('driver.closedBySupport') : partyTitle;
  useAnnouncement(title);
  return (
    <Screen
      variant="plain"
      footer={
        <Button label={t('common.done')} isLarge disabled={!acceptsInput} onPress={leaveTrip} />
      }
    >
      <EmptyState
        icon={CircleX}
        tone="danger"
        title={title}
        message={t(hadStarted ? 'driver.rejections.cancelled_after_start' : 'driver.cancelledHint')}
      />
    </Screen>
  );
}
