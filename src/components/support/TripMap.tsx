import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { SupportTrip } from '../../api/support';
import { CarMarker } from '../map/CarMarker';
import { RouteMapCard } from '../map/RouteMapCard';
import { Text } from '../ui/Text';
import { Age } from './Age';

/** The trip's route and, while it is live, its car. The camera includes a car that has left the route. */
export function TripMap({ trip }: { trip: SupportTrip }): ReactElement {
  const { t } = useTranslation();
  const position = trip.driverPosition;
  return (
    <View className="gap-2">
      <RouteMapCard trip={trip} extraFocusPoints={position ? [position.location] : []}>
        {position && <CarMarker location={position.location} heading={position.heading} />}
      </RouteMapCard>
      {position && (
        <View accessible className="flex-row justify-between gap-2 px-1">
          <Text variant="label">{t('support.trips.lastPosition')}</Text>
          <Age time={position.recordedAt} />
        </View>
      )}
    </View>
  );
}
