import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { MapPin, SearchX } from 'lucide-react-native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RULES } from '../../api/generated/rules';
import { searchPlaces } from '../../api/places';
import type { Place } from '../../api/types';
import { StopSymbol, type StopKind } from '../../components/map/StopMarker';
import { RowGroup } from '../../components/ui/Card';
import { QueryContent } from '../../components/ui/QueryContent';
import { ListRow } from '../../components/ui/Rows';
import { Screen } from '../../components/ui/Screen';
import { EmptyState } from '../../components/ui/States';
import { TextField } from '../../components/ui/TextField';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { usePickup } from '../../hooks/usePickup';
import type { ScreenProps } from '../../navigation/types';
import { useBookingStore } from '../../store/booking';
import { formatDistance, joinParts } from '../../utils/format';
import { toStop } from '../../utils/stops';

export function SearchScreen({ navigation }: ScreenProps<'Search'>): ReactElement {
  const { t } = useTranslation();
  const { pickup } = usePickup();
  const [activeStop, setActiveStop] = useState<StopKind>(pickup ? 'dropoff' : 'pickup');
  const [text, setText] = useState('');
  const searchText = useDebouncedValue(text.trim());
  const origin = pickup?.location ?? null;
  const query = useQuery({
    queryKey: ['placeSearch', searchText, origin],
    queryFn: () => searchPlaces(searchText, origin),
    enabled: searchText !== '',
    placeholderData: keepPreviousData,
  });

  function editStop(kind: StopKind): void {
    setActiveStop(kind);
    setText('');
  }

  function choosePlace(place: Place): void {
    useBookingStore.setState(
      activeStop === 'pickup' ? { chosenPickup: toStop(place) } : { dropoff: toStop(place) },
    );
    if (activeStop === 'dropoff' && pickup) navigation.navigate('Estimate');
    else editStop(activeStop === 'pickup' ? 'dropoff' : 'pickup');
  }

  return (
    <Screen title={t('passenger.searchTitle')}>
      {(['pickup', 'dropoff'] as const).map((kind) => (
        <TextField
          key={kind}
          label={t(`passenger.${kind}`)}
          hidesLabel
          leading={<StopSymbol kind={kind} />}
          placeholder={
            kind === 'pickup' ? (pickup?.address ?? t('passenger.pickup')) : t('passenger.whereTo')
          }
          autoFocus={kind === activeStop}
          maxLength={RULES.maxAddressLength}
          value={kind === activeStop ? text : ''}
          onChangeText={setText}
          onFocus={() => kind !== activeStop && editStop(kind)}
        />
      ))}
      {searchText !== '' && (
        <QueryContent query={query} skeletonHeights={[56, 56, 56]}>
          {({ places }) =>
            places.length === 0 ? (
              <EmptyState
                icon={SearchX}
                title={t('passenger.noResultsTitle')}
                message={t('passenger.noResultsMessage')}
              />
            ) : (
              <RowGroup>
                {places.map((place, index) => (
                  <ListRow
                    key={index}
                    icon={MapPin}
                    title={place.name}
                    subtitle={joinParts(
                      place.area,
                      place.distanceMeters !== null && formatDistance(place.distanceMeters),
                    )}
                    onPress={() => choosePlace(place)}
                  />
                ))}
              </RowGroup>
            )
          }
        </QueryContent>
      )}
    </Screen>
  );
}
