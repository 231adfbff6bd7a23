import type { PropsWithChildren, ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import type { TripSummary } from '../../api/types';
import { formatRelativeDay, formatTime } from '../../utils/dates';
import { formatPesos } from '../../utils/format';
import { getStopLabel } from '../../utils/stops';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { RouteSummary } from './RouteSummary';
import { TripStatusBadge } from './TripBadges';

interface TripCardProps extends PropsWithChildren {
  trip: TripSummary;
  /** The trip above it in the list. The first trip of each day gets that day's heading. */
  previousTrip?: TripSummary;
  onPress(): void;
}

export function TripCard({ trip, previousTrip, onPress, children }: TripCardProps): ReactElement {
  const day = formatRelativeDay(trip.requestedAt);
  return (
    <View className="gap-2.5">
      {(!previousTrip || formatRelativeDay(previousTrip.requestedAt) !== day) && (
        <Text variant="label" role="heading">
          {day}
        </Text>
      )}
      <Pressable role="button" onPress={onPress} className="active:opacity-70">
        <Card className="gap-2.5">
          <View className="flex-row items-center justify-between">
            <Text variant="label">{formatTime(trip.requestedAt)}</Text>
            <TripStatusBadge trip={trip} />
          </View>
          <View className="flex-row items-center gap-3">
            <RouteSummary pickup={getStopLabel(trip.pickup)} dropoff={getStopLabel(trip.dropoff)} />
            {trip.fare && (
              <Text variant="figureMedium" className={trip.fareVoided ? 'line-through' : ''}>
                {formatPesos(trip.fare.totalMxn)}
              </Text>
            )}
          </View>
          {children}
        </Card>
      </Pressable>
    </View>
  );
}
