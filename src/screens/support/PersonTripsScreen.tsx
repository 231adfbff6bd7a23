import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { listPersonTrips } from '../../api/support';
import { TripList } from '../../components/support/TripList';
import { Screen } from '../../components/ui/Screen';
import { EmptyState } from '../../components/ui/States';
import type { ScreenProps } from '../../navigation/types';

export function PersonTripsScreen({ route }: ScreenProps<'SupportPersonTrips'>): ReactElement {
  const { t } = useTranslation();
  const { personId } = route.params;
  return (
    <Screen title={t('support.people.trips')} isScrollable={false}>
      <TripList
        queryKey={['support', 'personTrips', personId]}
        fetchPage={(cursor) => listPersonTrips(personId, cursor)}
        emptyState={
          <EmptyState
            title={t('support.people.noTripsTitle')}
            message={t('support.people.noTripsMessage')}
          />
        }
      />
    </Screen>
  );
}
