import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Trip } from '../../../api/types';
import { RouteSummary } from '../../../components/trip/RouteSummary';
import { WomenOnlyBadge } from '../../../components/trip/TripBadges';
import { Card } from '../../../components/ui/Card';
import { Text } from '../../../components/ui/Text';
import { formatPesos } from '../../../utils/format';
import { getStopLabel } from '../../../utils/stops';

export function RequestCard({ trip }: { trip: Trip }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card className="gap-3">
      <View className="flex-row items-center justify-between">
        {trip.womenOnly ? (
          <WomenOnlyBadge />
        ) : (
          <Text variant="label">{t('passenger.estimate.fare')}</Text>
        )}
        <Text variant="figureMedium">{formatPesos(trip.fareEstimateMxn)}</Text>
      </View>
      <RouteSummary pickup={getStopLabel(trip.pickup)} dropoff={getStopLabel(trip.dropoff)} />
    </Card>
  );
}
