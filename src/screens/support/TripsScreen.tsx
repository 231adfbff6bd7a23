import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RULES } from '../../api/generated/rules';
import { listSupportTrips, type SupportTripFilter } from '../../api/support';
import { usePolling } from '../../components/support/queries';
import { TripList } from '../../components/support/TripList';
import { SegmentedControl } from '../../components/ui/Choices';
import { Screen } from '../../components/ui/Screen';
import { EmptyState } from '../../components/ui/States';
import type { ScreenProps } from '../../navigation/types';

const FILTERS: SupportTripFilter[] = ['live', 'stuck', 'high_fare'];

export function TripsScreen({ route, navigation }: ScreenProps<'SupportTrips'>): ReactElement {
  const { t } = useTranslation();
  const { filter } = route.params;
  usePolling('trips', filter !== 'high_fare');
  return (
    <Screen title={t('support.people.trips')} isScrollable={false}>
      <View className="px-screen pb-3">
        <SegmentedControl
          label={t('support.people.trips')}
          choices={FILTERS.map((value) => ({ value, label: t(`support.trips.filters.${value}`) }))}
          value={filter}
          onChange={(value) => navigation.setParams({ filter: value })}
        />
      </View>
      <TripList
        key={filter}
        queryKey={['support', 'trips', filter]}
        fetchPage={(cursor) => listSupportTrips(filter, cursor)}
        emptyState={
          <EmptyState
            title={t(`support.trips.emptyTitles.${filter}`)}
            message={t(`support.trips.emptyMessages.${filter}`, {
              minutes: RULES.stuckTripSeconds / 60,
              ratio: RULES.highFareRatio,
            })}
          />
        }
      />
    </Screen>
  );
}
