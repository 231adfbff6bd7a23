import i18next from 'i18next';
import { RULES } from '../api/generated/rules';
import type { Place, Schemas, Stop } from '../api/types';

export function toStop({ name, area, location }: Place): Stop {
  const address = area && area !== name ? `${name}, ${area}` : name;
  return { address: address.slice(0, RULES.maxAddressLength), location };
}

/** The address, or the colonia where the viewer may not see the address. */
export function getStopLabel(stop: Schemas['TripStop']): string {
  return stop.address ?? stop.area ?? i18next.t('trips.unknownArea');
}
