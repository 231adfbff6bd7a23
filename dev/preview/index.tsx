import { registerRootComponent } from 'expo';
import { apiClient } from '../../src/api/client';
import { App } from '../../src/App';
import type { AppServices } from '../../src/services/AppServices';
import { DevMenu } from '../components/DevMenu';
import { FakeLocationService, useFakeLocationStore } from '../FakeLocationService';
import { FakeNotificationService } from '../FakeNotificationService';
import { FakePushService } from '../FakePushService';
import { FakeSubscriptionService } from '../FakeSubscriptionService';
import { browserVoiceService } from './browserVoiceService';
import { downloadFileSharingService } from './downloadFileSharingService';
import { streetMap } from './streetMap';

const DEV_SERVER_PORT = 4000;

// End-to-end tests define `window.previewOptions` before the page loads.
declare global {
  interface Window {
    previewOptions?: {
      apiUrl: string;
      hidesDevMenu: boolean;
      location?: Partial<ReturnType<typeof useFakeLocationStore.getState>>;
    };
    fakeLocationStore: typeof useFakeLocationStore;
  }
}

const options = window.previewOptions;
apiClient.defaults.baseURL =
  options?.apiUrl ?? `http://${window.location.hostname}:${DEV_SERVER_PORT}`;
useFakeLocationStore.setState(options?.location ?? {});
window.fakeLocationStore = useFakeLocationStore;

const services: AppServices = {
  location: FakeLocationService,
  map: streetMap,
  voice: browserVoiceService,
  notifications: FakeNotificationService,
  push: FakePushService,
  subscription: FakeSubscriptionService,
  fileSharing: downloadFileSharingService,
};

registerRootComponent(() => <App services={services}>{!options?.hidesDevMenu && <DevMenu />}</App>);
