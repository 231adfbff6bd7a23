import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Trip } from '../../api/types';
import { RateTripLayout } from '../../components/safety/RateTripLayout';
import { TripStatusBadge } from '../../components/trip/TripBadges';
import { Avatar } from '../../components/ui/Avatar';

export function RatePassengerView({ trip }: { trip: Trip }): ReactElement {
  const { t } = useTranslation();
  const name = trip.counterpart?.firstName;
  return (
    <RateTripLayout
      key={trip.id}
      tripId={trip.id}
      question={
        name ? t('safety.rating.passengerQuestion', { name }) : t('safety.rating.tripQuestion')
      }
    >
      <View className="items-center gap-stack pt-10">
        <Avatar name={name} photoUrl={trip.counterpart?.photoUrl} size={104} />
        <View>
          <TripStatusBadge trip={trip} />
        </View>
      </View>
    </RateTripLayout>
  );
}
