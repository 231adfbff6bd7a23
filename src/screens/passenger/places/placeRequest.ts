import type { Schemas, Stop } from '../../../api/types';
import type { StopKind } from '../../../components/map/StopMarker';

export type BookingStops = Record<StopKind, Stop>;

/** What the search and pin screens are choosing a place for. */
export interface PlaceRequest {
  target: StopKind | 'newDestination' | Schemas['SavedPlaceKind'];
  /** The stops of the booking that are already chosen. */
  stops?: Partial<BookingStops>;
}
