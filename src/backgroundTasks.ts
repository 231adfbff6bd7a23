// Imported by the phone entries. When the system starts the app without a screen, only this runs.
import { defineLocationTask, expoLocationService } from './services/expoLocationService';
import { expoNotificationService } from './services/expoNotificationService';
import { useConnectionStore } from './store/connection';
import { subscribeToDriverAlerts } from './store/driverAlerts';
import { getDriverTrip } from './store/driving';
import { waitUntilHydrated } from './store/persistence';
import { useSessionStore } from './store/session';
import { useSettingsStore } from './store/settings';
import { recordFixes, requiresTracking } from './store/tracking';
import { useTripStore } from './store/trip';

subscribeToDriverAlerts(expoNotificationService);

defineLocationTask(async (fixes) => {
  await waitUntilHydrated(useConnectionStore, useSessionStore, useSettingsStore, useTripStore);
  await recordFixes(fixes);
  if (!requiresTracking(useSessionStore.getState().account, getDriverTrip())) {
    await expoLocationService.stopTracking();
  }
});
