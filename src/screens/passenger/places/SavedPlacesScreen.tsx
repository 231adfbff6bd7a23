import { Plus, Trash2 } from 'lucide-react-native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { deleteSavedPlace } from '../../../api/places';
import type { Schemas } from '../../../api/types';
import { Button } from '../../../components/ui/Button';
import { RowGroup } from '../../../components/ui/Card';
import { ConfirmSheet } from '../../../components/ui/ConfirmSheet';
import { IconButton } from '../../../components/ui/IconButton';
import { QueryContent } from '../../../components/ui/QueryContent';
import { ListRow } from '../../../components/ui/Rows';
import { Screen } from '../../../components/ui/Screen';
import type { ScreenProps } from '../../../navigation/types';
import {
  getSavedPlaceName,
  SAVED_PLACE_ICONS,
  setPlaceShortcuts,
  usePlaceShortcuts,
} from './usePlaceShortcuts';

export function SavedPlacesScreen({ navigation }: ScreenProps<'SavedPlaces'>): ReactElement {
  const { t } = useTranslation();
  const query = usePlaceShortcuts();
  const [placeToDelete, setPlaceToDelete] = useState<Schemas['SavedPlace'] | null>(null);

  function renderSavedPlace(place: Schemas['SavedPlace']): ReactElement {
    const name = getSavedPlaceName(place);
    const deleteButton = (
      <IconButton
        icon={Trash2}
        label={t('passenger.places.delete', { name })}
        variant="plain"
        requiresConnection
        onPress={() => setPlaceToDelete(place)}
      />
    );
    return (
      <ListRow
        key={place.id}
        icon={SAVED_PLACE_ICONS[place.kind]}
        title={name}
        subtitle={place.stop.address}
        trailing={deleteButton}
      />
    );
  }

  function renderMissingPlace(kind: 'home' | 'work'): ReactElement {
    return (
      <ListRow
        key={kind}
        icon={SAVED_PLACE_ICONS[kind]}
        title={t(`passenger.targets.${kind}`)}
        subtitle={t('passenger.places.addAddress')}
        onPress={() => navigation.navigate('Search', { target: kind })}
      />
    );
  }

  return (
    <Screen
      title={t('passenger.places.title')}
      onRefresh={query.refetch}
      footer={
        <Button
          icon={Plus}
          label={t('passenger.places.addOther')}
          requiresConnection
          onPress={() => navigation.navigate('Search', { target: 'other' })}
        />
      }
    >
      <QueryContent query={query} skeletonHeights={[140]}>
        {({ saved }) => (
          <RowGroup>
            {(['home', 'work'] as const).map((kind) => {
              const place = saved.find((savedPlace) => savedPlace.kind === kind);
              return place ? renderSavedPlace(place) : renderMissingPlace(kind);
            })}
            {saved.filter(({ kind }) => kind === 'other').map(renderSavedPlace)}
          </RowGroup>
        )}
      </QueryContent>
      {placeToDelete && (
        <ConfirmSheet
          title={t('passenger.places.deleteTitle', { name: getSavedPlaceName(placeToDelete) })}
          message={placeToDelete.stop.address}
          confirmLabel={t('passenger.places.deleteConfirm')}
          onConfirm={async () => setPlaceShortcuts(await deleteSavedPlace(placeToDelete.id))}
          onClose={() => setPlaceToDelete(null)}
        />
      )}
    </Screen>
  );
}
