import type { Coordinates, Place, Stop } from '../api/types';
import { EstimateScreen } from '../screens/passenger/estimate/EstimateScreen';
import { NewDestinationScreen } from '../screens/passenger/estimate/NewDestinationScreen';
import { NamePlaceScreen } from '../screens/passenger/places/NamePlaceScreen';
import { PinScreen } from '../screens/passenger/places/PinScreen';
import type { BookingStops, PlaceRequest } from '../screens/passenger/places/placeRequest';
import { SavedPlacesScreen } from '../screens/passenger/places/SavedPlacesScreen';
import { SearchScreen } from '../screens/passenger/places/SearchScreen';
import { Stack } from './Stack';

export type PlaceParams = {
  Search: PlaceRequest;
  /** `approximatePlace` is a search result whose exact position the passenger has to mark. */
  Pin: PlaceRequest & { center: Coordinates; approximatePlace?: Place };
  Estimate: BookingStops;
  NewDestination: { dropoff: Stop };
  SavedPlaces: undefined;
  NamePlace: { stop: Stop };
};

/** The screens on which a passenger chooses, prices and saves places. */
export const placeScreens = (
  <Stack.Group>
    <Stack.Screen name="Search" component={SearchScreen} />
    <Stack.Screen name="Pin" component={PinScreen} />
    <Stack.Screen name="Estimate" component={EstimateScreen} />
    <Stack.Screen name="NewDestination" component={NewDestinationScreen} />
    <Stack.Screen name="SavedPlaces" component={SavedPlacesScreen} />
    <Stack.Screen name="NamePlace" component={NamePlaceScreen} />
  </Stack.Group>
);
