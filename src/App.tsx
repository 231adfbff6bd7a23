import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { AppProviders } from './AppProviders';
import { ErrorBoundary } from './components/ui/ErrorBoundary';
import { useConnectivity } from './hooks/useConnectivity';
import { useLiveUpdates } from './hooks/useLiveUpdates';
import { AccountNavigator } from './navigation/AccountNavigator';
import { CallOverlay } from './screens/contact/CallOverlay';
import type { AppServices } from './services/AppServices';
import { waitUntilHydrated } from './store/persistence';
import { useSessionStore } from './store/session';
import { useSettingsStore } from './store/settings';
import { useTripStore } from './store/trip';
import './themes/global.css';
import { FONT_FILES } from './themes/theme';

void SplashScreen.preventAutoHideAsync();

function AppContent(): ReactElement {
  useConnectivity();
  useLiveUpdates();
  useEffect(() => SplashScreen.hide(), []);
  return (
    <ErrorBoundary>
      <AccountNavigator />
      <CallOverlay />
    </ErrorBoundary>
  );
}

/** `children` render above the screens, inside the providers. */
export function App({
  services,
  children,
}: PropsWithChildren<{ services: AppServices }>): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  const [isHydrated, setIsHydrated] = useState(false);
  useEffect(() => {
    void waitUntilHydrated(useSessionStore, useSettingsStore, useTripStore).then(() =>
      setIsHydrated(true),
    );
  }, []);

  if (!isHydrated || !(areFontsLoaded || fontError)) return null;
  return (
    <AppProviders services={services}>
      <StatusBar style="auto" />
      <AppContent />
      {children}
    </AppProviders>
  );
}
