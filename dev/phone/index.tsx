import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { apiClient } from '../../src/api/client';
import { App } from '../../src/App';
import '../../src/backgroundTasks';
import { API_URL } from '../../src/config/environment';
import { productionServices } from '../../src/productionServices';
import type { AppServices } from '../../src/services/AppServices';
import { DevMenu } from '../components/DevMenu';
import { FakePushService } from '../FakePushService';
import { FakeSubscriptionService } from '../FakeSubscriptionService';

const DEV_SERVER_PORT = 4000;

// On a phone, localhost is the phone. The dev server runs on the host that serves the bundle.
const bundlerHost = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';
apiClient.defaults.baseURL = API_URL || `http://${bundlerHost}:${DEV_SERVER_PORT}`;

const services: AppServices = {
  ...productionServices,
  subscription: FakeSubscriptionService,
  push: FakePushService,
};

registerRootComponent(() => (
  <App services={services}>
    <DevMenu />
  </App>
));
