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
configure({ asyncUtilTimeout: 20_000 });

// Raised by react-native-draggable-flatlist and react-native-modal. Every other warning is printed.
const IGNORED_WARNINGS = [
  '[Reanimated] Dependencies should only be used on the web',
  'InteractionManager has been deprecated',
  'is using an outdated JSX transform',
];
const printWarning = console.warn;
console.warn = (message, ...details) => {
  if (IGNORED_WARNINGS.some(warning => String(message).includes(warning))) return;
  printWarning(message, ...details);
};

beforeEach(clearAllMockStorages);

// Sync and uploads update the screens in the background, between a test's steps, so the tests wait
// for what they expect instead of wrapping each update in act().
beforeEach(() => {
  global.IS_REACT_ACT_ENVIRONMENT = false;
});
