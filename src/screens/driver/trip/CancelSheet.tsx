import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RULES } from '../../../api/generated/rules';
import type { Schemas, Trip } from '../../../api/types';
import { OfflineBanner } from '../../../components/ui/Banner';
import { BottomSheet } from '../../../components/ui/BottomSheet';
import { Button } from '../../../components/ui/Button';
import { ChoiceList, type Choice } from '../../../components/ui/Choices';
import { useServerNow } from '../../../hooks/useServerNow';
import { sendTransitionNow } from '../../../store/driving';
import { formatTimer } from '../../../utils/format';

type CancelReason = Schemas['DriverCancelReason'];

const UNRESTRICTED_REASONS = [
  'wrong_person',
  'unsafe',
  'vehicle_problem',
  'cannot_reach_pickup',
  'other',
] satisfies CancelReason[];

function useNoShowChoice({ arrivedAt }: Trip): Choice<CancelReason> {
  const { t } = useTranslation();
  const now = useServerNow();
  const choice = { value: 'no_show', label: t('driver.cancel.reasons.no_show') } as const;
  if (!arrivedAt) {
    const minutes = RULES.noShowWaitSeconds / 60;
    return { ...choice, disabled: true, description: t('driver.cancel.afterArrival', { minutes }) };
  }
  const remainingSeconds = Math.ceil(
    RULES.noShowWaitSeconds - (now - Date.parse(arrivedAt)) / 1000,
  );
  if (remainingSeconds <= 0) return choice;
  const time = formatTimer(remainingSeconds);
  return { ...choice, disabled: true, description: t('driver.cancel.availableIn', { time }) };
}

export function CancelSheet({ trip, onClose }: { trip: Trip; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const [reason, setReason] = useState<CancelReason | null>(null);
  const noShowChoice = useNoShowChoice(trip);

  async function cancelTrip(): Promise<void> {
    if (!reason) return;
    const occurredAt = new Date().toISOString();
    await sendTransitionNow(trip, { status: 'cancelled_driver', reason, occurredAt });
  }

  return (
    <BottomSheet
      title={t('driver.cancel.title')}
      onClose={onClose}
      footer={
        <>
          <Button
            label={t('trips.cancelTrip')}
            variant="danger"
            requiresConnection
            disabled={!reason}
            onPress={cancelTrip}
          />
          <Button label={t('trips.keepTrip')} variant="link" onPress={onClose} />
        </>
      }
    >
      <OfflineBanner />
      <ChoiceList
        label={t('driver.cancel.title')}
        choices={[
          noShowChoice,
          ...UNRESTRICTED_REASONS.map((value) => ({
            value,
            label: t(`driver.cancel.reasons.${value}`),
          })),
        ]}
        value={reason}
        onChange={setReason}
      />
    </BottomSheet>
  );
}
