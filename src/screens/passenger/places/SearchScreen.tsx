import { useNavigation } from '@react-navigation/native';
import { LocateFixed, MapPinned, Search, X } from 'lucide-react-native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RULES } from '../../../api/generated/rules';
import type { Place } from '../../../api/types';
import { StopSymbol } from '../../../components/map/StopMarker';
import { RowGroup } from '../../../components/ui/Card';
import { Chip } from '../../../components/ui/Chip';
import { Icon } from '../../../components/ui/Icon';
import { IconButton } from '../../../components/ui/IconButton';
import { ListRow } from '../../../components/ui/Rows';
import { Screen } from '../../../components/ui/Screen';
import { Text } from '../../../components/ui/Text';
import { TextField } from '../../../components/ui/TextField';
import { DEFAULT_MAP_CENTER } from '../../../config/environment';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { useDetectedPickup } from '../../../hooks/useDetectedPickup';
import type { ScreenProps } from '../../../navigation/types';
import { toStop } from '../../../utils/stops';
import type { PlaceRequest } from './placeRequest';
import { SearchResults } from './SearchResults';
import { ShortcutSections } from './ShortcutSections';
import { useChooseStop } from './useChooseStop';

function PlaceSearch({ target, stops: chosenStops }: PlaceRequest): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const detectedPickup = useDetectedPickup().pickup;
  const stops = { ...chosenStops, pickup: chosenStops?.pickup ?? detectedPickup ?? undefined };
  const chooseStop = useChooseStop({ target, stops });
  const [text, setText] = useState('');
  const searchText = useDebouncedValue(text.trim());
  const origin = stops.pickup?.location ?? null;
  const title = t(`passenger.targets.${target}`);

  function choosePlace(place: Place): Promise<void> | void {
    if (!place.needsConfirmation) return chooseStop(toStop(place));
    navigation.navigate('Pin', { target, stops, center: place.location, approximatePlace: place });
  }

  return (
    <Screen title={title}>
      {target === 'dropoff' && stops.pickup && (
        <RowGroup>
          <ListRow
            leading={<StopSymbol kind="pickup" />}
            title={stops.pickup.address}
            trailing={
              <Text variant="captionStrong" color="primary">
                {t('passenger.search.change')}
              </Text>
            }
            onPress={() => navigation.navigate('Search', { target: 'pickup', stops })}
          />
        </RowGroup>
      )}
      <TextField
        label={title}
        hidesLabel
        autoFocus
        autoCorrect={false}
        returnKeyType="search"
        placeholder={t('passenger.search.placeholder')}
        maxLength={RULES.maxAddressLength}
        leading={<Icon icon={Search} color="primary" />}
        trailing={
          text !== '' && (
            <View className="-mr-3">
              <IconButton
                icon={X}
                label={t('passenger.search.clear')}
                variant="plain"
                onPress={() => setText('')}
              />
            </View>
          )
        }
        value={text}
        onChangeText={setText}
      />
      <View className="flex-row flex-wrap gap-2">
        <Chip
          icon={MapPinned}
          label={t('passenger.search.chooseOnMap')}
          onPress={() =>
            navigation.navigate('Pin', { target, stops, center: origin ?? DEFAULT_MAP_CENTER })
          }
        />
        {target === 'pickup' && detectedPickup && (
          <Chip
            icon={LocateFixed}
            label={t('passenger.home.locate')}
            onPress={() => chooseStop(detectedPickup)}
          />
        )}
      </View>
      {searchText === '' ? (
        <ShortcutSections onChoose={chooseStop} />
      ) : (
        <SearchResults text={searchText} origin={origin} onChoose={choosePlace} />
      )}
    </Screen>
  );
}

export function SearchScreen({ route: { params } }: ScreenProps<'Search'>): ReactElement {
  return <PlaceSearch key={params.target} {...params} />;
}
