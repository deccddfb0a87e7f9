import { clearAllMockStorages } from '@react-native-async-storage/async-storage/jest';
import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

setUpTests();
configure({ asyncUtilTimeout: 10_000 });

beforeEach(clearAllMockStorages);

// Sync and uploads update the screens in the background, between a test's steps, so the tests wait
// for what they expect instead of wrapping each update in act().
beforeEach(() => {
  global.IS_REACT_ACT_ENVIRONMENT = false;
});
