import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { listTrips } from '../../api/trips';
import { TripCard } from '../../components/trip/TripCard';
import { PagedList } from '../../components/ui/PagedList';
import { Screen } from '../../components/ui/Screen';
import { EmptyState } from '../../components/ui/States';
import { useAccount } from '../../hooks/useAccount';

export function HistoryScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const action = {
    label: t(useAccount().role === 'driver' ? 'trips.firstDrive' : 'trips.firstRide'),
    onPress: () => navigation.navigate('Tabs', { screen: 'Home' }),
  };
  return (
    <Screen variant="tab" title={t('trips.title')} isScrollable={false}>
      <PagedList
        queryKey={['trips', 'history']}
        fetchPage={listTrips}
        renderItem={(trip, previousTrip) => (
          <TripCard
            trip={trip}
            previousTrip={previousTrip}
            onPress={() => navigation.navigate('TripDetail', { tripId: trip.id })}
          />
        )}
        emptyState={
          <EmptyState
            title={t('trips.emptyTitle')}
            message={t('trips.emptyMessage')}
            action={action}
          />
        }
      />
    </Screen>
  );
}
