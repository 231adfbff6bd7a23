import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { CircleUserRound, History, MapPin } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountScreen } from '../screens/account/AccountScreen';
import { PassengerHomeScreen } from '../screens/passenger/PassengerHomeScreen';
import { PassengerTripScreen } from '../screens/passenger/PassengerTripScreen';
import { HistoryScreen } from '../screens/trips/HistoryScreen';
import { TripDetailScreen } from '../screens/trips/TripDetailScreen';
import { useTripStore } from '../store/trip';
import { accountScreens } from './accountScreens';
import { contactScreens } from './contactScreens';
import { safetyScreens } from './safetyScreens';
import { placeScreens } from './placeScreens';
import { Stack, STACK_OPTIONS } from './Stack';
import { createTabOptions, useTabBarOptions } from './tabOptions';
import type { TabParams } from './types';

const Tab = createBottomTabNavigator<TabParams>();

function PassengerTabs(): ReactElement {
  const { t } = useTranslation();
  return (
    <Tab.Navigator screenOptions={useTabBarOptions()}>
      <Tab.Screen
        name="Home"
        component={PassengerHomeScreen}
        options={createTabOptions(t('common.tabs.ride'), MapPin)}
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

export function PassengerNavigator(): ReactElement {
  const hasTrip = useTripStore((state) => state.trip !== null);

  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      {hasTrip ? (
        <Stack.Screen name="Trip" component={PassengerTripScreen} />
      ) : (
        <>
          <Stack.Screen name="Tabs" component={PassengerTabs} />
          <Stack.Screen name="TripDetail" component={TripDetailScreen} />
          {accountScreens}
        </>
      )}
      <Stack.Group navigationKey={hasTrip ? 'trip' : 'idle'}>
        {placeScreens}
        {contactScreens}
        {safetyScreens}
      </Stack.Group>
    </Stack.Navigator>
  );
}
