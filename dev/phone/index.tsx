import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { apiClient } from '../../src/api/client';
import { App } from '../../src/App';
import { API_URL } from '../../src/config/environment';
import { productionServices } from '../../src/productionServices';

const DEV_SERVER_PORT = 4000;

// On a phone, localhost is the phone. The dev server runs on the host that serves the bundle.
const bundlerHost = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';
apiClient.defaults.baseURL = API_URL || `http://${bundlerHost}:${DEV_SERVER_PORT}`;

registerRootComponent(() => <App services={productionServices} />);
