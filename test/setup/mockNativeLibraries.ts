// Only the rendering libraries are mocked. Native I/O reaches the app through `Clients`, so tests pass fakes for it.
import { setUpTests } from 'react-native-reanimated';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual<object>('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual<{ default: object }>('react-native-safe-area-context/jest/mock').default,
);
jest.requireActual('@shopify/flash-list/jestSetup');

setUpTests();
