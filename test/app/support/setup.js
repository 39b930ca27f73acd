// Replaces the native modules that jest-expo does not mock.
import 'react-native-gesture-handler/jestSetup';
import { configure } from '@testing-library/react-native';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  randomUUID: () => require('node:crypto').randomUUID(),
  getRandomValues: (array) => require('node:crypto').randomFillSync(array),
  digestStringAsync: async (algorithm, text, { encoding = 'hex' } = {}) =>
    require('node:crypto').createHash(algorithm).update(text).digest(encoding),
}));
jest.mock('expo-location', () => require('../standIns/expoLocation').expoLocation);
jest.mock('expo-splash-screen', () => ({ hide: jest.fn(), preventAutoHideAsync: jest.fn() }));
jest.mock('expo-task-manager', () => require('../standIns/expoLocation').expoTaskManager);
jest.mock('react-native-maps', () => require('../standIns/reactNativeMaps'));

configure({ asyncUtilTimeout: 5000 });

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse('2027-01-08T17:00:00Z') });
  jest.clearAllMocks();
  require('../standIns/expoLocation').resetLocationMocks();
});

afterEach(() => jest.clearAllTimers());
