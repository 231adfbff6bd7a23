import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import { Flag, IdCard, SlidersHorizontal, Users, type LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SupportTripFilter } from '../api/support';
import type { ImageKind } from '../components/support/DocumentGrid';
import { useQueueCounts } from '../components/support/queries';
import type { SettingsSection } from '../components/support/settingFields';
import { ApplicationScreen } from '../screens/support/ApplicationScreen';
import { ApplicationsScreen } from '../screens/support/ApplicationsScreen';
import { AuditScreen } from '../screens/support/AuditScreen';
import { DocumentScreen } from '../screens/support/DocumentScreen';
import { OnlineDriversScreen } from '../screens/support/OnlineDriversScreen';
import { OperationsScreen } from '../screens/support/OperationsScreen';
import { OperatorSettingsScreen } from '../screens/support/OperatorSettingsScreen';
import { PeopleScreen } from '../screens/support/PeopleScreen';
import { PersonScreen } from '../screens/support/PersonScreen';
import { PersonTripsScreen } from '../screens/support/PersonTripsScreen';
import { ReportScreen } from '../screens/support/ReportScreen';
import { ReportsScreen } from '../screens/support/ReportsScreen';
import { TripScreen } from '../screens/support/TripScreen';
import { TripsScreen } from '../screens/support/TripsScreen';
import { FONTS, useColors } from '../themes/theme';
import { accountScreens } from './accountScreens';
import { Stack, STACK_OPTIONS } from './Stack';
import { createTabOptions, useTabBarOptions } from './tabOptions';

export type SupportParams = {
  SupportTabs: undefined;
  SupportReport: { reportId: string };
  SupportApplication: { personId: string };
  SupportDocument: { kind: ImageKind; url: string };
  SupportPerson: { personId: string };
  SupportPersonTrips: { personId: string };
  SupportTrips: { filter: SupportTripFilter };
  SupportTrip: { tripId: string };
  SupportOnlineDrivers: undefined;
  SupportSettings: { section: SettingsSection };
  SupportAudit: undefined;
};

const MAX_BADGE_COUNT = 99;

const Tab =
  createBottomTabNavigator<
    Record<'Reports' | 'Applications' | 'People' | 'Operations', undefined>
  >();

function SupportTabs(): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const counts = useQueueCounts();

  function createQueueTabOptions(
    title: string,
    icon: LucideIcon,
    count = 0,
  ): BottomTabNavigationOptions {
    return {
      ...createTabOptions(title, icon),
      tabBarBadge: count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : count || undefined,
      tabBarBadgeStyle: { color: colors.onDanger, fontFamily: FONTS.bold, fontSize: 11 },
    };
  }

  return (
    <Tab.Navigator screenOptions={useTabBarOptions()}>
      <Tab.Screen
        name="Reports"
        component={ReportsScreen}
        options={createQueueTabOptions(t('support.tabs.reports'), Flag, counts?.openReportCount)}
      />
      <Tab.Screen
        name="Applications"
        component={ApplicationsScreen}
        options={createQueueTabOptions(
          t('support.tabs.applications'),
          IdCard,
          counts?.applicationCount,
        )}
      />
      <Tab.Screen
        name="People"
        component={PeopleScreen}
        options={createTabOptions(t('support.tabs.people'), Users)}
      />
      <Tab.Screen
        name="Operations"
        component={OperationsScreen}
        options={createQueueTabOptions(
          t('support.tabs.operations'),
          SlidersHorizontal,
          counts?.stuckTripCount,
        )}
      />
    </Tab.Navigator>
  );
}

export function SupportNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="SupportTabs" component={SupportTabs} />
      <Stack.Screen name="SupportReport" component={ReportScreen} />
      <Stack.Screen name="SupportApplication" component={ApplicationScreen} />
      {/* On iOS, dragging a zoomed document would otherwise go back. */}
      <Stack.Screen
        name="SupportDocument"
        component={DocumentScreen}
        options={{ gestureEnabled: false }}
      />
      <Stack.Screen name="SupportPerson" component={PersonScreen} />
      <Stack.Screen name="SupportPersonTrips" component={PersonTripsScreen} />
      <Stack.Screen name="SupportTrips" component={TripsScreen} />
      <Stack.Screen name="SupportTrip" component={TripScreen} />
      <Stack.Screen name="SupportOnlineDrivers" component={OnlineDriversScreen} />
      <Stack.Screen name="SupportSettings" component={OperatorSettingsScreen} />
      <Stack.Screen name="SupportAudit" component={AuditScreen} />
      {accountScreens}
    </Stack.Navigator>
  );
}
