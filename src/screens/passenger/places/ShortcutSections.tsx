import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Stop } from '../../../api/types';
import { RowGroup } from '../../../components/ui/Card';
import { ListRow } from '../../../components/ui/Rows';
import { Text } from '../../../components/ui/Text';
import { RecentPlaceRow } from './RecentPlaceRow';
import { getSavedPlaceName, SAVED_PLACE_ICONS, usePlaceShortcuts } from './usePlaceShortcuts';

/** Saved and recent places, shown until the passenger types. */
export function ShortcutSections({ onChoose }: { onChoose(stop: Stop): unknown }): ReactElement {
  const { t } = useTranslation();
  const { saved = [], recent = [] } = usePlaceShortcuts().data ?? {};
  return (
    <>
      {saved.length > 0 && (
        <>
          <Text variant="label">{t('passenger.search.saved')}</Text>
          <RowGroup>
            {saved.map((place) => (
              <ListRow
                key={place.id}
                icon={SAVED_PLACE_ICONS[place.kind]}
                title={getSavedPlaceName(place)}
                subtitle={place.stop.address}
                trailing={null}
                onPress={() => onChoose(place.stop)}
              />
            ))}
          </RowGroup>
        </>
      )}
      {recent.length > 0 && (
        <>
          <Text variant="label">{t('passenger.search.recent')}</Text>
          <RowGroup>
            {recent.map((stop) => (
              <RecentPlaceRow key={stop.address} stop={stop} onPress={() => onChoose(stop)} />
            ))}
          </RowGroup>
        </>
      )}
    </>
  );
}
