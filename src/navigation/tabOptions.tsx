import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../components/ui/Icon';
import { TEXT_STYLES, useColors } from '../themes/theme';

const TAB_BAR_HEIGHT = 62;

export function useTabBarOptions(): BottomTabNavigationOptions {
  const colors = useColors();
  const { bottom } = useSafeAreaInsets();
  return {
    headerShown: false,
    tabBarActiveTintColor: colors.primary,
    tabBarInactiveTintColor: colors.foregroundMuted,
    tabBarLabelStyle: TEXT_STYLES.small,
    tabBarAllowFontScaling: false,
    tabBarStyle: { height: TAB_BAR_HEIGHT + bottom, paddingTop: 3 },
  };
}

export function createTabOptions(title: string, icon: LucideIcon): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => (
      <Icon icon={icon} size={24} color={focused ? 'primary' : 'foregroundMuted'} />
    ),
  };
}
