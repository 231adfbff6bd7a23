import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { ComponentProps, ReactElement } from 'react';
import type { SupportTripSummary } from '../../api/support';
import type { RootParams } from '../../navigation/types';
import { TripCard } from '../trip/TripCard';
import { PagedList } from '../ui/PagedList';
import { TripFlag } from './TripFlag';

export function TripList(
  props: Omit<ComponentProps<typeof PagedList<SupportTripSummary>>, 'renderItem'>,
): ReactElement {
  const navigation = useNavigation<NativeStackNavigationProp<RootParams>>();
  return (
    <PagedList
      {...props}
      renderItem={(trip, previousTrip) => (
        <TripCard
          trip={trip}
          previousTrip={previousTrip}
          onPress={() => navigation.push('SupportTrip', { tripId: trip.id })}
        >
          <TripFlag trip={trip} variant="badge" />
        </TripCard>
      )}
    />
  );
}
