import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { CircleUserRound, History, CarFront, Wallet } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDriverTracking } from '../hooks/useDriverTracking';
import { AccountScreen } from '../screens/account/AccountScreen';
import { DriverHomeScreen } from '../screens/driver/DriverHomeScreen';
import { DriverTripScreen } from '../screens/driver/DriverTripScreen';
import { EarningsScreen } from '../screens/driver/earnings/EarningsScreen';
import { OfferOverlay } from '../screens/driver/OfferOverlay';
import { HistoryScreen } from '../screens/trips/HistoryScreen';
import { TripDetailScreen } from '../screens/trips/TripDetailScreen';
import { useTripStore } from '../store/trip';
import { accountScreens } from './accountScreens';
import { contactScreens } from './contactScreens';
import { membershipScreens } from './membershipScreens';
import { safetyScreens } from './safetyScreens';
import { Stack, STACK_OPTIONS } from './Stack';
import { createTabOptions, useTabBarOptions } from './tabOptions';
import type { TabParams } from './types';

export type DriverParams = {};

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

export function DriverNavigator(): ReactElement {
  const hasTrip = useTripStore((state) => state.trip !== null);
  useDriverTracking();
  return (
    <>
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        {hasTrip ? (
          <Stack.Screen name="Trip" component={DriverTripScreen} />
        ) : (
          <>
            <Stack.Screen name="Tabs" component={DriverTabs} />

            <Stack.Screen name="TripDetail" component={TripDetailScreen} />
            {accountScreens}
            {membershipScreens}
          </>
        )}
        <Stack.Group navigationKey={hasTrip ? 'trip' : 'idle'}>
          {contactScreens}
          {safetyScreens}
        </Stack.Group>
      </Stack.Navigator>
      {!hasTrip && <OfferOverlay />}
    </>
  );
}
