import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Trip } from '../../../api/types';
import { Button } from '../../../components/ui/Button';
import { ConfirmSheet } from '../../../components/ui/ConfirmSheet';
import { cancelOwnTrip } from './cancelOwnTrip';

/** Cancels at once while the car is on its way, and asks first when it is waiting. */
export function CancelTripButton({ trip }: { trip: Trip }): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        label={t('trips.cancelTrip')}
        variant="dangerLink"
        requiresConnection
        onPress={() => (trip.status === 'arrived' ? setIsConfirming(true) : cancelOwnTrip(trip.id))}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('passenger.live.cancelTitle')}
          message={t('passenger.live.cancelMessage', { name: trip.counterpart?.firstName })}
          confirmLabel={t('trips.cancelTrip')}
          dismissLabel={t('trips.keepTrip')}
          onConfirm={() => cancelOwnTrip(trip.id)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
