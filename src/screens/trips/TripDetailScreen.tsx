import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { queryClient } from '../../api/queryClient';
import { getTrip } from '../../api/trips';
import { RouteMapCard } from '../../components/map/RouteMapCard';
import { TripRatings } from '../../components/safety/TripRatings';
import { TripReports } from '../../components/safety/TripReports';
import { FareBreakdown } from '../../components/trip/FareBreakdown';
import { PersonRow, Plate } from '../../components/trip/PersonRow';
import { RouteSummary } from '../../components/trip/RouteSummary';
import { TripStatusBadge, WomenOnlyBadge } from '../../components/trip/TripBadges';
import { Card } from '../../components/ui/Card';
import { QueryContent } from '../../components/ui/QueryContent';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { useAccount } from '../../hooks/useAccount';
import type { ScreenProps } from '../../navigation/types';
import { formatRelativeDay, formatTime } from '../../utils/dates';
import { formatVehicle, joinParts } from '../../utils/format';
import { getStopLabel } from '../../utils/stops';

export function TripDetailScreen({
  route: {
    params: { tripId },
  },
}: ScreenProps<'TripDetail'>): ReactElement {
  const { t } = useTranslation();
  const isDriver = useAccount().role === 'driver';
  const query = useQuery({ queryKey: ['trips', 'detail', tripId], queryFn: () => getTrip(tripId) });
  return (
    <Screen
      title={t('trips.detailTitle')}
      onRefresh={() =>
        queryClient.invalidateQueries({ predicate: ({ queryKey }) => queryKey.includes(tripId) })
      }
    >
      <QueryContent query={query} skeletonHeights={[224, 120, 84]}>
        {(trip) => (
          <>
            <RouteMapCard trip={trip} />
            <Card className="gap-3">
              <View className="flex-row items-center justify-between gap-2">
                <Text variant="label" className="shrink">
                  {joinParts(formatRelativeDay(trip.requestedAt), formatTime(trip.requestedAt))}
                </Text>
                <TripStatusBadge trip={trip} />
              </View>
              <RouteSummary
                pickup={getStopLabel(trip.pickup)}
                dropoff={getStopLabel(trip.dropoff)}
              />
              {trip.womenOnly && <WomenOnlyBadge />}
            </Card>
            {trip.counterpart && (
              <Card>
                {isDriver || !trip.vehicle ? (
                  <PersonRow person={trip.counterpart} />
                ) : (
                  <PersonRow
                    person={trip.counterpart}
                    detail={formatVehicle(trip.vehicle)}
                    trailing={<Plate plate={trip.vehicle.plate} />}
                  />
                )}
              </Card>
            )}
            <FareBreakdown
              trip={trip}
              totalLabel={t(isDriver ? 'trips.fare.allForYou' : 'trips.fare.total')}
            />
            {trip.status === 'completed' && <TripRatings tripId={tripId} />}
            <TripReports tripId={tripId} />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
