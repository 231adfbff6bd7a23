import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';
import { savePlace } from '../../../api/places';
import type { Stop } from '../../../api/types';
import { showToast } from '../../../hooks/useAsyncAction';
import type { RootParams } from '../../../navigation/types';
import type { BookingStops, PlaceRequest } from './placeRequest';
import { setPlaceShortcuts } from './usePlaceShortcuts';

/** Returns a function that uses a chosen stop for `request` and goes to the next screen. */
export function useChooseStop({ target, stops }: PlaceRequest): (stop: Stop) => Promise<void> {
  const { t } = useTranslation();
  const navigation = useNavigation<NativeStackNavigationProp<RootParams>>();

  function continueBooking({ pickup, dropoff }: Partial<BookingStops>): void {
    if (pickup && dropoff) navigation.navigate('Estimate', { pickup, dropoff }, { pop: true });
    else {
      navigation.navigate(
        'Search',
        { target: pickup ? 'dropoff' : 'pickup', stops: { pickup, dropoff } },
        { pop: true },
      );
    }
  }

  return async (stop) => {
    if (target === 'pickup' || target === 'dropoff') {
      return continueBooking({ ...stops, [target]: stop });
    }
    if (target === 'newDestination') {
      return navigation.navigate('NewDestination', { dropoff: stop });
    }
    if (target === 'other') return navigation.navigate('NamePlace', { stop });
    setPlaceShortcuts(await savePlace({ kind: target, stop }));
    showToast(t('passenger.places.saved'));
    navigation.popToTop();
  };
}
