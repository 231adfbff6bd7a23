import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { AccountParams } from './accountScreens';
import type { AuthParams } from './AuthNavigator';
import type { ContactParams } from './contactScreens';
import type { DriverParams } from './DriverNavigator';
import type { MembershipParams } from './membershipScreens';
import type { PlaceParams } from './placeScreens';
import type { SafetyParams } from './safetyScreens';
import type { SupportParams } from './SupportNavigator';

/** The tabs of passengers and drivers. Only drivers have `Earnings`. */
export type TabParams = {
  Home: undefined;
  Earnings: undefined;
  History: undefined;
  Account: undefined;
};

export type RootParams = AuthParams &
  AccountParams &
  SupportParams &
  ContactParams &
  SafetyParams &
  MembershipParams &
  PlaceParams &
  DriverParams & {
    Tabs: NavigatorScreenParams<TabParams> | undefined;
    /** The only root screen while a trip is on, so that going back never leaves it. */
    Trip: undefined;
    TripDetail: { tripId: string };
  };

export type ScreenProps<Name extends keyof RootParams> = NativeStackScreenProps<RootParams, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- React Navigation's documented way to type `useNavigation`.
    interface RootParamList extends RootParams {}
  }
}
