import { Banknote, BanknoteX } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import type { EarningsTrip } from '../../../api/earnings';
import { TripStatusBadge } from '../../../components/trip/TripBadges';
import { IconTile } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { formatWeekdayDate } from '../../../utils/dates';
import { formatDistance, formatDuration, formatPesos, joinParts } from '../../../utils/format';

interface EarningsTripRowProps {
  trip: EarningsTrip;
  /** True for the first trip of a day. */
  showsDate: boolean;
  onPress(): void;
}

export function EarningsTripRow({ trip, showsDate, onPress }: EarningsTripRowProps): ReactElement {
  const { t } = useTranslation();
  const isCounted = !trip.fareVoided && trip.paymentStatus !== 'unpaid';
  const route = [trip.pickupArea, trip.dropoffArea]
    .map((area) => area ?? t('trips.unknownArea'))
    .join(' → ');
  return (
    <View className={showsDate ? 'gap-2.5' : '-mt-1.5'}>
      {showsDate && <Text variant="label">{formatWeekdayDate(trip.date)}</Text>}
      <Pressable
        role="button"
        className="flex-row items-center gap-3 rounded-card border border-border bg-surface px-4 py-3 active:opacity-70"
        onPress={onPress}
      >
        <IconTile
          icon={isCounted ? Banknote : BanknoteX}
          tone={isCounted ? 'primary' : 'neutral'}
        />
        <View className="flex-1 gap-0.5">
          <Text variant="bodyStrong" numberOfLines={2}>
            {route}
          </Text>
          <Text variant="caption" color="foregroundMuted">
            {joinParts(
              trip.time,
              formatDistance(trip.distanceKm * 1000),
              formatDuration(trip.durationMin * 60),
            )}
          </Text>
          {!isCounted && <TripStatusBadge trip={{ ...trip, status: 'completed' }} />}
        </View>
        <Text
          variant="figure"
          color={isCounted ? 'foreground' : 'foregroundMuted'}
          className={isCounted ? '' : 'line-through'}
        >
          {formatPesos(trip.fareMxn)}
        </Text>
      </Pressable>
    </View>
  );
}
