import { configure } from '@testing-library/react-native';
import { queryClient } from '../src/api/queryClient';
import { useConnectionStore } from '../src/store/connection';
import { endSession } from '../src/store/session';
import { applyLanguage } from '../src/translations';
import { installFakeApi } from './fakeApi';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-reanimated', () => ({
  ...require('react-native-reanimated/mock'),
  useReducedMotion: () => true,
}));
jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));
jest.mock('expo-haptics');
require('react-native-gesture-handler/jestSetup');

configure({ asyncUtilTimeout: 10_000 });

beforeEach(() => {
  jest.clearAllMocks();
  // A finite gcTime leaves a timer that keeps Jest from exiting.
  const { queries } = queryClient.getDefaultOptions();
  queryClient.setDefaultOptions({
    queries: { ...queries, gcTime: Infinity },
    mutations: { gcTime: Infinity },
  });
  endSession('chosen');
  useConnectionStore.setState(useConnectionStore.getInitialState());
  applyLanguage('en');
  installFakeApi();
});
