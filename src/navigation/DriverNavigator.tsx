import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useKeepAwake } from 'expo-keep-awake';
import { CircleUserRound, History, CarFront, Wallet } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Offer } from '../api/types';
import { useDriverTracking } from '../hooks/useDriverTracking';
import { AccountScreen } from '../screens/account/AccountScreen';
import { DriverHomeScreen } from '../screens/driver/DriverHomeScreen';
import { DriverTripScreen } from '../screens/driver/DriverTripScreen';
import { EarningsScreen } from '../screens/driver/earnings/EarningsScreen';
import { LocationDisclosureScreen } from '../screens/driver/LocationDisclosureScreen';
import { OfferOverlay } from '../screens/driver/OfferOverlay';
import { HistoryScreen } from '../screens/trips/HistoryScreen';
import { TripDetailScreen } from '../screens/trips/TripDetailScreen';
import { useCallStore } from '../store/call/callState';
import { useDriverTrip } from '../store/driving';
import { useOfferStore } from '../store/offer';
import { useTripStore } from '../store/trip';
import { isActiveStatus } from '../utils/tripStatus';
import { accountScreens } from './accountScreens';
import { contactScreens } from './contactScreens';
import { membershipScreens } from './membershipScreens';
import { safetyScreens } from './safetyScreens';
import { Stack, STACK_OPTIONS } from './Stack';
import { createTabOptions, useTabBarOptions } from './tabOptions';
import type { TabParams } from './types';

export type DriverParams = { LocationDisclosure: undefined };

const Tab = createBottomTabNavigator<TabParams>();

function DriverTabs(): ReactElement {
  const { t } = useTranslation();
  return (
    <Tab.Navigator screenOptions={useTabBarOptions()}>
      <Tab.Screen
        name="Home"
        component={DriverHomeScreen}
        options={createTabOptions(t('common.tabs.drive'), CarFront)}
      />
      <Tab.Screen
        name="Earnings"
        component={EarningsScreen}
        options={createTabOptions(t('common.tabs.earnings'), Wallet)}
      />
      <Tab.Screen
        name="History"
        component={HistoryScreen}
        options={createTabOptions(t('common.tabs.history'), History)}
      />
      <Tab.Screen
        name="Account"
        component={AccountScreen}
        options={createTabOptions(t('common.tabs.account'), CircleUserRound)}
      />
    </Tab.Navigator>
  );
}

function KeepScreenAwake(): null {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

/** The pending offer, unless accepting it would abandon a trip or its uncollected fare. */
function useVisibleOffer(): Offer | null {
  const offer = useOfferStore((state) => state.offer);
  const trip = useDriverTrip();
  const isBusy =
    trip && (isActiveStatus(trip.status) || (trip.paymentStatus === 'pending' && !trip.fareVoided));
  return isBusy ? null : offer;
}

export function DriverNavigator(): ReactElement {
  const tripId = useTripStore((state) => state.trip?.id);
  const hasCall = useCallStore((state) => state.call !== null);
  const isTracking = useDriverTracking();
  const offer = useVisibleOffer();
  return (
    <>
      <View className="flex-1" importantForAccessibility={offer ? 'no-hide-descendants' : 'auto'}>
        <Stack.Navigator screenOptions={STACK_OPTIONS}>
          {tripId ? (
            <Stack.Screen name="Trip" component={DriverTripScreen} />
          ) : (
            <>
              <Stack.Screen name="Tabs" component={DriverTabs} />
              <Stack.Screen name="LocationDisclosure" component={LocationDisclosureScreen} />
              <Stack.Screen name="TripDetail" component={TripDetailScreen} />
              {accountScreens}
              {membershipScreens}
            </>
          )}
          <Stack.Group navigationKey={tripId ?? 'idle'}>
            {contactScreens}
            {safetyScreens}
          </Stack.Group>
        </Stack.Navigator>
      </View>
      {offer && <OfferOverlay offer={offer} />}
      {/* The end of a call clears the native keep-awake flag, and the remount sets it again. */}
      {isTracking && <KeepScreenAwake key={String(hasCall)} />}
    </>
  );
}
