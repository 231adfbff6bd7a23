import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { SupportTrip } from '../../api/support';
import {
  formatDistance,
  formatDuration,
  formatPesos,
  formatVehicle,
  joinParts,
} from '../../utils/format';
import { getStopLabel } from '../../utils/stops';
import { FareBreakdown } from '../trip/FareBreakdown';
import { RouteSummary } from '../trip/RouteSummary';
import { TripStatusBadge, WomenOnlyBadge } from '../trip/TripBadges';
import { Card, RowGroup } from '../ui/Card';
import { QueryContent } from '../ui/QueryContent';
import { ListRow } from '../ui/Rows';
import { Text } from '../ui/Text';
import { formatDayAndTime } from './labels';
import { useSupportTrip } from './queries';
import { Section } from './Section';
import { TripActions } from './TripActions';
import { TripChat } from './TripChat';
import { TripFlag } from './TripFlag';
import { TripMap } from './TripMap';
import { TripParty } from './TripParty';

function RouteCard({ trip }: { trip: SupportTrip }): ReactElement {
  const { t } = useTranslation();
  const cancellation = trip.cancelReason
    ? t(`support.trips.cancelReasons.${trip.cancelReason}`)
    : trip.status === 'cancelled_passenger' && t('support.trips.cancelledByPassenger');
  return (
    <Card className="gap-3">
      <View className="flex-row items-center justify-between gap-2">
        <Text variant="label" className="shrink">
          {formatDayAndTime(trip.requestedAt)}
        </Text>
        <TripStatusBadge trip={trip} />
      </View>
      <RouteSummary pickup={getStopLabel(trip.pickup)} dropoff={getStopLabel(trip.dropoff)} />
      {trip.vehicle && (
        <Text variant="caption" color="foregroundMuted">
          {joinParts(formatVehicle(trip.vehicle), trip.vehicle.plate)}
        </Text>
      )}
      {cancellation !== false && <Text variant="captionStrong">{cancellation}</Text>}
      {trip.womenOnly && <WomenOnlyBadge />}
    </Card>
  );
}

function FareSection({ trip }: { trip: SupportTrip }): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('support.trips.fare')}>
      <FareBreakdown trip={trip} totalLabel={t('trips.fare.total')} />
      <RowGroup>
        <ListRow
          title={t('support.trips.estimate')}
          subtitle={joinParts(
            formatDistance(trip.estimateDistanceMeters),
            formatDuration(trip.estimateDurationSeconds),
          )}
          trailing={<Text variant="figure">{formatPesos(trip.fareEstimateMxn)}</Text>}
        />
        {trip.distanceMethod && (
          <ListRow
            title={t('support.trips.distanceMethod')}
            subtitle={t(`support.trips.distanceMethods.${trip.distanceMethod}`)}
          />
        )}
      </RowGroup>
    </Section>
  );
}

/** A trip as an agent sees it, polled while it is live. `reporterId` marks who filed the report on screen. */
export function TripDetails({
  tripId,
  reporterId,
}: {
  tripId: string;
  reporterId?: string;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryContent query={useSupportTrip(tripId)} skeletonHeights={[224, 130, 130]}>
      {(trip) => (
        <>
          <TripFlag trip={trip} variant="banner" />
          <TripMap trip={trip} />
          <Section title={t('support.trips.people')}>
            {[trip.passenger, trip.driver].map(
              (person) =>
                person && (
                  <TripParty
                    key={person.id}
                    person={person}
                    isReporter={person.id === reporterId}
                  />
                ),
            )}
          </Section>
          <Section title={t('support.trips.title')}>
            <RouteCard trip={trip} />
            <TripActions trip={trip} />
          </Section>
          {trip.driver && (
            <Section title={t('support.trips.chat')}>
              <TripChat trip={trip} />
            </Section>
          )}
          <FareSection trip={trip} />
        </>
      )}
    </QueryContent>
  );
}
