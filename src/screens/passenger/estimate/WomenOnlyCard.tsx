import { useQuery } from '@tanstack/react-query';
import { Venus } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { checkWomenDrivers } from '../../../api/places';
import type { Coordinates } from '../../../api/types';
import { Icon } from '../../../components/ui/Icon';
import { Switch } from '../../../components/ui/Switch';
import { Text } from '../../../components/ui/Text';
import { useBookingStore } from '../../../store/booking';

export function WomenOnlyCard({ pickupLocation }: { pickupLocation: Coordinates }): ReactElement {
  const { t } = useTranslation();
  const womenOnly = useBookingStore((state) => state.womenOnly);
  const { data } = useQuery({
    queryKey: ['womenDrivers', pickupLocation],
    queryFn: () => checkWomenDrivers(pickupLocation),
    staleTime: 60_000,
  });
  const availabilityKey = data?.available ? 'womenNearby' : 'noWomenNearby';
  return (
    <View className="flex-row items-center gap-3 rounded-card bg-womenOnlyMuted px-4 py-3">
      <Icon icon={Venus} color="womenOnly" />
      <View className="flex-1">
        <Text variant="bodyStrong">{t('trips.womenOnly')}</Text>
        <Text variant="caption" color="foregroundMuted">
          {t(`passenger.estimate.${data ? availabilityKey : 'womenOnlyHint'}`)}
        </Text>
      </View>
      <Switch
        label={t('trips.womenOnly')}
        color="womenOnly"
        value={womenOnly}
        onChange={(value) => useBookingStore.setState({ womenOnly: value })}
      />
    </View>
  );
}
