import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Trip } from '../../../api/types';
import { RateTripLayout } from '../../../components/safety/RateTripLayout';
import { FareBreakdown } from '../../../components/trip/FareBreakdown';
import { FareHeadline } from '../../../components/trip/FareHeadline';

export function FareView({ trip }: { trip: Trip }): ReactElement {
  const { t } = useTranslation();
  const name = trip.counterpart?.firstName;
  return (
    <RateTripLayout key={trip.id} tripId={trip.id} question={t('safety.rating.tripQuestion')}>
      {trip.fareVoided ? (
        <FareHeadline caption={t('safety.fareVoided')} amountMxn={0} />
      ) : (
        <FareHeadline
          caption={t('passenger.payCash')}
          amountMxn={trip.fare?.totalMxn ?? trip.fareEstimateMxn}
        />
      )}
      <FareBreakdown
        trip={trip}
        totalLabel={name ? t('trips.fare.allFor', { name }) : t('trips.fare.total')}
      />
    </RateTripLayout>
  );
}
