import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Trip } from '../../../api/types';
import { FareBreakdown } from '../../../components/trip/FareBreakdown';
import { FareHeadline } from '../../../components/trip/FareHeadline';
import { Button } from '../../../components/ui/Button';
import { Screen } from '../../../components/ui/Screen';
import { dismissTrip } from '../../../store/trip';

export function FareView({ trip }: { trip: Trip }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen variant="tab" footer={<Button label={t('common.done')} onPress={dismissTrip} />}>
      <FareHeadline
        caption={t('passenger.payCash')}
        amountMxn={trip.fare?.totalMxn ?? trip.fareEstimateMxn}
      />
      <FareBreakdown
        trip={trip}
        totalLabel={t('trips.fare.allFor', { name: trip.counterpart?.firstName })}
      />
    </Screen>
  );
}
