import { useQuery } from '@tanstack/react-query';
import { MapPin } from 'lucide-react-native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { reverseGeocode } from '../../../api/places';
import { FloatingBackButton } from '../../../components/map/FloatingBackButton';
import { MapScreen } from '../../../components/map/MapScreen';
import { Banner } from '../../../components/ui/Banner';
import { Button } from '../../../components/ui/Button';
import { RowGroup } from '../../../components/ui/Card';
import { ErrorBanner } from '../../../components/ui/ErrorBanner';
import { ListRow } from '../../../components/ui/Rows';
import { Skeleton } from '../../../components/ui/States';
import { Text } from '../../../components/ui/Text';
import type { ScreenProps } from '../../../navigation/types';
import { getDistanceMeters } from '../../../utils/geometry';
import { toStop } from '../../../utils/stops';
import { useChooseStop } from './useChooseStop';

/** A typed house number stays in the label while the pin is this near its approximate position. */
const TYPED_ADDRESS_RADIUS_METERS = 1500;

/** Its lower half is empty, so that the tip marks the center of the map. */
function CenterPin(): ReactElement {
  return (
    <View className="h-24 items-center">
      <View className="h-8 w-8 items-center justify-center rounded-full bg-foreground">
        <View className="h-2.5 w-2.5 rounded-full bg-accent" />
      </View>
      <View className="h-4 w-[3px] rounded-b-full bg-foreground" />
    </View>
  );
}

export function PinScreen({ route: { params } }: ScreenProps<'Pin'>): ReactElement {
  const { t } = useTranslation();
  const { center: initialCenter, approximatePlace } = params;
  const chooseStop = useChooseStop(params);
  const [center, setCenter] = useState(initialCenter);
  const keepsTypedAddress =
    approximatePlace !== undefined &&
    approximatePlace.kind !== 'area' &&
    getDistanceMeters(center, initialCenter) <= TYPED_ADDRESS_RADIUS_METERS;
  const query = useQuery({
    queryKey: ['reverseGeocode', center],
    queryFn: () => reverseGeocode(center),
    enabled: !keepsTypedAddress,
  });
  const place = keepsTypedAddress ? approximatePlace : query.data?.place;

  return (
    <MapScreen
      focusPoints={[initialCenter]}
      onCenterChange={setCenter}
      header={<FloatingBackButton />}
      centerOverlay={<CenterPin />}
      footer={
        <Button
          label={t('passenger.pin.confirm')}
          disabled={!place}
          onPress={() => place && chooseStop({ ...toStop(place), location: center })}
        />
      }
    >
      <View className="gap-0.5">
        <Text variant="heading">{t(`passenger.targets.${params.target}`)}</Text>
        <Text color="foregroundMuted">
          {t(approximatePlace ? 'passenger.pin.approximateHint' : 'passenger.pin.hint')}
        </Text>
      </View>
      {/* One height fits every state, so that the sheet does not resize during a drag. */}
      <View className="min-h-28 justify-center">
        {place && (
          <RowGroup>
            <ListRow icon={MapPin} title={place.name} subtitle={place.area} />
          </RowGroup>
        )}
        {place === null && <Banner message={t('errors.outside_coverage')} />}
        {place === undefined &&
          (query.isError ? (
            <ErrorBanner error={query.error} onRetry={query.refetch} />
          ) : (
            <Skeleton heights={[72]} />
          ))}
      </View>
    </MapScreen>
  );
}
