import i18next from 'i18next';
import type { Place, Schemas, Stop } from '../api/types';

export function toStop({ name, area, location }: Place): Stop {
  return { address: area && area !== name ? `${name}, ${area}` : name, location };
}

/** The address, or the colonia where the viewer may not see the address. */
export function getStopLabel(stop: Schemas['TripStop']): string {
  return stop.address ?? stop.area ?? i18next.t('trips.unknownArea');
}
