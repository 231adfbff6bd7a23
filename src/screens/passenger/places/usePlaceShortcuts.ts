import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import i18next from 'i18next';
import { Briefcase, House, Star, type LucideIcon } from 'lucide-react-native';
import { getPlaceShortcuts } from '../../../api/places';
import { queryClient } from '../../../api/queryClient';
import type { Schemas } from '../../../api/types';

/** Under `trips`, because recent destinations change with each trip. */
const QUERY_KEY = ['trips', 'shortcuts'];

export const SAVED_PLACE_ICONS: Record<Schemas['SavedPlaceKind'], LucideIcon> = {
  home: House,
  work: Briefcase,
  other: Star,
};

export function getSavedPlaceName({
  kind,
  label,
}: Pick<Schemas['SavedPlace'], 'kind' | 'label'>): string {
  return label ?? i18next.t(`passenger.targets.${kind}`);
}

export function usePlaceShortcuts(): UseQueryResult<Schemas['PlaceShortcuts']> {
  return useQuery({ queryKey: QUERY_KEY, queryFn: getPlaceShortcuts });
}

export function setPlaceShortcuts(shortcuts: Schemas['PlaceShortcuts']): void {
  queryClient.setQueryData(QUERY_KEY, shortcuts);
}
