import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import type { PropsWithChildren, ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { queryClient } from './api/queryClient';
import { ToastHost } from './components/ui/ToastHost';
import { ServicesContext, type AppServices } from './services/AppServices';
import { useColors, useIsDark } from './themes/theme';
import { ThemeScope } from './themes/ThemeScope';
import './translations';

function useNavigationTheme(): Theme {
  const { primary, background, surface, foreground, border, danger } = useColors();
  return {
    ...DefaultTheme,
    dark: useIsDark(),
    colors: { primary, background, card: surface, text: foreground, border, notification: danger },
  };
}

export function AppProviders({
  services,
  children,
}: PropsWithChildren<{ services: AppServices }>): ReactElement {
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <QueryClientProvider client={queryClient}>
            <ThemeScope>
              <NavigationContainer theme={useNavigationTheme()}>{children}</NavigationContainer>
              <ToastHost />
            </ThemeScope>
          </QueryClientProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
