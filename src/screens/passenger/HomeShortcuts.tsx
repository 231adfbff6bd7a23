import { useNavigation } from '@react-navigation/native';
import { Plus } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import type { Stop } from '../../api/types';
import { Chip } from '../../components/ui/Chip';
import { SPACING } from '../../themes/theme';
import { RecentPlaceRow } from './places/RecentPlaceRow';
import { useChooseStop } from './places/useChooseStop';
import {
  getSavedPlaceName,
  SAVED_PLACE_ICONS,
  usePlaceShortcuts,
} from './places/usePlaceShortcuts';

const RECENT_PLACE_COUNT = 2;

/** One tap to a saved or recent destination. An unsaved home or work asks for its address. */
export function HomeShortcuts({ pickup }: { pickup: Stop | null }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const chooseDropoff = useChooseStop({
    target: 'dropoff',
    stops: { pickup: pickup ?? undefined },
  });
  const shortcuts = usePlaceShortcuts().data;
  const { saved = [], recent = [] } = shortcuts ?? {};

  function chooseFixedPlace(kind: 'home' | 'work'): Promise<void> | void {
    const place = saved.find((savedPlace) => savedPlace.kind === kind);
    return place ? chooseDropoff(place.stop) : navigation.navigate('Search', { target: kind });
  }

  return (
    <View className="gap-1">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={{ marginHorizontal: -SPACING.screen }}
        contentContainerStyle={{ gap: 8, paddingHorizontal: SPACING.screen }}
      >
        {(['home', 'work'] as const).map((kind) => (
          <Chip
            key={kind}
            icon={SAVED_PLACE_ICONS[kind]}
            label={t(`passenger.targets.${kind}`)}
            disabled={!shortcuts}
            onPress={() => chooseFixedPlace(kind)}
          />
        ))}
        {saved
          .filter(({ kind }) => kind === 'other')
          .map((place) => (
            <Chip
              key={place.id}
              icon={SAVED_PLACE_ICONS.other}
              label={getSavedPlaceName(place)}
              onPress={() => chooseDropoff(place.stop)}
            />
          ))}
        <Chip
          icon={Plus}
          label={t('passenger.places.add')}
          onPress={() => navigation.navigate('SavedPlaces')}
        />
      </ScrollView>
      {recent.slice(0, RECENT_PLACE_COUNT).map((stop) => (
        <RecentPlaceRow key={stop.address} stop={stop} onPress={() => chooseDropoff(stop)} />
      ))}
    </View>
  );
}
