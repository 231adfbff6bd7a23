import { keepPreviousData, useQuery } from '@tanstack/react-query';
import {
  Building2,
  Map as MapIcon,
  MapPin,
  Route,
  SearchX,
  Signpost,
  type LucideIcon,
} from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { searchPlaces } from '../../../api/places';
import type { Coordinates, Place } from '../../../api/types';
import { RowGroup } from '../../../components/ui/Card';
import { QueryContent } from '../../../components/ui/QueryContent';
import { ListRow } from '../../../components/ui/Rows';
import { EmptyState } from '../../../components/ui/States';
import { Text } from '../../../components/ui/Text';
import { formatDistance } from '../../../utils/format';

const PLACE_ICONS: Record<Place['kind'], LucideIcon> = {
  address: MapPin,
  street: Route,
  intersection: Signpost,
  landmark: Building2,
  area: MapIcon,
};

interface SearchResultsProps {
  text: string;
  origin: Coordinates | null;
  onChoose(place: Place): unknown;
}

/** Each text is its own query, so a slow response never replaces the results of a newer one. */
export function SearchResults({ text, origin, onChoose }: SearchResultsProps): ReactElement {
  const { t } = useTranslation();
  const query = useQuery({
    queryKey: ['placeSearch', text, origin],
    queryFn: () => searchPlaces(text, origin),
    placeholderData: keepPreviousData,
  });
  return (
    <QueryContent query={query} skeletonHeights={[60, 60, 60]}>
      {({ places }) =>
        places.length === 0 ? (
          <EmptyState
            icon={SearchX}
            title={t('passenger.search.noResultsTitle')}
            message={t('passenger.search.noResultsMessage')}
          />
        ) : (
          <RowGroup>
            {places.map((place, index) => (
              <ListRow
                key={index}
                icon={PLACE_ICONS[place.kind]}
                title={place.name}
                subtitle={place.area}
                trailing={
                  place.distanceMeters === null ? null : (
                    <Text variant="caption" color="foregroundMuted">
                      {formatDistance(place.distanceMeters)}
                    </Text>
                  )
                }
                onPress={() => onChoose(place)}
              />
            ))}
          </RowGroup>
        )
      }
    </QueryContent>
  );
}
